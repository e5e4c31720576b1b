import type { Firestore } from 'firebase-admin/firestore';

import {
  createNotifier,
  type AndroidTransport,
  type Notifier,
  type SendResult,
} from '../../functions/src/notifications/notifier';
import { PUSH_RECORDS_COLLECTION, type PushRecord } from './pushRecord';

/** Records each send in the Firestore emulator, from where the fake PushService delivers it. */
export function createFakeNotifier(firestore: Firestore): Notifier {
  async function recordPush(token: string, content: PushRecord['content']): Promise<SendResult> {
    const record: PushRecord = { token, content, sentAt: Date.now(), isDelivered: false };
    await firestore.collection(PUSH_RECORDS_COLLECTION).add(record);
    return 'sent';
  }

  const transport: AndroidTransport = {
    sendNotification: recordPush,
    sendWidgetRefresh: (token) => recordPush(token, null),
  };
  return createNotifier(firestore, { android: transport, ios: transport });
}
