import { randomUUID } from 'node:crypto';

import { listDocumentSchema, type ListDocument } from '../../../src/domain/documents';
import { memberSchema, type Member } from '../../../src/domain/members/member';
import { ServerError } from '../../../src/domain/serverError';
import { getListReference, getMemberReference } from '../references';
import type { TransactionContext } from '../transactionContext';

export interface Membership {
  member: Member;
  list: ListDocument;
}

export function isListFull(list: ListDocument): boolean {
  return list.memberIds.length === 2;
}

export async function findMember(
  { firestore, transaction }: TransactionContext,
  memberId: string,
): Promise<Member | null> {
  const snapshot = await transaction.get(getMemberReference(firestore, memberId));
  return snapshot.exists ? memberSchema.parse(snapshot.data()) : null;
}

export async function readMember(context: TransactionContext, memberId: string): Promise<Member> {
  const member = await findMember(context, memberId);
  if (member === null) throw new ServerError({ code: 'notMember' }, `Member ${memberId} not found`);
  return member;
}

export async function readList(
  { firestore, transaction }: TransactionContext,
  listId: string,
): Promise<ListDocument> {
  const snapshot = await transaction.get(getListReference(firestore, listId));
  return listDocumentSchema.parse(snapshot.data());
}

export async function readMembership(
  context: TransactionContext,
  memberId: string,
): Promise<Membership> {
  const member = await readMember(context, memberId);
  return { member, list: await readList(context, member.listId) };
}

/** Creates a list whose only member is `memberId`, and returns its id. */
export function createSoloList(
  { firestore, transaction, nowMs }: TransactionContext,
  memberId: string,
): string {
  const list: ListDocument = { id: randomUUID(), memberIds: [memberId], createdAt: nowMs };
  transaction.create(getListReference(firestore, list.id), list);
  return list.id;
}

/** Points the document of `member` at the list `listId`, and returns the updated member. */
export function moveMember(
  { firestore, transaction, nowMs }: TransactionContext,
  member: Member,
  listId: string,
): Member {
  const changes = { listId, joinedAt: nowMs };
  transaction.update(getMemberReference(firestore, member.id), changes);
  return { ...member, ...changes };
}
