import { GoogleAuthProvider, signInWithCredential } from 'firebase/auth';
import { deleteApp } from 'firebase-admin/app';

import { connectAdmin } from '../../../dev/adminConnection';
import { createFakeCredential } from '../../../dev/testLogins';
import { findAuthUser } from '../../../functions/src/authUsers';
import type { SignInMethod } from '../../../src/domain/account/account';
import { DEFAULT_PROFILE } from '../../../src/domain/members/member';
import { selectHasLostCredentials } from '../../../src/store/syncSelectors';
import { deleteAccount } from '../../../src/sync/flows/accountSession';
import { expectPrompt } from '../../support/devices/accountDevice';
import { getOpenTitles } from '../../support/devices/openTitles';
import { createAddress } from '../../support/emulator/accountEmail';
import { createAccountClient, startAccountClient } from '../../support/emulator/emulatorAccount';
import { startPairedClients } from '../../support/emulator/emulatorClient';

const PROFILE = { displayName: 'Maya', notify: { ...DEFAULT_PROFILE.notify, completed: false } };

const { app, auth, firestore } = connectAdmin();
let email: string;

beforeEach(() => {
  email = createAddress();
});
afterAll(() => deleteApp(app));

async function startSavedClient(method: SignInMethod) {
  const context = await startAccountClient(email);
  const scope = context.device.getScope();
  context.device.addTask('Buy milk');
  context.client.updateProfile(PROFILE);
  await context.device.waitUntilSynced();
  await context.authenticateWith(method, 'save');
  return { ...context, ...scope };
}

describe.each(['apple', 'google', 'email'] as const)('with %s', (method) => {
  test('restores the saved member on a new phone', async () => {
    const { memberId, listId } = await startSavedClient(method);
    const { device, client, authenticateWith } = await startAccountClient(email);

    await authenticateWith(method, 'signIn');

    await device.waitUntil((state) => state.cursors !== null);
    expect(device.getState().session).toMatchObject({
      account: { method },
      member: { ...PROFILE, id: memberId, accountId: memberId, listId },
    });
    expect(getOpenTitles(client)).toEqual(['Buy milk']);
    expect(device.reportedErrors).toEqual([]);
  });

  test('keeps the user when a save finds another account', async () => {
    await startSavedClient(method);
    const { device, authenticateWith } = await startAccountClient(email);
    const { memberId } = device.getScope();

    expectPrompt(await authenticateWith(method, 'save'), 'alreadyInUse');

    expect(device.getState().user).toEqual({ id: memberId, account: null });
  });

  test('leaves no Auth user behind when a sign-in finds no account', async () => {
    const { authenticateWith } = await startAccountClient(email);

    expectPrompt(await authenticateWith(method, 'signIn'), 'noAccount');

    const { users } = await auth.getUsers([
      { email },
      { providerId: 'apple.com', providerUid: email },
    ]);
    expect(users).toEqual([]);
  });

  test('syncs the waiting queue after lost credentials are restored', async () => {
    const { device, services, listId, authenticateWith } = await startSavedClient(method);
    await services.auth.signOut();
    await device.waitUntil(selectHasLostCredentials);
    const taskId = device.addTask('Call the landlord');

    await authenticateWith(method, 'signIn');

    await device.waitUntilSynced();
    expect((await firestore.doc(`lists/${listId}/tasks/${taskId}`).get()).exists).toBe(true);
  });
});

test('saves with the code of a sign-in that found no account', async () => {
  const { device, authenticateWith } = await startAccountClient(email);
  const { memberId } = device.getScope();

  await expectPrompt(await authenticateWith('email', 'signIn'), 'noAccount').resumeFlow();

  expect(device.getState().user).toEqual({ id: memberId, account: { method: 'email', email } });
});

test.each([
  ['google', 'email'],
  ['email', 'google'],
] as const)(
  'finds an account saved with %s through the same address with %s',
  async (savedMethod, method) => {
    const { memberId } = await startSavedClient(savedMethod);
    const { device, authenticateWith } = await startAccountClient(email);

    await expectPrompt(await authenticateWith(method, 'save'), 'alreadyInUse').resumeFlow();

    expect(device.connection.auth.currentUser?.uid).toBe(memberId);
  },
);

test('does not mistake the user of an interrupted probe for an account', async () => {
  const { probe, authenticateWith } = await startAccountClient(email);
  const { idToken } = createFakeCredential('google', email);
  await signInWithCredential(probe.auth, GoogleAuthProvider.credential(idToken));

  expect(await authenticateWith('google', 'signIn')).toMatchObject({ kind: 'noAccount' });
});

test('brings merged tasks to the account’s other phone', async () => {
  const savedClient = await startSavedClient('google');
  const { device, authenticateWith } = await startAccountClient(email);
  const taskId = device.addTask('Call the landlord');

  await expectPrompt(await authenticateWith('google', 'signIn'), 'listInUse').resumeFlow('merge');

  await savedClient.device.waitUntil((state) => state.tasks.has(taskId));
  expect(getOpenTitles(savedClient.client)).toEqual(['Buy milk', 'Call the landlord']);
});

test('removes the abandoned anonymous member from their shared list', async () => {
  await startSavedClient('google');
  const [device, partnerDevice] = await startPairedClients();
  const { memberId, listId } = device.getScope();
  const result = await createAccountClient(device, email).authenticateWith('google', 'signIn');

  await expectPrompt(result, 'listInUse').resumeFlow('discard');

  const list = await firestore.doc(`lists/${listId}`).get();
  expect(list.get('memberIds')).toEqual([partnerDevice.getScope().memberId]);
  expect(await findAuthUser(auth, { uid: memberId })).toBeNull();
});

test('lets a phone save its tasks again after the account was deleted on another', async () => {
  const { device, client, memberId, authenticateWith } = await startSavedClient('email');
  const otherClient = await startAccountClient(email);
  await otherClient.authenticateWith('email', 'signIn');
  await otherClient.device.waitUntilSynced();
  await deleteAccount(otherClient);
  await device.waitUntil(selectHasLostCredentials);

  await expectPrompt(await authenticateWith('email', 'signIn'), 'noAccount').resumeFlow();

  await device.waitUntilSynced();
  expect(device.getScope().memberId).not.toBe(memberId);
  expect(getOpenTitles(client)).toEqual(['Buy milk']);
});
