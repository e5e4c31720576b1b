import { z } from 'zod';

import { timestampSchema } from '../../../src/domain/dates/time';
import { inviteSchema } from '../../../src/domain/members/membershipRequests';
import { getInviteCollection } from '../references';
import type { TransactionContext } from '../transactionContext';

const inviteDocumentSchema = inviteSchema.extend({
  listId: z.string(),
  createdBy: z.string(),
  usedAt: timestampSchema.nullable(),
  purgeAt: timestampSchema,
});

export type InviteDocument = z.infer<typeof inviteDocumentSchema>;

export async function findInvite(
  { firestore, transaction }: TransactionContext,
  code: string,
): Promise<InviteDocument | null> {
  const snapshot = await transaction.get(getInviteCollection(firestore).doc(code));
  return snapshot.exists ? inviteDocumentSchema.parse(snapshot.data()) : null;
}

/** Returns every invite to the list `listId`, including the used and expired ones. */
export async function readListInvites(
  { firestore, transaction }: TransactionContext,
  listId: string,
): Promise<InviteDocument[]> {
  const query = getInviteCollection(firestore).where('listId', '==', listId);
  const { docs } = await transaction.get(query);
  return docs.map((snapshot) => inviteDocumentSchema.parse(snapshot.data()));
}

export function deleteInvites(
  { firestore, transaction }: TransactionContext,
  invites: InviteDocument[],
): void {
  for (const { code } of invites) transaction.delete(getInviteCollection(firestore).doc(code));
}
