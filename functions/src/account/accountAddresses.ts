import { randomUUID } from 'node:crypto';

import type { Auth } from 'firebase-admin/auth';

import { ServerError } from '../../../src/domain/serverError';
import { findAuthUser, isSavedAccount, readAuthUser } from '../authUsers';

// The client SDK lets a user put any address on their own Auth record, unverified. So an address
// belongs to an account only while `emailVerified` is true, which no client can set.

/** Returns the uid of the account that `email` belongs to, or null. */
export async function findAddressOwnerId(auth: Auth, email: string): Promise<string | null> {
  const user = await findAuthUser(auth, { email });
  return user?.emailVerified ? user.uid : null;
}

/** Saves the account of `uid` with `email`, which the user has proved to be theirs. */
export async function attachAddress(auth: Auth, uid: string, email: string): Promise<void> {
  const [user, holder] = await Promise.all([
    readAuthUser(auth, uid),
    findAuthUser(auth, { email }),
  ]);
  if (isSavedAccount(user)) {
    throw new ServerError({ code: 'invalidRequest' }, `User ${uid} already has a saved account`);
  }
  if (holder !== null && !holder.emailVerified) {
    // Addresses are unique in Auth, and the Admin SDK can replace one but not remove it.
    await auth.updateUser(holder.uid, { email: `${randomUUID()}@unverified.invalid` });
  }
  await auth.updateUser(uid, { email, emailVerified: true });
}
