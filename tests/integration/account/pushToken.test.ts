import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase-admin/app';

import { connectAdmin } from '../../../dev/adminConnection';
import { signOut } from '../../../src/sync/flows/accountSession';
import { createAddress } from '../../support/emulator/accountEmail';
import { startAccountClient } from '../../support/emulator/emulatorAccount';

const { app, firestore } = connectAdmin();

afterAll(() => deleteApp(app));

async function startSubscribedClient() {
  const context = await startAccountClient(createAddress());
  const token = randomUUID();

  /** Returns the reference of the member who now holds the token. */
  async function uploadToken() {
    context.client.updateProfile({ pushSubscriptionId: token, pushPlatform: 'ios' });
    await context.device.waitUntilSynced();
    return firestore.doc(`members/${context.device.getScope().memberId}`);
  }

  return { ...context, token, uploadToken, memberReference: await uploadToken() };
}

test('clears the token during a sign-out online', async () => {
  const context = await startSubscribedClient();

  await signOut(context);

  expect((await context.memberReference.get()).get('pushSubscriptionId')).toBeNull();
});

test('moves the token to the phone’s next member after a sign-out offline', async () => {
  const context = await startSubscribedClient();
  context.device.setConnected(false);
  await signOut(context);
  context.device.setConnected(true);
  await context.device.waitUntilSynced();

  const nextMemberReference = await context.uploadToken();

  await new Promise<void>((resolve) => {
    const unsubscribe = context.memberReference.onSnapshot((snapshot) => {
      if (snapshot.get('pushSubscriptionId') !== null) return;
      unsubscribe();
      resolve();
    });
  });
  const holders = await firestore
    .collection('members')
    .where('pushSubscriptionId', '==', context.token)
    .get();
  expect(holders.docs.map(({ id }) => id)).toEqual([nextMemberReference.id]);
});
