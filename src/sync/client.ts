import { createStore } from 'zustand/vanilla';

import type { MemberProfile } from '../domain/members/member';
import type { Operation } from '../domain/tasks/operation';
import type { Unsubscribe } from '../services/platform';
import type { SyncServices } from '../services/services';
import { createInitialListState, type ListStore } from '../store/listState';
import { createPersistence } from '../store/persistence/persistence';
import { createPreferencesStore, type PreferencesStore } from '../store/preferencesStore';
import { changeProfile } from '../store/sessionTransitions';
import { createTaskCommands, type TaskCommands } from '../store/taskCommands';
import { watchCalendar } from './calendarWatcher';
import { createSyncEngine, type SyncEngine } from './engine/syncEngine';

/** One device's data and sync, without React. The screens and the widget share one instance. */
export interface Client {
  listStore: ListStore;
  preferencesStore: PreferencesStore;
  commands: TaskCommands;
  sync: SyncEngine;
  /** Loads the stored data, once, without starting to sync. */
  loadStoredData(): Promise<void>;
  /** Loads the stored data and starts syncing. It never waits for the network. */
  start(): Promise<void>;
  stop(): void;
  /** Applies `changes` at once, and uploads them when the server is reachable. */
  updateProfile(changes: Partial<MemberProfile>): void;
  /** Resolves when every change so far is in the device's storage. */
  waitForWrites(): Promise<void>;
}

export function createClient(services: SyncServices): Client {
  const listStore: ListStore = createStore(() => createInitialListState(services.clock));
  const preferencesStore = createPreferencesStore();
  const persistence = createPersistence(listStore, preferencesStore, services);
  const unsentOperations = new WeakSet<Operation>();
  const sync = createSyncEngine({
    store: listStore,
    services,
    persistence,
    unsentOperations,
    reportedFailures: new Set(),
  });
  let hydration: Promise<void> | null = null;
  let isStarted = false;
  let unwatchCalendar: Unsubscribe | null = null;

  function loadStoredData(): Promise<void> {
    hydration ??= persistence.hydrateStores().catch((error: unknown) => {
      hydration = null;
      throw error;
    });
    return hydration;
  }

  async function startClient(): Promise<void> {
    isStarted = true;
    await loadStoredData();
    if (!isStarted) return;
    unwatchCalendar ??= watchCalendar(listStore, services);
    sync.start();
  }

  return {
    listStore,
    preferencesStore,
    commands: createTaskCommands(listStore, services, unsentOperations),
    sync,
    loadStoredData,
    start: startClient,
    stop() {
      isStarted = false;
      unwatchCalendar?.();
      unwatchCalendar = null;
      sync.stop();
    },
    updateProfile: (changes) => listStore.setState((state) => changeProfile(state, changes)),
    waitForWrites: () => persistence.waitForWrites(),
  };
}
