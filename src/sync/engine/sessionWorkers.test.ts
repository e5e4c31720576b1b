import {
  advanceClock,
  createSyncDevice,
  launchPair,
} from '../../../tests/support/devices/syncDevice';
import { createFakeServer } from '../../../tests/support/fakes/fakeServer';
import { MINUTE_MS, SECOND_MS } from '../../domain/dates/time';
import { selectHasLostCredentials } from '../../store/syncSelectors';
import { selectTaskSections } from '../../store/taskSelectors';

describe.each(['setConnected', 'setServerReachable'] as const)(
  'a first launch after %s(false)',
  (methodName) => {
    async function addBeforeFirstSync() {
      const server = createFakeServer();
      const maya = createSyncDevice(server, 'maya');
      maya.network[methodName](false);
      await maya.launchApp();
      maya.addTask({ assignee: 'me' });
      maya.client.updateProfile({ displayName: 'Maya' });
      await advanceClock();
      return { server, maya };
    }

    test('keeps an added task across a restart', async () => {
      const { maya } = await addBeforeFirstSync();

      await maya.launchApp();

      expect(selectTaskSections(maya.getState()).me).toMatchObject([{ title: 'Buy milk' }]);
    });

    test('uploads everything under the new member once the server is reachable', async () => {
      const { server, maya } = await addBeforeFirstSync();

      maya.network[methodName](true);
      await advanceClock(2 * SECOND_MS);

      expect([...server.members.values()]).toMatchObject([{ id: 'maya', displayName: 'Maya' }]);
      expect([...server.getList('list-of-maya').tasks.values()]).toMatchObject([
        { assignee: 'maya' },
      ]);
      expect(maya.reportedErrors).toEqual([]);
    });
  },
);

describe('with lost credentials', () => {
  async function launchWithoutUser() {
    const pair = await launchPair();
    pair.maya.addTask({ title: 'Cached' });
    await advanceClock();
    pair.maya.user.setValue(null);
    await pair.maya.launchApp();
    pair.maya.addTask({ title: 'Queued' });
    await advanceClock(MINUTE_MS);
    return pair;
  }

  test('keeps the list usable on the device', async () => {
    const { maya } = await launchWithoutUser();

    expect(maya.getTitles()).toEqual(['Cached', 'Queued']);
  });

  test('creates no new user', async () => {
    const { maya } = await launchWithoutUser();

    expect(maya.user.getValue()).toBeNull();
    expect(selectHasLostCredentials(maya.getState())).toBe(true);
  });

  test.each([
    ['maya', ['Cached', 'Queued']],
    ['other', ['Cached']],
  ])('after a sign-in as %s shows the partner %j', async (id, expectedTitles) => {
    const { maya, sam } = await launchWithoutUser();

    maya.user.setValue({ id, account: null });
    await advanceClock();

    expect(sam.getTitles()).toEqual(expectedTitles);
  });
});

test('treats a deleted member document as lost credentials', async () => {
  const { server, maya } = await launchPair();

  server.members.delete('maya');
  server.emitChange();
  await advanceClock();

  expect(selectHasLostCredentials(maya.getState())).toBe(true);
});

test('uploads a name that was changed during the previous upload', async () => {
  const { maya, sam } = await launchPair();
  maya.network.injectFault({ responseDelayMs: SECOND_MS });
  maya.client.updateProfile({ displayName: 'First' });
  await advanceClock();

  maya.client.updateProfile({ displayName: 'Second' });
  await advanceClock(SECOND_MS);

  expect(sam.getState().session.partner?.displayName).toBe('Second');
});

test('repeats a profile upload that hangs', async () => {
  const { server, maya } = await launchPair();
  maya.network.injectFault({ requestDelayMs: Infinity });

  maya.client.updateProfile({ hasWidget: true });
  await advanceClock(MINUTE_MS);

  expect(server.members.get('maya')?.hasWidget).toBe(true);
});
