import { createTaskFields } from '../../../tests/support/factories';
import { advanceClock, launchPair, type SyncDevice } from '../../../tests/support/syncDevice';
import { DEFAULT_PREFERENCES } from '../../domain/preferences';
import { MINUTE_MS } from '../../domain/time';
import { clearSession, clearSessionKeepingTasks } from '../sessionTransitions';
import { getRecordKey } from './cacheStorage';
import { PREFERENCES_KEY } from './persistence';
import { QUEUE_KEY } from './queueStorage';
import { serializeValue } from './storedValue';

function readStoredQueue(device: SyncDevice) {
  return JSON.parse(device.storedEntries.get(QUEUE_KEY)!).data;
}

/** Leaves Maya offline with the synced task "Cached" and the unsynced task "Queued". */
async function launchWithStoredTasks() {
  const { maya } = await launchPair();
  const cachedTaskId = maya.addTask({ title: 'Cached' });
  await advanceClock();
  maya.network.setConnected(false);
  maya.addTask({ title: 'Queued' });
  await advanceClock();
  return { maya, cachedTaskKey: getRecordKey('tasks', maya.getTask(cachedTaskId)) };
}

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

describe('an unreadable value', () => {
  test('in the cache leaves the other tasks', async () => {
    const { maya, cachedTaskKey } = await launchWithStoredTasks();
    maya.storedEntries.set(`${cachedTaskKey}-other`, serializeValue({ title: 7 }));

    await maya.launchApp();

    expect(maya.getTitles()).toEqual(['Cached', 'Queued']);
  });

  test('is reported by its key, without its text', async () => {
    const { maya, cachedTaskKey } = await launchWithStoredTasks();
    maya.storedEntries.set(cachedTaskKey, '{"title":"Private');

    await maya.launchApp();

    expect(maya.reportedErrors).toEqual([
      new Error(`Stored value ${cachedTaskKey} failed to parse`),
    ]);
  });

  test('in the queue stays stored while the other operations sync', async () => {
    const { maya } = await launchWithStoredTasks();
    const unreadableEntry = { id: 'future', op: { kind: 'archive' } };
    const { session, entries } = readStoredQueue(maya);
    maya.storedEntries.set(
      QUEUE_KEY,
      serializeValue({ session, entries: [unreadableEntry, ...entries] }),
    );
    maya.killApp();
    maya.network.setConnected(true);

    await maya.launchApp();

    expect(maya.getTitles()).toEqual(['Cached', 'Queued']);
    expect(readStoredQueue(maya).entries).toEqual([unreadableEntry]);
    expect(maya.reportedErrors).toHaveLength(1);
  });

  test.each(['{"formatVersion":1,"da', '{"formatVersion":2,"data":{"entries":[]}}'])(
    'in place of the whole queue stays stored: %s',
    async (text) => {
      const { maya } = await launchPair();
      maya.storedEntries.set(QUEUE_KEY, text);

      await maya.launchApp();

      expect(readStoredQueue(maya).entries).toEqual([text]);
    },
  );

  test('in the session leaves the queue', async () => {
    const { maya } = await launchWithStoredTasks();
    maya.storedEntries.set(QUEUE_KEY, serializeValue({ ...readStoredQueue(maya), session: 7 }));

    await maya.launchApp();

    expect(maya.getTitles()).toEqual(['Queued']);
  });

  test('in one preference leaves the others', async () => {
    const { maya } = await launchPair();
    maya.storedEntries.set(PREFERENCES_KEY, serializeValue({ themeIndex: 99, mode: 'dark' }));

    await maya.launchApp();

    expect(maya.client.preferencesStore.getState()).toEqual({
      ...DEFAULT_PREFERENCES,
      mode: 'dark',
    });
  });

  test('in place of all preferences is reported', async () => {
    const { maya } = await launchPair();
    maya.storedEntries.set(PREFERENCES_KEY, '{');

    await maya.launchApp();

    expect(maya.reportedErrors).toHaveLength(1);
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

  test('is shown', async () => {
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
