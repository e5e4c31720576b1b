import { onDocumentCreated, type DocumentOptions } from 'firebase-functions/firestore';

import { eventDocumentSchema } from '../../../src/domain/documents';
import type { DatabaseDependencies } from '../transactionContext';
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
  dependencies: NotifierDependencies & DatabaseDependencies,
): Record<string, unknown> {
  const context = { ...dependencies, retryDelaysMs: RETRY_DELAYS_MS };
  const options = {
    document: 'lists/{listId}/events/{eventId}',
    secrets: dependencies.notifierSecrets,
    timeoutSeconds: TIMEOUT_SECONDS,
  };
  return {
    notifyPartner: onDocumentCreated(options, async ({ data: snapshot }) => {
      if (snapshot?.exists) await deliverEvent(context, eventDocumentSchema.parse(snapshot.data()));
    }),
  };
}
