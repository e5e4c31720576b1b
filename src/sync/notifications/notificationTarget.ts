import { SECOND_MS, type LocalDate } from '../../domain/dates/time';
import type { TaskPayload } from '../../domain/notifications/notificationPayload';
import { getEffectiveDueDate, isReady } from '../../domain/tasks/task';
import { selectDoneEntries } from '../../store/doneSelectors';
import type { ListState } from '../../store/listState';
import type { Client } from '../client';
import { waitForState } from '../timeout';

export const TARGET_SYNC_TIMEOUT_MS = 5 * SECOND_MS;

/** The current state of the task that a notification is about. */
export type NotificationTarget =
  | { status: 'ready' | 'done' | 'deleted'; title: string }
  | { status: 'upcoming'; title: string; dueDate: LocalDate }
  /** `missing` is absent from the synced list; `unsynced` has not arrived from the server. */
  | { status: 'missing' | 'unsynced' };

/** Returns whether the device has the change that `payload` reports. */
export function isPayloadSynced(state: ListState, payload: TaskPayload): boolean {
  const task = state.confirmedTasks.get(payload.taskId);
  if (task === undefined || task.version < payload.taskVersion) return false;
  // Done is derived from events, which a separate listener delivers.
  if (payload.kind !== 'completed' || task.completionId === null) return true;
  return state.confirmedEvents.has(task.completionId);
}

function getTarget(state: ListState, { kind, taskId }: TaskPayload): NotificationTarget {
  const task = state.tasks.get(taskId);
  if (task === undefined) return { status: 'missing' };
  const { title } = task;
  const hasDoneEntry = selectDoneEntries(state).some((entry) => entry.task.id === taskId);
  if (kind === 'completed' && hasDoneEntry) return { status: 'done', title };
  if (task.status !== 'open') return { status: task.status, title };

  const dueDate = getEffectiveDueDate(task);
  if (dueDate === null || isReady(task, state.today)) return { status: 'ready', title };
  return { status: 'upcoming', title, dueDate };
}

/** Resolves to the target of `payload`, after a brief wait for a change that has not synced. */
export async function resolveNotificationTarget(
  { listStore, sync }: Client,
  payload: TaskPayload,
): Promise<NotificationTarget> {
  if (!isPayloadSynced(listStore.getState(), payload)) {
    const pull = sync.pullChanges(TARGET_SYNC_TIMEOUT_MS);
    const isSynced = await waitForState(
      listStore,
      (state) => isPayloadSynced(state, payload),
      TARGET_SYNC_TIMEOUT_MS,
    );
    if (!isSynced && !(await pull)) return { status: 'unsynced' };
  }
  return getTarget(listStore.getState(), payload);
}
