import type { Firestore } from 'firebase-admin/firestore';
import { onDocumentCreated, type DocumentOptions } from 'firebase-functions/firestore';

import { eventDocumentSchema } from '../../../src/domain/documents';
import { deliverEvent } from './deliverEvent';
import type { Notifier } from './notifier';
import { RETRY_DELAYS_MS } from './sendWithRetry';

/** Covers three attempts, in each of which firebase-admin makes up to five requests of 15 s. */
const TIMEOUT_SECONDS = 300;

export interface NotifierDependencies {
  notifier: Notifier;
  /** The secrets that `notifier` reads. */
  notifierSecrets: DocumentOptions['secrets'];
}

export function createNotificationFunctions(
  dependencies: NotifierDependencies & { firestore: Firestore; getNowMs: () => number },
): Record<string, unknown> {
  const context = { ...dependencies, retryDelaysMs: RETRY_DELAYS_MS };
  const options = {
    document: 'lists/{listId}/events/{eventId}',
    secrets: dependencies.notifierSecrets,
    timeoutSeconds: TIMEOUT_SECONDS,
  };
  return {
    notifyPartner: onDocumentCreated(options, ({ data: snapshot }) =>
      deliverEvent(context, eventDocumentSchema.parse(snapshot?.data())),
    ),
  };
}
