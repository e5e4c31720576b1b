import { deleteApp } from 'firebase-admin/app';

import { connectAdmin } from '../../../dev/adminConnection';
import { createFakeCredential } from '../../../dev/testLogins';
import { findAddressOwnerId } from '../../../functions/src/account/accountAddresses';
import { findAuthUser } from '../../../functions/src/authUsers';
import { deleteAccount } from '../../../src/sync/flows/accountSession';
import { createAddress, fetchEmailCode } from '../../support/emulator/accountEmail';
import { expectRefusal } from '../../support/emulator/accountFunctions';
import { createAccountClient, startAccountClient } from '../../support/emulator/emulatorAccount';
import { installClient, startPairedClients } from '../../support/emulator/emulatorClient';
import { fetchLatestMessage } from '../../support/emulator/mailbox';

const { app, auth, firestore } = connectAdmin();
let email: string;

beforeEach(() => {
  email = createAddress();
});
afterAll(() => deleteApp(app));

describe('email codes', () => {
  test('arrive over SMTP in every part of the message', async () => {
    const { services } = await startAccountClient(email);

    await services.accountApi.requestEmailCode({ email });

    const expected = expect.stringContaining(await fetchEmailCode(email));
    expect(await fetchLatestMessage(email)).toMatchObject({
      subject: expected,
      text: expected,
      html: expected,
    });
  });

  test('treat differently typed forms of an address as one', async () => {
    const { services, device } = await startAccountClient(email);
    await services.accountApi.requestEmailCode({ email: ` ${email.toUpperCase()}` });
    const code = await fetchEmailCode(email);

    await services.accountApi.verifyEmailCode({ email: `${email} `, code, intent: 'save' });

    expect(await findAddressOwnerId(auth, email)).toBe(device.getScope().memberId);
  });

  test('attach the address to the caller, whichever member the request names', async () => {
    const [device, partnerDevice] = await startPairedClients();
    const { accountApi } = createAccountClient(device, email).services;
    const { memberId } = partnerDevice.getScope();
    const request = { email, memberId, uid: memberId, userId: memberId };
    await accountApi.requestEmailCode(request);

    await accountApi.verifyEmailCode({
      ...request,
      code: await fetchEmailCode(email),
      intent: 'save',
    });

    expect(await findAddressOwnerId(auth, email)).toBe(device.getScope().memberId);
  });

  test('are refused for a list of recipients', async () => {
    const { services } = await startAccountClient(email);

    const request = services.accountApi.requestEmailCode({ email: `${email},${createAddress()}` });

    await expectRefusal(request, { code: 'invalidRequest' });
  });

  test('are refused for a signed-out caller', async () => {
    const { services } = createAccountClient(await installClient(), email);

    await expectRefusal(services.accountApi.requestEmailCode({ email }), {
      code: 'unauthenticated',
    });
  });
});

describe('deleteAccount', () => {
  test.each([null, 'email', 'apple'] as const)(
    'leaves nothing of a solo member saved with %s',
    async (method) => {
      const context = await startAccountClient(email);
      const { memberId, listId } = context.device.getScope();
      const taskId = context.device.addTask('Buy milk');
      await context.device.waitUntilSynced();
      if (method) await context.authenticateWith(method, 'save');
      await context.services.accountApi.requestEmailCode({ email: createAddress() });

      await deleteAccount(context);

      const paths = [
        `members/${memberId}`,
        `emailCodes/${memberId}`,
        `lists/${listId}`,
        `lists/${listId}/tasks/${taskId}`,
      ];
      const snapshots = await firestore.getAll(...paths.map((path) => firestore.doc(path)));
      expect(snapshots.filter((snapshot) => snapshot.exists).map(({ ref }) => ref.path)).toEqual(
        [],
      );
      expect(await findAuthUser(auth, { uid: memberId })).toBeNull();
    },
  );

  test('leaves the member’s tasks to the partner as Either', async () => {
    const [device, partnerDevice] = await startPairedClients();
    const taskId = device.addTask('Buy milk', { assignee: 'me' });
    await device.waitUntilSynced();

    await deleteAccount(createAccountClient(device, email));

    await partnerDevice.waitUntil(
      (state) => state.session.partner === null && state.tasks.get(taskId)?.version === 2,
    );
    expect(partnerDevice.getState().tasks.get(taskId)?.assignee).toBe('either');
  });

  test('succeeds when repeated after a lost response', async () => {
    const { services, client } = await startAccountClient(email);
    client.stop();
    await services.accountApi.deleteAccount({});

    await expect(services.accountApi.deleteAccount({})).resolves.toBeUndefined();
  });

  test('keeps a saved account under shouldKeepSavedAccount', async () => {
    const { services, device, authenticateWith } = await startAccountClient(email);
    await authenticateWith('apple', 'save');

    await services.accountApi.deleteAccount({ shouldKeepSavedAccount: true });

    expect((await firestore.doc(`members/${device.getScope().memberId}`).get()).exists).toBe(true);
  });

  test('is refused for another Apple identity', async () => {
    const context = await startAccountClient(email);
    await context.authenticateWith('apple', 'save');
    const otherCredential = createFakeCredential('apple', createAddress());
    context.services.identityProvider.requestCredential.mockResolvedValue(otherCredential);

    expect(await deleteAccount(context)).toBe('wrongAppleAccount');
  });
});
