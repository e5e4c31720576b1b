import type { Firestore } from 'firebase-admin/firestore';

import {
  createNotifier,
  type AndroidTransport,
  type Notifier,
  type SendResult,
} from '../../functions/src/notifications/notifier';
import { PUSH_RECORDS_COLLECTION, pushRecordSchema, type PushRecord } from './pushRecord';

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

/** Resolves to the pushes that the fake Notifier has sent to `token`, oldest first. */
export async function readPushRecords(firestore: Firestore, token: string): Promise<PushRecord[]> {
  const query = firestore.collection(PUSH_RECORDS_COLLECTION).where('token', '==', token);
  return (await query.get()).docs
    .map((snapshot) => pushRecordSchema.parse(snapshot.data()))
    .sort((first, second) => first.sentAt - second.sentAt);
}
