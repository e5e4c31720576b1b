import { FieldValue, Filter, type Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { EITHER } from '../../../src/domain/members/assignee';
import {
  getEventCollection,
  getListReference,
  getMemberReference,
  getTaskCollection,
} from '../references';
import {
  runInTransaction,
  type DatabaseDependencies,
  type TransactionContext,
} from '../transactionContext';
import { deleteInvites, readListInvites } from './inviteDocuments';
import { findMember, isListFull, readList, type Membership } from './memberDocuments';

/**
 * Makes the member's tasks Either, in every status, and ends all alternation. `fieldUpdatedAt`
 * stays, so that an assignment which the partner has queued offline still applies.
 */
async function unassignTasks(
  { firestore, transaction }: TransactionContext,
  { member, list }: Membership,
): Promise<void> {
  const filter = Filter.or(
    Filter.where('assignee', '==', member.id),
    Filter.where('isAlternating', '==', true),
  );
  const query = getTaskCollection(firestore, list.id).where(filter).select('assignee');
  for (const snapshot of (await transaction.get(query)).docs) {
    transaction.update(snapshot.ref, {
      ...(snapshot.get('assignee') === member.id && { assignee: EITHER }),
      isAlternating: false,
      version: FieldValue.increment(1),
      syncedAt: FieldValue.serverTimestamp(),
    });
  }
}

/**
 * Removes the member from their list and deletes its invites. It reads and then writes, so it must
 * follow the transaction's other reads and precede its other writes. The caller moves or deletes
 * the member document and, if nobody remains, calls `deleteEmptyList` after the commit.
 *
 * A task commit also reads the list document, so one that races this either precedes it and is
 * unassigned here, or fails its precondition and runs again without the member.
 */
export async function removeMemberFromList(
  context: TransactionContext,
  membership: Membership,
): Promise<void> {
  const { firestore, transaction, nowMs } = context;
  const { member, list } = membership;
  const listReference = getListReference(firestore, list.id);
  const invites = await readListInvites(context, list.id);
  if (isListFull(list)) {
    await unassignTasks(context, membership);
    transaction.update(listReference, { memberIds: FieldValue.arrayRemove(member.id) });
  } else {
    transaction.update(listReference, { memberIds: [], purgeAt: nowMs });
  }
  deleteInvites(context, invites);
}

/**
 * Deletes a list without members, which can be too large for one transaction. A failure is only
 * logged: the list document goes last, and its `purgeAt` makes the scheduled purge try again.
 */
export async function deleteEmptyList(firestore: Firestore, listId: string): Promise<void> {
  // The default writer allows 500 deletes a second, and the caller waits for all of them.
  const writer = firestore.bulkWriter({ throttling: false });
  try {
    await firestore.recursiveDelete(getTaskCollection(firestore, listId), writer);
    await firestore.recursiveDelete(getEventCollection(firestore, listId), writer);
    await getListReference(firestore, listId).delete();
  } catch (error) {
    logger.error(`Deleting list ${listId} failed`, error);
  } finally {
    await writer.close();
  }
}

/** Deletes the member `memberId`, and their list if nobody remains. It is safe to repeat. */
export async function deleteMember(
  dependencies: DatabaseDependencies,
  memberId: string,
): Promise<void> {
  const emptyListId = await runInTransaction(dependencies, async (context) => {
    const member = await findMember(context, memberId);
    if (member === null) return null;
    const list = await readList(context, member.listId);
    await removeMemberFromList(context, { member, list });
    context.transaction.delete(getMemberReference(context.firestore, memberId));
    return isListFull(list) ? null : list.id;
  });
  if (emptyListId !== null) await deleteEmptyList(dependencies.firestore, emptyListId);
}
