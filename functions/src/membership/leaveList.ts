import { EITHER } from '../../../src/domain/members/assignee';
import type { Member } from '../../../src/domain/members/member';
import type { LeaveListRequest } from '../../../src/domain/members/membershipRequests';
import type { ListRecords } from '../../../src/services/server';
import {
  runInTransaction,
  type DatabaseDependencies,
  type TransactionContext,
} from '../transactionContext';
import { deleteInvites, readListInvites } from './inviteDocuments';
import { createSoloList, isListFull, moveMember, readMembership } from './memberDocuments';
import { removeMemberFromList } from './memberRemoval';
import { importRecords, readTransferableRecords } from './recordTransfer';

/** Reads the records of the list of `member` as they apply to a list without the partner. */
async function readSoloCopy(context: TransactionContext, member: Member): Promise<ListRecords> {
  const records = await readTransferableRecords(context, member.listId);
  const tasks = records.tasks.map((task) => ({
    ...task,
    assignee: task.assignee === member.id ? member.id : EITHER,
    isAlternating: false,
  }));
  return { ...records, tasks };
}

/**
 * Moves `memberId` to a new solo list, in one transaction. A member without a partner keeps their
 * list, so that repeating a leave whose response was lost does not delete the copy.
 */
export function leaveList(
  dependencies: DatabaseDependencies,
  memberId: string,
  { shouldCopyTasks }: LeaveListRequest,
): Promise<Member> {
  return runInTransaction(dependencies, async (context) => {
    const { member, list } = await readMembership(context, memberId);
    if (!isListFull(list)) {
      deleteInvites(context, await readListInvites(context, list.id));
      return member;
    }

    const copiedRecords = shouldCopyTasks ? await readSoloCopy(context, member) : null;
    await removeMemberFromList(context, { member, list });
    const listId = createSoloList(context, memberId);
    if (copiedRecords) importRecords(context, listId, copiedRecords);
    return moveMember(context, member, listId);
  });
}
