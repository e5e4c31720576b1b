import { onIdTokenChanged, signInAnonymously, signOut, type Auth, type User } from 'firebase/auth';

import type { Account } from '../../domain/account/account';
import type { AuthService, AuthUser } from '../server';
import { runRequest } from './errors';

function getAccount(user: User): Account | null {
  for (const { providerId, email } of user.providerData) {
    if (providerId === 'apple.com') return { method: 'apple', email };
    if (providerId === 'google.com') return { method: 'google', email };
  }
  // A custom-token sign-in has no provider entry.
  return user.emailVerified ? { method: 'email', email: user.email } : null;
}

function toAuthUser(user: User): AuthUser {
  return { id: user.uid, account: getAccount(user) };
}

export function createAuthService(auth: Auth): AuthService {
  return {
    // `onAuthStateChanged` does not fire when an account is saved, because the uid stays the same.
    subscribeToUser: (handler) =>
      onIdTokenChanged(auth, (user) => handler(user && toAuthUser(user))),
    signInAnonymously: () =>
      runRequest('signInAnonymously', async () => toAuthUser((await signInAnonymously(auth)).user)),
    signOut: () => runRequest('signOut', () => signOut(auth)),
  };
}
