import type { UserRecord } from 'firebase-admin/auth';

import { DEFAULT_PROFILE, type Member } from '../../../src/domain/members/member';
import { isSavedAccount, readAuthUser } from '../authUsers';
import type { CallableDependencies } from '../callable';
import { getMemberReference } from '../references';
import { runInTransaction } from '../transactionContext';
import { createSoloList, findMember } from './memberDocuments';

/** The partner can read `accountId`, so it is the uid and not an address or a provider's id. */
function getAccountId(user: UserRecord): string | null {
  return isSavedAccount(user) ? user.uid : null;
}

/** Returns the member of `userId`, created with a solo list if needed, with a current `accountId`. */
export async function ensureMembership(
  dependencies: Pick<CallableDependencies, 'auth' | 'firestore' | 'getNowMs'>,
  userId: string,
): Promise<Member> {
  const accountId = getAccountId(await readAuthUser(dependencies.auth, userId));
  const reference = getMemberReference(dependencies.firestore, userId);

  return runInTransaction(dependencies, async (context) => {
    const member = await findMember(context, userId);
    if (member === null) {
      const listId = createSoloList(context, userId);
      const joinedAt = context.nowMs;
      const newMember: Member = { ...DEFAULT_PROFILE, id: userId, accountId, listId, joinedAt };
      context.transaction.create(reference, newMember);
      return newMember;
    }
    if (accountId === null || accountId === member.accountId) return member;
    context.transaction.update(reference, { accountId });
    return { ...member, accountId };
  });
}
