import { DAY_MS } from '../domain/dates/time';
import { HISTORY_DAY_COUNT } from '../domain/limits';
import { COMPLETION_EVENT_KINDS, type ChangeEvent } from '../domain/tasks/changeEvent';
import type { Task } from '../domain/tasks/task';
import type { ListRecords } from '../services/server';
import type { Cursors, ListState } from './listState';
import { replayQueue, replayTasks } from './replay';

/** Keeps Done complete when this device's clock and the partner's are each up to a day ahead. */
export const CLOCK_SKEW_MARGIN_MS = 2 * DAY_MS;
export const HISTORY_MS = HISTORY_DAY_COUNT * DAY_MS + CLOCK_SKEW_MARGIN_MS;

/** Returns `records` itself if there is nothing to add, so that selectors and storage skip it. */
function addRecords<Value extends { id: string }>(
  records: ReadonlyMap<string, Value>,
  additions: Value[],
): ReadonlyMap<string, Value> {
  if (additions.length === 0) return records;
  const result = new Map(records);
  for (const record of additions) result.set(record.id, record);
  return result;
}

function removeRecords<Value>(
  records: ReadonlyMap<string, Value>,
  shouldRemove: (record: Value) => boolean,
): ReadonlyMap<string, Value> {
  const entries = [...records].filter(([, record]) => !shouldRemove(record));
  return entries.length === records.size ? records : new Map(entries);
}

function getHighestSyncedAt(records: { syncedAt: number }[], minimum: number): number {
  return records.reduce((highest, record) => Math.max(highest, record.syncedAt), minimum);
}

function isNewer(state: ListState, task: Task): boolean {
  return task.version > (state.confirmedTasks.get(task.id)?.version ?? 0);
}

/** Adds server records to the cache. Of two copies of a task, the higher `version` wins. */
export function mergeRecords(state: ListState, records: ListRecords): ListState {
  const tasks = records.tasks.filter((task) => isNewer(state, task));
  const events = records.events.filter(
    (event) =>
      COMPLETION_EVENT_KINDS.includes(event.kind) &&
      event.syncedAt > (state.confirmedEvents.get(event.id)?.syncedAt ?? -1),
  );
  const confirmedTasks = addRecords(state.confirmedTasks, tasks);
  const confirmedEvents = addRecords(state.confirmedEvents, events);
  const taskIds = [...tasks.map((task) => task.id), ...events.map((event) => event.taskId)];
  return replayTasks({ ...state, confirmedTasks, confirmedEvents }, taskIds);
}

/** Merges a batch from the task listener and advances its cursor. */
export function receiveTasks(state: ListState, tasks: Task[], nowMs: number): ListState {
  const queuedIds = new Set(state.queue.map((entry) => entry.id));
  const remoteTasks = tasks.filter(
    (task) => isNewer(state, task) && !queuedIds.has(task.lastEventId),
  );
  // A task can arrive ahead of its event. The optimistic event stands in, so Done does not flicker.
  const committedIds = new Set(tasks.map((task) => task.lastEventId));
  const events = state.pendingEvents.filter((event) => committedIds.has(event.id));
  const { cursors } = state;
  return {
    ...mergeRecords(state, { tasks, events }),
    cursors: cursors && {
      ...cursors,
      tasks: getHighestSyncedAt(tasks, cursors.tasks),
      lastSyncAt: nowMs,
    },
    remotelyChangedTaskIds: remoteTasks.map((task) => task.id),
    taskBatchCount: state.taskBatchCount + 1,
  };
}

/** Merges a batch from the event listener and advances its cursor. */
export function receiveEvents(state: ListState, events: ChangeEvent[]): ListState {
  const { cursors } = state;
  return {
    ...mergeRecords(state, { tasks: [], events }),
    cursors: cursors && { ...cursors, events: getHighestSyncedAt(events, cursors.events) },
  };
}

/**
 * Replaces the cached tasks with a full load. `staleTasks` is the cache when the load began: a task
 * that a commit has confirmed since then stays, even if the load missed it.
 */
export function replaceRecords(
  state: ListState,
  records: ListRecords,
  staleTasks: ListState['confirmedTasks'],
  nowMs: number,
): ListState {
  const confirmedTasks = removeRecords(
    state.confirmedTasks,
    (task) => task === staleTasks.get(task.id),
  );
  const loadedState = mergeRecords(replayQueue({ ...state, confirmedTasks }), records);
  const cursors: Cursors = {
    tasks: getHighestSyncedAt(records.tasks, 0),
    events: getHighestSyncedAt(records.events, 0),
    lastSyncAt: nowMs,
  };
  return { ...loadedState, cursors, isLoadingList: false };
}

export function removeConfirmedTask(state: ListState, taskId: string): ListState {
  const confirmedTasks = removeRecords(state.confirmedTasks, (task) => task.id === taskId);
  return replayTasks({ ...state, confirmedTasks }, [taskId]);
}

/** Removes the events and closed tasks that are older than `HISTORY_MS`. */
export function evictHistory(state: ListState, nowMs: number): ListState {
  const cutoffMs = nowMs - HISTORY_MS;
  const queuedTaskIds = new Set(state.queue.map((entry) => entry.op.taskId));
  const confirmedTasks = removeRecords(
    state.confirmedTasks,
    (task) =>
      task.status !== 'open' &&
      Math.max(task.syncedAt, task.updatedAt) < cutoffMs &&
      !queuedTaskIds.has(task.id),
  );
  // Server time keeps the commit order, so a completion never outlives the event that cancels it.
  const confirmedEvents = removeRecords(
    state.confirmedEvents,
    (event) => (event.syncedAt || event.at) < cutoffMs && !queuedTaskIds.has(event.taskId),
  );
  return replayQueue({ ...state, confirmedTasks, confirmedEvents });
}
