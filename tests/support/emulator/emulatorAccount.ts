import { randomUUID } from 'node:crypto';

import { deleteApp, type FirebaseApp } from 'firebase/app';

import { connectEmulators } from '../../../dev/connectEmulators';
import { LOOPBACK_HOST } from '../../../dev/endpoints';
import { createFakeCredential } from '../../../dev/testLogins';
import type {
  AccountIntent,
  ProviderName,
  SignInMethod,
} from '../../../src/domain/account/account';
import { createAccountApi, PROBE_SETTINGS } from '../../../src/services/firebase/accountApi';
import {
  continueWithProvider,
  requestEmailCode,
  submitEmailCode,
} from '../../../src/sync/flows/accountSignIn';
import { resetRecipientLimits, fetchEmailCode } from './accountEmail';
import { startClient } from './emulatorClient';
import type { EmulatorDevice } from './emulatorDevice';

const probeApps: FirebaseApp[] = [];

afterEach(() => Promise.all(probeApps.splice(0).map((app) => deleteApp(app))));

/** Returns an AccountContext on the real account adapter, for a user whose identity is `email`. */
export function createAccountClient(device: EmulatorDevice, email: string) {
  const probe = connectEmulators({ ...PROBE_SETTINGS, host: LOOPBACK_HOST, appName: randomUUID() });
  probeApps.push(probe.app);
  const context = {
    client: device.client,
    services: {
      ...device.services,
      accountApi: createAccountApi(device.connection, probe),
      identityProvider: {
        requestCredential: jest.fn(async (provider: ProviderName) =>
          createFakeCredential(provider, email),
        ),
        revokeAppleToken: jest.fn(async () => {}),
      },
      push: { unregister: async () => {} },
    },
  };

  async function authenticateWith(method: SignInMethod, intent: AccountIntent) {
    if (method !== 'email') return continueWithProvider(context, method, intent);
    await resetRecipientLimits(email);
    await requestEmailCode(context, email);
    return submitEmailCode(context, { email, code: await fetchEmailCode(email), intent });
  }

  return { ...context, device, probe, authenticateWith };
}

export async function startAccountClient(email: string) {
  return createAccountClient(await startClient(), email);
}
