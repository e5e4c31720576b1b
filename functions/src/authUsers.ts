import { FirebaseAuthError, type Auth, type UserRecord } from 'firebase-admin/auth';

import { ServerError } from '../../src/domain/serverError';

const PROVIDER_IDS = ['apple.com', 'google.com'];

/** An unverified address does not count, because a client can put one on its own Auth user. */
export function isSavedAccount(user: UserRecord): boolean {
  return (
    user.emailVerified || user.providerData.some((info) => PROVIDER_IDS.includes(info.providerId))
  );
}

export async function findAuthUser(
  auth: Auth,
  identifier: { uid: string } | { email: string },
): Promise<UserRecord | null> {
  const { users } = await auth.getUsers([identifier]);
  return users[0] ?? null;
}

/** An ID token stays valid for up to an hour after its user is deleted, so this asks Auth. */
export async function readAuthUser(auth: Auth, userId: string): Promise<UserRecord> {
  try {
    return await auth.getUser(userId);
  } catch (error) {
    const isDeleted = error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
    if (!isDeleted) throw error;
    throw new ServerError({ code: 'unauthenticated' }, `Auth user ${userId} not found`);
  }
}
