import type { Member } from '../../../src/domain/members/member';
import type { JoinListRequest } from '../../../src/domain/members/membershipRequests';
import { ServerError } from '../../../src/domain/serverError';
import type { ListRecords } from '../../../src/services/server';
import type { Caller } from '../callable';
import { getInviteCollection, getListReference } from '../references';
import {
  runInTransaction,
  type DatabaseDependencies,
  type TransactionContext,
} from '../transactionContext';
import { limitFailedCodes, validateInvite, type ValidatedInvite } from './inviteValidation';
import { moveMember } from './memberDocuments';
import { deleteEmptyList, removeMemberFromList } from './memberRemoval';
import { planMerge } from './merge';
import { importRecords, readTransferableRecords } from './recordTransfer';

interface JoinResult {
  member: Member;
  /** The solo list that the member left, or null if they had already joined. */
  emptyListId: string | null;
}

async function readRecordsToMerge(
  context: TransactionContext,
  { membership, targetList }: ValidatedInvite,
  mergeStrategy: JoinListRequest['mergeStrategy'],
): Promise<ListRecords> {
  if (mergeStrategy === 'discard') return { tasks: [], events: [] };
  const records = await readTransferableRecords(context, membership.list.id);
  if (records.tasks.length === 0) return records;
  if (mergeStrategy === 'merge') return planMerge(context, targetList.id, records);
  const message = `mergeStrategy is required for a list with ${records.tasks.length} tasks`;
  throw new ServerError({ code: 'mergeStrategyRequired' }, message);
}

async function applyJoin(
  context: TransactionContext,
  memberId: string,
  { code, mergeStrategy }: JoinListRequest,
): Promise<JoinResult> {
  const { firestore, transaction, nowMs } = context;
  const validatedInvite = await validateInvite(context, memberId, code);
  const { invite, membership, targetList } = validatedInvite;
  if (membership.list.id === targetList.id) return { member: membership.member, emptyListId: null };

  const records = await readRecordsToMerge(context, validatedInvite, mergeStrategy);
  await removeMemberFromList(context, membership);
  importRecords(context, targetList.id, records);
  transaction.update(getInviteCollection(firestore).doc(invite.code), { usedAt: nowMs });
  transaction.update(getListReference(firestore, targetList.id), {
    memberIds: [...targetList.memberIds, memberId],
  });
  const member = moveMember(context, membership.member, targetList.id);
  return { member, emptyListId: membership.list.id };
}

/** Moves the caller from their solo list to the list of `request.code`, in one transaction. */
export async function joinList(
  dependencies: DatabaseDependencies,
  caller: Caller,
  request: JoinListRequest,
): Promise<Member> {
  const { member, emptyListId } = await limitFailedCodes(dependencies, caller, () =>
    runInTransaction(dependencies, (context) => applyJoin(context, caller.userId, request)),
  );
  if (emptyListId !== null) await deleteEmptyList(dependencies.firestore, emptyListId);
  return member;
}
