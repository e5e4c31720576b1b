import type { Account } from '../../../src/domain/account/account';
import type { AccountApi, IdentityProvider, PendingSignIn } from '../../../src/services/account';
import type { FakeDevice } from './fakeDevice';

export const EMAIL_ACCOUNT = { method: 'email', email: 'maya@example.com' } satisfies Account;

export function createPendingSignIn(
  device: FakeDevice,
  userId: string,
  account: Account = EMAIL_ACCOUNT,
): PendingSignIn {
  return { userId, activateUser: async () => device.user.setValue({ id: userId, account }) };
}

/** Jest mocks for which no identity has an account yet, and every email code is right. */
export function createFakeAccountServices(device: FakeDevice) {
  const { network, user } = device;

  const accountApi: jest.Mocked<AccountApi> = {
    requestEmailCode: jest.fn((_request) => network.sendRequest(() => {})),
    verifyEmailCode: jest.fn(({ email, intent }) =>
      network.sendRequest(() =>
        intent === 'save'
          ? createPendingSignIn(device, user.getValue()!.id, { method: 'email', email })
          : null,
      ),
    ),
    findAccount: jest.fn((_credential) => network.sendRequest(() => null)),
    linkCredential: jest.fn(({ provider }) =>
      network.sendRequest(() => {
        user.setValue({ id: user.getValue()!.id, account: { method: provider, email: null } });
        return 'linked' as const;
      }),
    ),
    reauthenticateUser: jest.fn((_credential) => network.sendRequest(() => 'firebase-id-token')),
    deleteAccount: jest.fn((_request) => network.sendRequest(() => {})),
  };

  const identityProvider: jest.Mocked<IdentityProvider> = {
    requestCredential: jest.fn(async (provider) => ({
      provider,
      idToken: device.services.createId(),
      rawNonce: 'nonce',
      authorizationCode: 'authorization-code',
    })),
    revokeAppleToken: jest.fn().mockResolvedValue(undefined),
  };

  return { accountApi, identityProvider };
}
