import {
  launchWithStoredTasks,
  readStoredQueue,
} from '../../../tests/support/devices/storedDevice';
import {
  advanceClock,
  launchPair,
  type SyncDevice,
} from '../../../tests/support/devices/syncDevice';
import { createTaskFields } from '../../../tests/support/fixtures/factories';
import { MINUTE_MS } from '../../domain/dates/time';
import { clearSession, clearSessionKeepingTasks } from '../sessionTransitions';
import { QUEUE_KEY } from './queueStorage';

test('shows the same tasks after an offline restart', async () => {
  const { maya } = await launchWithStoredTasks();

  await maya.launchApp();

  expect(maya.getTitles()).toEqual(['Cached', 'Queued']);
});

test('keeps the preferences across a restart', async () => {
  const { maya } = await launchPair();
  maya.client.preferencesStore.setState({ themeIndex: 3 });
  await advanceClock();

  await maya.launchApp();

  expect(maya.client.preferencesStore.getState().themeIndex).toBe(3);
});

test('removes every task from the storage with the session', async () => {
  const { maya } = await launchWithStoredTasks();

  maya.client.listStore.setState(clearSession);
  await advanceClock();

  expect([...maya.storedEntries.keys()]).toEqual([QUEUE_KEY]);
  expect(readStoredQueue(maya).entries).toEqual([]);
});

describe('the write order', () => {
  test.each([0, 1])(
    'keeps the tasks to merge through a crash after %i writes',
    async (writeCount) => {
      const { maya } = await launchWithStoredTasks();
      maya.storageFaults.writeCountBeforeCrash = writeCount;
      maya.client.listStore.setState((state) =>
        clearSessionKeepingTasks(state, maya.services.createId),
      );
      await advanceClock();

      await maya.launchApp();

      expect(maya.getTitles()).toEqual(['Cached', 'Queued']);
    },
  );

  test('stores an operation before it is sent', async () => {
    const { list, maya } = await launchPair();
    maya.storageFaults.writeCountBeforeCrash = 0;

    maya.addTask();
    await advanceClock();

    expect(list.tasks.size).toBe(0);
  });

  test.each([1, 2, 3])(
    'keeps an added task through a crash after %i writes',
    async (writeCount) => {
      const { maya } = await launchPair();
      maya.storageFaults.writeCountBeforeCrash = writeCount;
      maya.addTask();
      await advanceClock();
      expect(maya.isRunning()).toBe(false);
      maya.network.setConnected(false);

      await maya.launchApp();

      expect(maya.getTitles()).toEqual(['Buy milk']);
    },
  );

  test.each([0, 1, 2])(
    'fetches a batch again after a crash at its write %i',
    async (writeCount) => {
      const { maya, sam } = await launchPair();
      maya.network.setConnected(false);
      for (const title of ['First', 'Second']) {
        sam.addTask({ title });
        await advanceClock(5 * MINUTE_MS);
      }
      maya.storageFaults.writeCountBeforeCrash = writeCount;
      maya.network.setConnected(true);
      await advanceClock();
      expect(maya.isRunning()).toBe(false);

      await maya.launchApp();

      expect(maya.getTitles()).toEqual(['First', 'Second']);
    },
  );

  test('stores several tasks that are added together in one write', async () => {
    const { maya } = await launchPair();
    maya.network.setConnected(false);
    maya.storageFaults.writeCountBeforeCrash = 1;
    maya.commands.addTasks(Array(100).fill(createTaskFields()));
    await advanceClock();

    await maya.launchApp();

    expect(maya.getTitles()).toHaveLength(100);
  });
});

describe('a full storage', () => {
  async function addWithFullStorage({ isConnected }: { isConnected: boolean }) {
    const { maya, sam } = await launchPair();
    maya.network.setConnected(isConnected);
    maya.storageFaults.isFull = true;
    maya.addTask({ title: 'Unstored' });
    await advanceClock();
    return { maya, sam };
  }

  test('sets isStorageFull', async () => {
    const { maya } = await addWithFullStorage({ isConnected: false });

    expect(maya.getState().isStorageFull).toBe(true);
  });

  test('is reported once for several failed writes', async () => {
    const { maya } = await addWithFullStorage({ isConnected: true });

    expect(maya.reportedErrors).toHaveLength(1);
  });

  test('does not keep a task from the server', async () => {
    const { sam } = await addWithFullStorage({ isConnected: true });

    expect(sam.getTitles()).toEqual(['Unstored']);
  });

  test.each<[string, (device: SyncDevice) => void]>([
    ['the next change', (device) => device.client.preferencesStore.setState({ mode: 'dark' })],
    ['a return to the app', (device) => device.enterForeground()],
  ])('that has room again takes the failed write with %s', async (_name, triggerWrite) => {
    const { maya } = await addWithFullStorage({ isConnected: false });
    maya.storageFaults.isFull = false;

    triggerWrite(maya);
    await advanceClock();

    expect(maya.getState().isStorageFull).toBe(false);
    expect(maya.storedEntries.get(QUEUE_KEY)).toContain('Unstored');
  });
});
