import type { Account } from '../../../src/domain/account/account';
import { createClient } from '../../../src/sync/client';
import type { SignInPrompt, SignInResult } from '../../../src/sync/flows/accountSignIn';
import { createFakeAccountServices, createPendingSignIn } from '../fakes/fakeAccountServices';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createFakeNotificationServices } from '../fakes/fakeNotificationServices';
import { createFakeServer } from '../fakes/fakeServer';
import { createTaskFields } from '../fixtures/factories';

export const DEVICE_MEMBER_ID = 'device';
export const SAVED_MEMBER_ID = 'saved';

/** Returns `result`, or throws unless it is a prompt of `kind`. */
export function expectPrompt<Kind extends SignInPrompt['kind']>(result: SignInResult, kind: Kind) {
  expect(result.kind).toBe(kind);
  return result as SignInPrompt & { kind: Kind };
}

/**
 * Starts a device under fake timers. The server also has the saved member `SAVED_MEMBER_ID`, and
 * the result is an AccountContext.
 */
export async function startAccountDevice({
  account = null as Account | null,
  isConnected = true,
} = {}) {
  const server = createFakeServer();
  server.writeMember(SAVED_MEMBER_ID, { displayName: 'Maya' });
  const device = createFakeDevice(server, DEVICE_MEMBER_ID);
  const services = {
    ...device.services,
    ...createFakeAccountServices(device),
    ...createFakeNotificationServices(),
  };
  const client = createClient(services);
  device.network.setConnected(isConnected);
  await client.start();
  await jest.advanceTimersByTimeAsync(0);
  if (account) device.user.setValue({ id: DEVICE_MEMBER_ID, account });

  async function addTask(title: string) {
    client.commands.addTasks([createTaskFields({ title })]);
    await jest.advanceTimersByTimeAsync(1);
  }

  /** Lets the sync finish, and returns the titles on the server's list of `memberId`. */
  async function readServerTitles(memberId: string) {
    await jest.advanceTimersByTimeAsync(0);
    const { tasks } = server.getList(server.members.get(memberId)!.listId);
    return [...tasks.values()].map((task) => task.title);
  }

  /** Lets the sync finish, and returns the device's member. */
  async function readMember() {
    await jest.advanceTimersByTimeAsync(0);
    return client.listStore.getState().session.member!;
  }

  /** Makes every identity and address belong to the account of `memberId`. */
  function mockAccountOwner(memberId: string) {
    const pendingSignIn = createPendingSignIn(device, memberId);
    services.accountApi.linkCredential.mockResolvedValue('alreadyInUse');
    services.accountApi.findAccount.mockResolvedValue(pendingSignIn);
    services.accountApi.verifyEmailCode.mockResolvedValue(pendingSignIn);
  }

  return {
    server,
    device,
    services,
    client,
    addTask,
    readServerTitles,
    readMember,
    mockAccountOwner,
  };
}
