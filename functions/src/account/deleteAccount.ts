import type { DeleteAccountRequest } from '../../../src/domain/account/accountRequests';
import { findAuthUser, isSavedAccount } from '../authUsers';
import type { CallableDependencies } from '../callable';
import { deleteMember } from '../membership/memberRemoval';
import { getEmailCodeReference } from './emailCodes';

/** Deletes the member's data and then the Auth user, who can therefore repeat a failed request. */
export async function deleteAccount(
  dependencies: Pick<CallableDependencies, 'auth' | 'firestore' | 'getNowMs'>,
  userId: string,
  { shouldKeepSavedAccount }: DeleteAccountRequest,
): Promise<void> {
  const { auth, firestore } = dependencies;
  const user = await findAuthUser(auth, { uid: userId });
  if (shouldKeepSavedAccount && user !== null && isSavedAccount(user)) return;
  await deleteMember(dependencies, userId);
  await getEmailCodeReference(firestore, userId).delete();
  if (user !== null) await auth.deleteUser(userId);
}
