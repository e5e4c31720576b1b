import { randomUUID } from 'node:crypto';

import type { Auth, UserRecord } from 'firebase-admin/auth';

import { ServerError } from '../../../src/domain/serverError';
import { isSavedAccount, readAuthUser } from '../membership/ensureMembership';

// The client SDK lets a user put any address on their own Auth record, unverified. So an address
// belongs to an account only while `emailVerified` is true, which no client can set.

export async function findUser(
  auth: Auth,
  identifier: { uid: string } | { email: string },
): Promise<UserRecord | null> {
  const { users } = await auth.getUsers([identifier]);
  return users[0] ?? null;
}

/** Returns the uid of the account that `email` belongs to, or null. */
export async function findAddressOwnerId(auth: Auth, email: string): Promise<string | null> {
  const user = await findUser(auth, { email });
  return user?.emailVerified ? user.uid : null;
}

/** Saves the account of `uid` with `email`, which the user has proved to be theirs. */
export async function attachAddress(auth: Auth, uid: string, email: string): Promise<void> {
  const [user, holder] = await Promise.all([readAuthUser(auth, uid), findUser(auth, { email })]);
  if (isSavedAccount(user)) {
    throw new ServerError({ code: 'invalidRequest' }, `User ${uid} already has a saved account`);
  }
  if (holder !== null && !holder.emailVerified) {
    // Addresses are unique in Auth, and the Admin SDK can replace one but not remove it.
    await auth.updateUser(holder.uid, { email: `${randomUUID()}@unverified.invalid` });
  }
  await auth.updateUser(uid, { email, emailVerified: true });
}
