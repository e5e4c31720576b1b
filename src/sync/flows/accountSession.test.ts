import {
  DEVICE_MEMBER_ID,
  SAVED_MEMBER_ID,
  startAccountDevice,
} from '../../../tests/support/devices/accountDevice';
import { getOpenTitles } from '../../../tests/support/devices/openTitles';
import {
  createPendingSignIn,
  EMAIL_ACCOUNT,
} from '../../../tests/support/fakes/fakeAccountServices';
import {
  continueOnNewList,
  deleteAccount,
  OPTIONAL_REQUEST_TIMEOUT_MS,
  signOut,
  switchAccount,
} from './accountSession';

const APPLE_ACCOUNT = { method: 'apple', email: null } as const;

beforeEach(() => jest.useFakeTimers());

function readStoredText(storedEntries: Map<string, string>) {
  return [...storedEntries.values()].join();
}

describe('switchAccount', () => {
  async function startDeviceWithTasks() {
    const context = await startAccountDevice();
    await context.addTask('Synced task');
    jest
      .spyOn(context.services.database, 'commitOperation')
      .mockReturnValueOnce(new Promise(() => {}));
    await context.addTask('Queued task');
    return { ...context, pendingSignIn: createPendingSignIn(context.device, SAVED_MEMBER_ID) };
  }

  test.each([
    ['merge', ['Synced task', 'Queued task']],
    ['discard', []],
  ] as const)('with %s leaves %j on the account’s list', async (mergeStrategy, expected) => {
    const context = await startDeviceWithTasks();

    await switchAccount(context, context.pendingSignIn, mergeStrategy);

    expect(await context.readServerTitles(SAVED_MEMBER_ID)).toEqual(expected);
  });

  test('removes the previous queue from storage before the new user is active', async () => {
    const context = await startDeviceWithTasks();
    const storedTexts: string[] = [];
    context.device.user.subscribe((user) => {
      if (user?.id === SAVED_MEMBER_ID) {
        storedTexts.push(readStoredText(context.device.storedEntries));
      }
    });

    await switchAccount(context, context.pendingSignIn, 'discard');

    expect(storedTexts).toEqual([expect.not.stringContaining('Queued task')]);
  });

  test('asks the server to delete the abandoned account unless it is saved', async () => {
    const context = await startDeviceWithTasks();

    await switchAccount(context, context.pendingSignIn, 'merge');

    expect(context.services.accountApi.deleteAccount).toHaveBeenCalledWith({
      shouldKeepSavedAccount: true,
    });
  });

  test('changes nothing while the server is unreachable', async () => {
    const context = await startDeviceWithTasks();
    context.device.network.setConnected(false);

    await expect(switchAccount(context, context.pendingSignIn, 'discard')).rejects.toThrow();

    expect(context.device.user.getValue()?.id).toBe(DEVICE_MEMBER_ID);
    expect(getOpenTitles(context.client)).toEqual(['Synced task', 'Queued task']);
  });

  test('shows the skeleton until the account’s list has loaded', async () => {
    const context = await startDeviceWithTasks();
    jest.spyOn(context.services.database, 'loadList').mockReturnValue(new Promise(() => {}));

    await switchAccount(context, context.pendingSignIn, 'discard');
    await jest.advanceTimersByTimeAsync(0);

    expect(context.client.listStore.getState().isLoadingList).toBe(true);
  });
});

describe('signOut', () => {
  test('removes the tasks from the device’s storage', async () => {
    const context = await startAccountDevice({ account: EMAIL_ACCOUNT });
    await context.addTask('Buy milk');

    await signOut(context);

    expect(readStoredText(context.device.storedEntries)).not.toContain('Buy milk');
  });

  test('clears the member’s push subscription', async () => {
    const context = await startAccountDevice({ account: EMAIL_ACCOUNT });
    context.client.updateProfile({
      pushSubscriptionId: 'token',
      pushPlatform: 'ios',
      hasWidget: true,
    });
    await jest.advanceTimersByTimeAsync(0);

    await signOut(context);

    expect(context.server.members.get(DEVICE_MEMBER_ID)).toMatchObject({
      pushSubscriptionId: null,
      pushPlatform: null,
      hasWidget: false,
    });
  });

  test('unregisters the push token while offline', async () => {
    const context = await startAccountDevice({ account: EMAIL_ACCOUNT });
    context.device.network.setConnected(false);

    await signOut(context);

    expect(context.services.push.unregister).toHaveBeenCalledTimes(1);
  });

  test('finishes although the push service never answers', async () => {
    const context = await startAccountDevice({ account: EMAIL_ACCOUNT });
    context.services.push.unregister.mockReturnValue(new Promise(() => {}));

    void signOut(context);
    await jest.advanceTimersByTimeAsync(OPTIONAL_REQUEST_TIMEOUT_MS);

    expect((await context.readMember()).id).not.toBe(DEVICE_MEMBER_ID);
  });

  test('keeps unsynced changes off the new solo list', async () => {
    const context = await startAccountDevice({ account: EMAIL_ACCOUNT });
    context.device.network.setConnected(false);
    await context.addTask('Queued task');

    await signOut(context);
    context.device.network.setConnected(true);

    const { id } = await context.readMember();
    expect(id).not.toBe(DEVICE_MEMBER_ID);
    expect(await context.readServerTitles(id)).toEqual([]);
  });
});

describe('deleteAccount', () => {
  test('starts an empty list for a new member', async () => {
    const context = await startAccountDevice();
    await context.addTask('Buy milk');

    await deleteAccount(context);

    expect((await context.readMember()).id).not.toBe(DEVICE_MEMBER_ID);
    expect(getOpenTitles(context.client)).toEqual([]);
  });

  test('keeps the tasks while the server is unreachable', async () => {
    const context = await startAccountDevice();
    await context.addTask('Buy milk');
    context.device.network.setConnected(false);

    await expect(deleteAccount(context)).rejects.toThrow();

    expect(getOpenTitles(context.client)).toEqual(['Buy milk']);
  });

  test('revokes the token of an Apple account', async () => {
    const context = await startAccountDevice({ account: APPLE_ACCOUNT });

    await deleteAccount(context);

    expect(context.services.identityProvider.revokeAppleToken).toHaveBeenCalledWith(
      expect.objectContaining({ authorizationCode: 'authorization-code' }),
      'firebase-id-token',
    );
  });

  test('keeps an Apple account whose token was not revoked', async () => {
    const context = await startAccountDevice({ account: APPLE_ACCOUNT });
    context.services.identityProvider.revokeAppleToken.mockRejectedValue(new Error('HTTP 500'));

    await expect(deleteAccount(context)).rejects.toThrow('HTTP 500');

    expect(context.services.accountApi.deleteAccount).not.toHaveBeenCalled();
  });

  test('keeps the account when Apple’s page is cancelled', async () => {
    const context = await startAccountDevice({ account: APPLE_ACCOUNT });
    context.services.identityProvider.requestCredential.mockResolvedValue(null);

    expect(await deleteAccount(context)).toBe('cancelled');
    expect(context.services.accountApi.deleteAccount).not.toHaveBeenCalled();
  });
});

describe('continueOnNewList', () => {
  test('keeps the cached tasks away from another saved account that is signed in', async () => {
    const context = await startAccountDevice();
    await context.addTask('Buy milk');
    context.device.user.setValue({ id: SAVED_MEMBER_ID, account: EMAIL_ACCOUNT });

    await continueOnNewList(context);

    expect(await context.readServerTitles((await context.readMember()).id)).toEqual(['Buy milk']);
    expect(await context.readServerTitles(SAVED_MEMBER_ID)).toEqual([]);
  });
});
