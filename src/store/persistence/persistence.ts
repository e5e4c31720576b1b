import { shallow } from 'zustand/vanilla/shallow';

import { DEFAULT_PREFERENCES, preferencesSchema, type Preferences } from '../../domain/preferences';
import type { ListStore } from '../listState';
import type { PreferencesStore } from '../preferencesStore';
import { replayQueue } from '../replay';
import { getListId } from '../session';
import { readCache, writeCache, type StoredCache } from './cacheStorage';
import { readQueue, writeQueue, type StoredQueue } from './queueStorage';
import {
  deserializeValue,
  readText,
  reportUnreadableValue,
  serializeValue,
  type StorageServices,
} from './storedValue';

export const PREFERENCES_KEY = 'eitherway/preferences';

export interface Persistence {
  /** Loads both stores from storage. From then on, every change to them is written back. */
  hydrateStores(): Promise<void>;
  /** Resolves when every change so far is written, or has failed and set `isStorageFull`. */
  waitForWrites(): Promise<void>;
  /** Repeats the writes that have failed. */
  retryWrites(): void;
}

interface Snapshot {
  cache: StoredCache;
  queue: StoredQueue;
  preferences: Preferences;
}

/** The cache goes first, so a commit's result is stored before its operation leaves the queue. */
const WRITE_ORDER: (keyof Snapshot)[] = ['cache', 'queue', 'preferences'];
/** The queue goes first, so the tasks that it carries over are stored before their cache is gone. */
const LIST_CHANGE_WRITE_ORDER: (keyof Snapshot)[] = ['queue', 'cache', 'preferences'];

function writePart(
  services: StorageServices,
  part: keyof Snapshot,
  previous: Snapshot,
  next: Snapshot,
): Promise<void> {
  switch (part) {
    case 'cache':
      return writeCache(services, previous.cache, next.cache);
    case 'queue':
      return writeQueue(services, next.queue);
    case 'preferences':
      return services.storage.multiSet([[PREFERENCES_KEY, serializeValue(next.preferences)]]);
  }
}

async function readPreferences(services: StorageServices): Promise<Preferences> {
  const text = await readText(services, PREFERENCES_KEY);
  const preferences = deserializeValue(text, preferencesSchema);
  if (text !== null && preferences === null) reportUnreadableValue(services, PREFERENCES_KEY);
  return preferences ?? DEFAULT_PREFERENCES;
}

export function createPersistence(
  listStore: ListStore,
  preferencesStore: PreferencesStore,
  services: StorageServices,
): Persistence {
  let storedSnapshot = takeSnapshot();
  let scheduledSnapshot = storedSnapshot;
  let lastWrite = Promise.resolve();

  function takeSnapshot(): Snapshot {
    const state = listStore.getState();
    const { session, queue, unreadableQueueEntries } = state;
    const { confirmedTasks, confirmedEvents, cursors } = state;
    return {
      cache: { listId: getListId(session), confirmedTasks, confirmedEvents, cursors },
      queue: { session, queue, unreadableQueueEntries },
      preferences: preferencesStore.getState(),
    };
  }

  /** Writes each changed part. A part that fails is written again with the next change. */
  async function writeChanges(): Promise<void> {
    const snapshot = scheduledSnapshot;
    let isStorageFull = false;
    const isSameList = snapshot.cache.listId === storedSnapshot.cache.listId;
    for (const part of isSameList ? WRITE_ORDER : LIST_CHANGE_WRITE_ORDER) {
      if (shallow(storedSnapshot[part], snapshot[part])) continue;
      try {
        await writePart(services, part, storedSnapshot, snapshot);
        storedSnapshot = { ...storedSnapshot, [part]: snapshot[part] };
      } catch (error) {
        if (!listStore.getState().isStorageFull) services.crashReporter.reportError(error);
        isStorageFull = true;
      }
    }
    if (isStorageFull !== listStore.getState().isStorageFull) listStore.setState({ isStorageFull });
  }

  function enqueueWrite(): void {
    lastWrite = lastWrite.then(writeChanges);
  }

  function scheduleWrite(): void {
    const snapshot = takeSnapshot();
    if (WRITE_ORDER.every((part) => shallow(scheduledSnapshot[part], snapshot[part]))) return;
    scheduledSnapshot = snapshot;
    enqueueWrite();
  }

  async function hydrateStores(): Promise<void> {
    const [storedQueue, preferences] = await Promise.all([
      readQueue(services),
      readPreferences(services),
    ]);
    const cache = await readCache(services, getListId(storedQueue.session));
    const isLoadingList = storedQueue.session.member !== null && cache.cursors === null;
    listStore.setState((state) =>
      replayQueue({ ...state, ...storedQueue, ...cache, isLoadingList }),
    );
    preferencesStore.setState(preferences);

    storedSnapshot = takeSnapshot();
    scheduledSnapshot = storedSnapshot;
    listStore.subscribe(scheduleWrite);
    preferencesStore.subscribe(scheduleWrite);
  }

  return { hydrateStores, waitForWrites: () => lastWrite, retryWrites: enqueueWrite };
}
