import { advanceClock, launchPair } from '../../tests/support/devices/syncDevice';
import { createFakeDevice } from '../../tests/support/fakes/fakeDevice';
import { createFakeServer } from '../../tests/support/fakes/fakeServer';
import { SECOND_MS } from '../domain/dates/time';
import { createClient } from './client';

function installClient() {
  const device = createFakeDevice(createFakeServer(), 'maya');
  return { device, client: createClient(device.services) };
}

function createDelayedAction(durationMs: number) {
  return () => new Promise((resolve) => setTimeout(resolve, durationMs));
}

describe('start', () => {
  test('signs in once for overlapping calls', async () => {
    const { device, client } = installClient();
    const signInAnonymously = jest.spyOn(device.services.auth, 'signInAnonymously');

    await Promise.all([client.start(), client.start()]);
    await advanceClock();

    expect(signInAnonymously).toHaveBeenCalledTimes(1);
  });

  test('succeeds after a failed read of the storage', async () => {
    const { device, client } = installClient();
    jest.spyOn(device.services.storage, 'multiGet').mockRejectedValueOnce(new Error('I/O error'));
    await expect(client.start()).rejects.toThrow('I/O error');

    await client.start();
    await advanceClock();

    expect(client.listStore.getState().session.member?.id).toBe('maya');
  });

  test('resumes syncing after stop', async () => {
    const { maya, sam } = await launchPair();
    maya.client.stop();
    maya.addTask();

    await maya.client.start();
    await advanceClock();

    expect(sam.getTitles()).toEqual(['Buy milk']);
  });
});

test('loads the stored data without signing in', async () => {
  const { device, client } = installClient();

  await client.loadStoredData();
  await advanceClock();

  expect(device.user.getValue()).toBeNull();
});

describe('stop', () => {
  test('cancels a start that is still reading the storage', async () => {
    const { device, client } = installClient();
    const startup = client.start();

    client.stop();
    await startup;
    await advanceClock();

    expect(device.user.getValue()).toBeNull();
    expect(jest.getTimerCount()).toBe(0);
  });

  test('leaves no timer during an outage', async () => {
    const { maya, sam } = await launchPair();
    sam.client.stop();
    maya.network.setServerReachable(false);
    maya.addTask();
    maya.client.updateProfile({ hasWidget: true });
    await advanceClock(SECOND_MS);

    maya.client.stop();

    expect(jest.getTimerCount()).toBe(0);
  });

  test('outlasts a runWhileStopped action', async () => {
    const { maya, sam } = await launchPair();
    void maya.client.sync.runWhileStopped(createDelayedAction(SECOND_MS));
    maya.addTask();

    maya.client.stop();
    await advanceClock(SECOND_MS);

    expect(sam.getTitles()).toEqual([]);
  });
});

describe('runWhileStopped', () => {
  test.each([
    [SECOND_MS, []],
    [2 * SECOND_MS, ['Buy milk']],
  ])(
    'with actions of 1 s and 2 s has, after %i ms, synced %j',
    async (durationMs, expectedTitles) => {
      const { maya, sam } = await launchPair();
      void maya.client.sync.runWhileStopped(createDelayedAction(SECOND_MS));
      void maya.client.sync.runWhileStopped(createDelayedAction(2 * SECOND_MS));

      maya.addTask();
      await advanceClock(durationMs);

      expect(sam.getTitles()).toEqual(expectedTitles);
    },
  );

  test('is not interrupted by a start from the widget', async () => {
    const { maya, sam } = await launchPair();
    void maya.client.sync.runWhileStopped(createDelayedAction(SECOND_MS));
    maya.addTask();

    await maya.client.start();
    await advanceClock();

    expect(sam.getTitles()).toEqual([]);
  });

  test('resumes syncing after its action fails', async () => {
    const { maya, sam } = await launchPair();
    const action = maya.client.sync.runWhileStopped(() => Promise.reject(new Error('Refused')));
    await expect(action).rejects.toThrow('Refused');

    maya.addTask();
    await advanceClock();

    expect(sam.getTitles()).toEqual(['Buy milk']);
  });
});

test('resolves pushChanges once the server has the queue', async () => {
  const { list, maya } = await launchPair();
  maya.addTask();

  await expect(maya.client.sync.pushChanges(SECOND_MS)).resolves.toBe(true);

  expect(list.tasks.size).toBe(1);
});

test('resolves pullChanges once the partner’s changes have arrived', async () => {
  const { maya, sam } = await launchPair();
  maya.client.stop();
  sam.addTask();
  await advanceClock();
  await maya.client.start();

  await expect(maya.client.sync.pullChanges(SECOND_MS)).resolves.toBe(true);

  expect(maya.getTitles()).toEqual(['Buy milk']);
});

test.each(['pushChanges', 'pullChanges'] as const)(
  'resolves %s to false offline',
  async (methodName) => {
    const { maya } = await launchPair();
    maya.network.setConnected(false);
    maya.addTask();

    const result = maya.client.sync[methodName](SECOND_MS);
    await advanceClock(SECOND_MS);

    await expect(result).resolves.toBe(false);
  },
);
