import { advanceClock, createSyncDevice } from '../../../tests/support/devices/syncDevice';
import {
  createRefusal,
  INVITER_CODE,
  INVITER_LIST_ID,
  mockMembershipApi,
  NEW_SOLO_LIST_ID,
} from '../../../tests/support/fakes/fakeMembershipApi';
import { createFakeServer } from '../../../tests/support/fakes/fakeServer';
import { LIST_ID, MEMBER_ID } from '../../../tests/support/fixtures/factories';
import { getServerErrorCode } from '../../domain/serverError';
import { fetchInvite, joinList, leaveList, PUSH_TIMEOUT_MS, requestJoin } from './membershipFlows';

const code = INVITER_CODE;

async function launchMaya() {
  const server = createFakeServer();
  server.writeMember(MEMBER_ID, { listId: LIST_ID });
  const maya = createSyncDevice(server, MEMBER_ID);
  const membershipApi = mockMembershipApi(server, maya);
  await maya.launchApp();
  return { server, maya, membershipApi };
}

test('requests no invite until the server has the name', async () => {
  const { maya, membershipApi } = await launchMaya();
  maya.network.injectFault({ requestDelayMs: 1000 });
  maya.client.updateProfile({ displayName: 'Maya' });

  void fetchInvite(maya, {});
  await advanceClock(999);

  expect(membershipApi.createInvite).not.toHaveBeenCalled();
});

test('rejects without a delay in airplane mode', async () => {
  const { maya } = await launchMaya();
  maya.network.setConnected(false);
  maya.addTask();

  expect(await joinList(maya, { code }).catch(getServerErrorCode)).toBe('unreachable');
});

test('rejects without a delay after the credentials are lost', async () => {
  const { maya } = await launchMaya();
  maya.user.setValue(null);

  expect(await joinList(maya, { code }).catch(getServerErrorCode)).toBe('unauthenticated');
});

test('does not join while a task cannot be pushed', async () => {
  const { maya, membershipApi } = await launchMaya();
  maya.network.setServerReachable(false);
  maya.addTask();

  const errorCode = joinList(maya, { code, mergeStrategy: 'merge' }).catch(getServerErrorCode);
  await advanceClock(PUSH_TIMEOUT_MS);

  expect(await errorCode).toBe('unreachable');
  expect(membershipApi.joinList).not.toHaveBeenCalled();
});

test.each([
  ['merge', 1],
  ['discard', 0],
] as const)('applies %s to a task added during the join', async (mergeStrategy, expectedCount) => {
  const { server, maya } = await launchMaya();
  maya.network.injectFault({ responseDelayMs: 1000 });
  void joinList(maya, { code, mergeStrategy });
  await advanceClock();

  maya.addTask();
  await advanceClock(1000);

  expect(maya.getState().queue).toEqual([]);
  expect(server.getList(INVITER_LIST_ID).tasks.size).toBe(expectedCount);
});

test('keeps the tasks after a refused discard', async () => {
  const { maya, membershipApi } = await launchMaya();
  membershipApi.joinList.mockRejectedValue(createRefusal({ code: 'listFull' }));
  maya.addTask({ title: 'Buy milk' });

  await expect(joinList(maya, { code, mergeStrategy: 'discard' })).rejects.toThrow();

  expect(maya.getTitles()).toEqual(['Buy milk']);
});

test('reaches the shared list after a lost response', async () => {
  const { maya } = await launchMaya();
  maya.network.injectFault({ isResponseLost: true });

  await expect(joinList(maya, { code })).rejects.toThrow();
  await advanceClock();

  expect(maya.getState().session.partner?.displayName).toBe('Alex');
});

test('asks for a merge strategy when only the server knows of tasks', async () => {
  const { maya, membershipApi } = await launchMaya();
  membershipApi.joinList.mockRejectedValue(createRefusal({ code: 'mergeStrategyRequired' }));

  expect(await requestJoin(maya, code)).toEqual({ code, inviterName: 'Alex', openTaskCount: 0 });
});

test('pushes a queued task to the old list before leaving', async () => {
  const { server, maya } = await launchMaya();
  maya.addTask();

  await leaveList(maya, {});
  await advanceClock();

  expect(server.getList(LIST_ID).tasks.size).toBe(1);
  expect(server.getList(NEW_SOLO_LIST_ID).tasks.size).toBe(0);
});
