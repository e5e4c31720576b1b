import {
  launchWithStoredTasks,
  readStoredQueue,
} from '../../../tests/support/devices/storedDevice';
import { launchPair } from '../../../tests/support/devices/syncDevice';
import { DEFAULT_PREFERENCES } from '../../domain/preferences';
import { PREFERENCES_KEY } from './persistence';
import { QUEUE_KEY } from './queueStorage';
import { serializeValue } from './storedValue';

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

  /** Leaves Maya online with the app closed, and an unreadable entry ahead of her queued task. */
  async function storeUnreadableEntry() {
    const { maya } = await launchWithStoredTasks();
    const unreadableEntry = { id: 'future', op: { kind: 'archive' } };
    const { session, entries } = readStoredQueue(maya);
    maya.storedEntries.set(
      QUEUE_KEY,
      serializeValue({ session, entries: [unreadableEntry, ...entries] }),
    );
    maya.killApp();
    maya.network.setConnected(true);
    return { maya, unreadableEntry };
  }

  test('in the queue stays stored while the other operations sync', async () => {
    const { maya, unreadableEntry } = await storeUnreadableEntry();

    await maya.launchApp();

    expect(maya.getTitles()).toEqual(['Cached', 'Queued']);
    expect(readStoredQueue(maya).entries).toEqual([unreadableEntry]);
  });

  test('in the queue is reported', async () => {
    const { maya } = await storeUnreadableEntry();

    await maya.launchApp();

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
