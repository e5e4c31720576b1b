import {
  deleteUser,
  getAdditionalUserInfo,
  GoogleAuthProvider,
  inMemoryPersistence,
  linkWithCredential,
  OAuthProvider,
  reauthenticateWithCredential,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
  updateCurrentUser,
  type AuthCredential,
  type User,
  type UserCredential,
} from 'firebase/auth';
import { doc, getDocFromServer } from 'firebase/firestore';
import { z } from 'zod';

import { emailVerificationSchema } from '../../domain/account/accountRequests';
import { ServerError } from '../../domain/serverError';
import type { AccountApi, PendingSignIn, ProviderCredential } from '../account';
import { callFunction } from './callable';
import type { FirebaseConnection } from './connection';
import { getFirebaseErrorCode, runRequest, toServerError } from './errors';

/** The settings of the `probe` connection of `createAccountApi`. */
export const PROBE_SETTINGS = { appName: 'signInProbe', persistence: inMemoryPersistence };

const ALREADY_IN_USE_CODES = ['auth/credential-already-in-use', 'auth/email-already-in-use'];

function toAuthCredential({ provider, idToken, rawNonce }: ProviderCredential): AuthCredential {
  return provider === 'apple'
    ? new OAuthProvider('apple.com').credential({ idToken, rawNonce })
    : GoogleAuthProvider.credential(idToken);
}

/**
 * Firebase's sign-in calls replace the current user, and create an account for an unknown identity.
 * So they run on `probe`, a second connection whose user is never stored.
 */
export function createAccountApi(
  { auth, functions }: FirebaseConnection,
  probe: FirebaseConnection,
): AccountApi {
  function getCurrentUser(): User {
    if (auth.currentUser) return auth.currentUser;
    throw new ServerError({ code: 'unauthenticated' }, 'auth.currentUser is null');
  }

  async function createPendingSignIn(user: User): Promise<PendingSignIn> {
    await signOut(probe.auth);
    return {
      userId: user.uid,
      activateUser: () => runRequest('updateCurrentUser', () => updateCurrentUser(auth, user)),
    };
  }

  /** A user without a member document was created by this probe, or by an interrupted one. */
  async function hasMember(result: UserCredential): Promise<boolean> {
    if (getAdditionalUserInfo(result)?.isNewUser) return false;
    const snapshot = await getDocFromServer(doc(probe.firestore, 'members', result.user.uid));
    return snapshot.exists();
  }

  return {
    async requestEmailCode(request) {
      await callFunction(functions, 'requestEmailCode', request, z.null());
    },

    verifyEmailCode: (request) =>
      runRequest('signInWithCustomToken', async () => {
        const { customToken } = await callFunction(
          functions,
          'verifyEmailCode',
          request,
          emailVerificationSchema,
        );
        if (customToken === null) return null;
        const { user } = await signInWithCustomToken(probe.auth, customToken);
        return createPendingSignIn(user);
      }),

    findAccount: (credential) =>
      runRequest('findAccount', async () => {
        const result = await signInWithCredential(probe.auth, toAuthCredential(credential));
        if (await hasMember(result)) return createPendingSignIn(result.user);
        await deleteUser(result.user);
        return null;
      }),

    async linkCredential(credential) {
      try {
        await linkWithCredential(getCurrentUser(), toAuthCredential(credential));
        return 'linked';
      } catch (error) {
        if (ALREADY_IN_USE_CODES.includes(getFirebaseErrorCode(error) ?? '')) return 'alreadyInUse';
        throw toServerError(error, 'linkWithCredential');
      }
    },

    async reauthenticateUser(credential) {
      try {
        const user = getCurrentUser();
        await reauthenticateWithCredential(user, toAuthCredential(credential));
        return await user.getIdToken();
      } catch (error) {
        if (getFirebaseErrorCode(error) === 'auth/user-mismatch') return null;
        throw toServerError(error, 'reauthenticateWithCredential');
      }
    },

    async deleteAccount(request) {
      await callFunction(functions, 'deleteAccount', request, z.null());
    },
  };
}
