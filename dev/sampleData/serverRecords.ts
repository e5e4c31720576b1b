import { randomUUID } from 'node:crypto';

import { FieldValue, Timestamp, type Firestore } from 'firebase-admin/firestore';

import { DEFAULT_PROFILE, type Member } from '../../src/domain/members/member';
import type { ListRecords } from '../../src/services/server';

/** Adds a member to the existing list `fields.listId`, without an invite. */
export async function writeMember(
  firestore: Firestore,
  fields: Pick<Member, 'listId'> & Partial<Member>,
): Promise<Member> {
  const defaults = { ...DEFAULT_PROFILE, id: randomUUID(), accountId: null, joinedAt: Date.now() };
  const member: Member = { ...defaults, ...fields };
  await firestore
    .batch()
    .set(firestore.doc(`members/${member.id}`), member)
    .update(firestore.doc(`lists/${member.listId}`), {
      memberIds: FieldValue.arrayUnion(member.id),
    })
    .commit();
  return member;
}

/** Writes `records` with their own `syncedAt`. The events are marked imported, to notify nobody. */
export async function writeRecords(firestore: Firestore, records: ListRecords): Promise<void> {
  const batch = firestore.batch();
  for (const task of records.tasks) {
    const data = { ...task, syncedAt: Timestamp.fromMillis(task.syncedAt) };
    batch.set(firestore.doc(`lists/${task.listId}/tasks/${task.id}`), data);
  }
  for (const event of records.events) {
    const data = { ...event, isImported: true, syncedAt: Timestamp.fromMillis(event.syncedAt) };
    batch.set(firestore.doc(`lists/${event.listId}/events/${event.id}`), data);
  }
  await batch.commit();
}
