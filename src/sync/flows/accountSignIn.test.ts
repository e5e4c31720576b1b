import {
  DEVICE_MEMBER_ID,
  expectPrompt,
  SAVED_MEMBER_ID,
  startAccountDevice,
} from '../../../tests/support/devices/accountDevice';
import { getOpenTitles } from '../../../tests/support/devices/openTitles';
import { ServerError } from '../../domain/serverError';
import { continueWithProvider, requestEmailCode, submitEmailCode } from './accountSignIn';

const CODE = { email: 'maya@example.com', code: '123456' };
const UNREACHABLE_ERROR = new ServerError({ code: 'unreachable' }, 'No response');

beforeEach(() => jest.useFakeTimers());

describe.each(['google', 'email'] as const)('with %s', (method) => {
  function runFlow(context: Parameters<typeof submitEmailCode>[0], intent: 'save' | 'signIn') {
    return method === 'email'
      ? submitEmailCode(context, { ...CODE, intent })
      : continueWithProvider(context, method, intent);
  }

  test('saves the account under the same member id', async () => {
    const context = await startAccountDevice();

    await runFlow(context, 'save');

    expect(context.client.listStore.getState().session).toMatchObject({
      member: { id: DEVICE_MEMBER_ID },
      account: { method },
    });
  });

  test('counts as saved when only the refresh of accountId fails', async () => {
    const context = await startAccountDevice();
    jest
      .spyOn(context.services.membershipApi, 'ensureMembership')
      .mockRejectedValue(UNREACHABLE_ERROR);

    expect(await runFlow(context, 'save')).toEqual({ kind: 'saved' });
  });

  test('asks before a save switches to the identity’s other account', async () => {
    const context = await startAccountDevice();
    context.mockAccountOwner(SAVED_MEMBER_ID);

    expectPrompt(await runFlow(context, 'save'), 'alreadyInUse');

    expect(context.device.user.getValue()?.id).toBe(DEVICE_MEMBER_ID);
  });

  test('switches to the other account once that is confirmed', async () => {
    const context = await startAccountDevice();
    context.mockAccountOwner(SAVED_MEMBER_ID);

    await expectPrompt(await runFlow(context, 'save'), 'alreadyInUse').resumeFlow();

    expect((await context.readMember()).id).toBe(SAVED_MEMBER_ID);
  });

  test('asks before a sign-in creates an account', async () => {
    const context = await startAccountDevice();

    expectPrompt(await runFlow(context, 'signIn'), 'noAccount');

    expect(context.device.user.getValue()?.account).toBeNull();
  });

  test('creates the account once that is confirmed', async () => {
    const context = await startAccountDevice();

    await expectPrompt(await runFlow(context, 'signIn'), 'noAccount').resumeFlow();

    expect(context.device.user.getValue()).toMatchObject({
      id: DEVICE_MEMBER_ID,
      account: { method },
    });
  });

  test('asks what to do with the tasks on the device', async () => {
    const context = await startAccountDevice();
    await context.addTask('Buy milk');
    context.mockAccountOwner(SAVED_MEMBER_ID);

    expect(await runFlow(context, 'signIn')).toMatchObject({ kind: 'listInUse', openTaskCount: 1 });
  });

  test('syncs the waiting queue after a sign-in to the cached member', async () => {
    const context = await startAccountDevice();
    await context.addTask('Buy milk');
    context.device.user.setValue(null);
    await context.addTask('Call the landlord');
    context.mockAccountOwner(DEVICE_MEMBER_ID);

    await runFlow(context, 'signIn');

    expect(await context.readServerTitles(DEVICE_MEMBER_ID)).toEqual([
      'Buy milk',
      'Call the landlord',
    ]);
  });

  test('keeps the tasks when lost credentials lead to a new account', async () => {
    const context = await startAccountDevice();
    await context.addTask('Buy milk');
    context.device.user.setValue(null);

    await expectPrompt(await runFlow(context, 'signIn'), 'noAccount').resumeFlow();

    const { id } = await context.readMember();
    expect(id).not.toBe(DEVICE_MEMBER_ID);
    expect(await context.readServerTitles(id)).toEqual(['Buy milk']);
  });
});

test.each([
  ['apple', 2],
  ['google', 1],
] as const)('opens the page of %s %i times across a prompt', async (provider, expectedCount) => {
  const context = await startAccountDevice();
  const result = await continueWithProvider(context, provider, 'signIn');

  await expectPrompt(result, 'noAccount').resumeFlow();

  expect(context.services.identityProvider.requestCredential).toHaveBeenCalledTimes(expectedCount);
});

test('names the partner whom a sign-in leaves behind', async () => {
  const context = await startAccountDevice();
  const { listId } = await context.readMember();
  context.server.writeMember('sam', { listId, displayName: 'Sam' });
  await jest.advanceTimersByTimeAsync(0);
  context.mockAccountOwner(SAVED_MEMBER_ID);

  const result = await continueWithProvider(context, 'google', 'signIn');

  expect(result).toMatchObject({ kind: 'listInUse', partnerName: 'Sam' });
});

test('keeps a task that is added during a slow sign-in from an empty list', async () => {
  const context = await startAccountDevice();
  context.mockAccountOwner(SAVED_MEMBER_ID);
  context.services.accountApi.deleteAccount.mockImplementation(() => context.addTask('Buy milk'));

  await continueWithProvider(context, 'google', 'signIn');

  expect(await context.readServerTitles(SAVED_MEMBER_ID)).toEqual(['Buy milk']);
});

test('rejects as unreachable without a wait on a first launch offline', async () => {
  const context = await startAccountDevice({ isConnected: false });
  const recordError = jest.fn();

  continueWithProvider(context, 'google', 'signIn').catch(recordError);
  await jest.advanceTimersByTimeAsync(0);

  expect(recordError.mock.lastCall).toMatchObject([{ details: { code: 'unreachable' } }]);
});

test('keeps the cached list while a code is requested without credentials', async () => {
  const context = await startAccountDevice();
  await context.addTask('Buy milk');
  context.device.user.setValue(null);

  await requestEmailCode(context, CODE.email);

  expect((await context.readMember()).id).toBe(DEVICE_MEMBER_ID);
  expect(getOpenTitles(context.client)).toEqual(['Buy milk']);
});
