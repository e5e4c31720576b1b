import type { Firestore } from 'firebase-admin/firestore';

import { PUSH_RECORDS_COLLECTION, pushRecordSchema } from '../../../dev/push/pushRecord';

export function queryPushRecords(firestore: Firestore, token: string) {
  return firestore.collection(PUSH_RECORDS_COLLECTION).where('token', '==', token);
}

/** Resolves to the pushes that the fake Notifier has sent to `token`, oldest first. */
export async function readPushRecords(firestore: Firestore, token: string) {
  const { docs } = await queryPushRecords(firestore, token).get();
  return docs
    .map((snapshot) => pushRecordSchema.parse(snapshot.data()))
    .sort((first, second) => first.sentAt - second.sentAt);
}
