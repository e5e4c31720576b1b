import type { ProviderName } from '../src/domain/account/account';
import type { ProviderCredential } from '../src/services/account';

/** The two saved accounts that `npm run dev:seed` creates. */
export const TEST_LOGINS = [
  { displayName: 'Maya', email: 'maya@example.com' },
  { displayName: 'Sam', email: 'sam@example.com' },
] as const;

/** Returns a credential for the identity `email`. Only the Auth emulator accepts a JSON `idToken`. */
export function createFakeCredential(provider: ProviderName, email: string): ProviderCredential {
  const isApple = provider === 'apple';
  // The app asks Apple for no scope, so Apple's token has no address.
  const claims = isApple ? { sub: email } : { sub: email, email, email_verified: true };
  return {
    provider,
    idToken: JSON.stringify(claims),
    rawNonce: 'fake-nonce',
    authorizationCode: isApple ? 'fake-authorization-code' : null,
  };
}
