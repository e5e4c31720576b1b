import { applyOperation } from '../domain/reducer/applyOperation';
import { getRequiredEventId } from '../domain/reducer/completion';
import { COMPLETION_EVENT_KINDS, type ChangeEvent } from '../domain/tasks/changeEvent';
import type { Operation } from '../domain/tasks/operation';
import type { ListState } from './listState';
import { getListId, getMemberIds } from './session';

/** Returns whether the listener has delivered the result of `operation` ahead of its response. */
function isConfirmed(state: ListState, operation: Operation): boolean {
  const task = state.confirmedTasks.get(operation.taskId);
  if (task === undefined) return false;
  const event = state.confirmedEvents.get(operation.id);
  return (
    task.lastEventId === operation.id || (event !== undefined && task.syncedAt > event.syncedAt)
  );
}

/**
 * Returns `state` with the visible records of `taskIds` recomputed from the confirmed records and
 * the queue. Every other task keeps its identity, so that its row does not render again.
 */
export function replayTasks(state: ListState, taskIds: Iterable<string>): ListState {
  const replayedIds = new Set(taskIds);
  if (replayedIds.size === 0) return state;

  const tasks = new Map(state.tasks);
  for (const taskId of replayedIds) {
    const confirmedTask = state.confirmedTasks.get(taskId);
    if (confirmedTask) tasks.set(taskId, confirmedTask);
    else tasks.delete(taskId);
  }
  const pendingEvents = state.pendingEvents.filter((event) => !replayedIds.has(event.taskId));

  function findEvent(eventId: string | null): ChangeEvent | null {
    if (eventId === null) return null;
    const pendingEvent = pendingEvents.find((event) => event.id === eventId);
    return pendingEvent ?? state.confirmedEvents.get(eventId) ?? null;
  }

  const memberIds = getMemberIds(state.session);
  const listId = getListId(state.session);
  for (const { op: operation } of state.queue) {
    if (!replayedIds.has(operation.taskId) || isConfirmed(state, operation)) continue;
    const task = tasks.get(operation.taskId) ?? null;
    const completionEvent = findEvent(getRequiredEventId(task, operation));
    const result = applyOperation(task, operation, { ...memberIds, listId, completionEvent });
    if (result === null) continue;
    tasks.set(operation.taskId, result.task);
    if (COMPLETION_EVENT_KINDS.includes(result.event.kind)) pendingEvents.push(result.event);
  }
  return { ...state, tasks, pendingEvents };
}

/** Returns `state` with every visible record recomputed. */
export function replayQueue(state: ListState): ListState {
  const queuedTaskIds = state.queue.map((entry) => entry.op.taskId);
  return replayTasks({ ...state, tasks: state.confirmedTasks, pendingEvents: [] }, queuedTaskIds);
}
