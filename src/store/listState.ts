import type { StoreApi } from 'zustand/vanilla';

import { getLocalDate } from '../domain/dates/localDate';
import type { LocalDate } from '../domain/dates/time';
import type { ChangeEvent } from '../domain/tasks/changeEvent';
import type { PendingOp } from '../domain/tasks/operation';
import type { Task } from '../domain/tasks/task';
import type { Clock } from '../services/platform';
import type { AuthUser } from '../services/server';
import { EMPTY_SESSION, type Session } from './session';

export interface Cursors {
  /** The highest `syncedAt` that each listener has delivered. */
  tasks: number;
  events: number;
  /** The device time of the task listener's last batch. */
  lastSyncAt: number;
}

/** The device's copy of the server's records. A full load rebuilds it. */
export interface Cache {
  confirmedTasks: ReadonlyMap<string, Task>;
  confirmedEvents: ReadonlyMap<string, ChangeEvent>;
  /** Null until the first full load of the list. */
  cursors: Cursors | null;
}

/** The confirmed records with the queue replayed over them. */
export interface VisibleRecords {
  tasks: ReadonlyMap<string, Task>;
  pendingEvents: readonly ChangeEvent[];
}

export interface CalendarState {
  today: LocalDate;
  timeZone: string;
}

export interface ListState extends Cache, VisibleRecords, CalendarState {
  /** The signed-in user: undefined until the stored one is restored, and null if there is none. */
  user: AuthUser | null | undefined;
  session: Session;
  queue: readonly PendingOp[];
  /** Stored queue entries that failed to parse. They are written back unchanged. */
  unreadableQueueEntries: readonly unknown[];
  /** The tasks that the latest listener batch changed, other than by this device's operations. */
  remotelyChangedTaskIds: readonly string[];
  /** The number of batches that the task listener has delivered since launch. */
  taskBatchCount: number;
  /** True from a change of list until its first load. */
  isLoadingList: boolean;
  isNetworkConnected: boolean;
  isServerReachable: boolean;
  isStorageFull: boolean;
}

export type ListStore = StoreApi<ListState>;

export const EMPTY_RECORDS: Cache & VisibleRecords = {
  confirmedTasks: new Map(),
  confirmedEvents: new Map(),
  cursors: null,
  tasks: new Map(),
  pendingEvents: [],
};

export function readCalendar(clock: Clock): CalendarState {
  const timeZone = clock.getTimeZone();
  return { today: getLocalDate(clock.getNowMs(), timeZone), timeZone };
}

export function createInitialListState(clock: Clock): ListState {
  return {
    ...EMPTY_RECORDS,
    ...readCalendar(clock),
    user: undefined,
    session: EMPTY_SESSION,
    queue: [],
    unreadableQueueEntries: [],
    remotelyChangedTaskIds: [],
    taskBatchCount: 0,
    isLoadingList: false,
    isNetworkConnected: true,
    isServerReachable: true,
    isStorageFull: false,
  };
}
