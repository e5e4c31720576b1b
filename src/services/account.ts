import type { ProviderName } from '../domain/account/account';
import type {
  DeleteAccountRequest,
  EmailCodeRequest,
  VerifyEmailCodeRequest,
} from '../domain/account/accountRequests';

/** Proof of an Apple or Google identity. Firebase accepts an Apple credential only once. */
export interface ProviderCredential {
  provider: ProviderName;
  idToken: string;
  /** The value whose SHA-256 is the `nonce` claim of `idToken`. */
  rawNonce: string;
  /** Apple only. Revoking the app's access needs it. */
  authorizationCode: string | null;
}

export interface IdentityProvider {
  /** Shows the sign-in page of `provider`. Resolves to null if the user cancels. */
  requestCredential(provider: ProviderName): Promise<ProviderCredential | null>;
  /** Removes the app from the Apple account of `credential`, which `firebaseIdToken` is linked to. */
  revokeAppleToken(credential: ProviderCredential, firebaseIdToken: string): Promise<void>;
}

/** An account that the user has proved to be theirs, and that the app does not use yet. */
export interface PendingSignIn {
  userId: string;
  /** Makes the account's user the signed-in one, without a network request. */
  activateUser(): Promise<void>;
}

/** Every method rejects with a ServerError, and none replaces the signed-in user. */
export interface AccountApi {
  requestEmailCode(request: EmailCodeRequest): Promise<void>;
  /** Resolves to null, and leaves the code valid, for a `signIn` with an address without an account. */
  verifyEmailCode(request: VerifyEmailCodeRequest): Promise<PendingSignIn | null>;
  /** Resolves to null if the identity has no account. */
  findAccount(credential: ProviderCredential): Promise<PendingSignIn | null>;
  /** Attaches the identity to the signed-in user, unless it has another account. */
  linkCredential(credential: ProviderCredential): Promise<'linked' | 'alreadyInUse'>;
  /** Resolves to a new ID token of the signed-in user, or to null if the identity is not theirs. */
  reauthenticateUser(credential: ProviderCredential): Promise<string | null>;
  deleteAccount(request: DeleteAccountRequest): Promise<void>;
}

export interface AccountServices {
  accountApi: AccountApi;
  identityProvider: IdentityProvider;
}
