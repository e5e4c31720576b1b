import type { Operation, PendingOp } from '../domain/tasks/operation';
import type { CommitResult } from '../services/server';
import { mergeRecords, removeConfirmedTask } from './cacheTransitions';
import type { ListState } from './listState';
import { replayTasks } from './replay';

export function enqueueOperations(state: ListState, operations: Operation[]): ListState {
  const entries = operations.map((op) => ({ id: op.id, op, attempts: 0, createdAt: op.at }));
  const taskIds = operations.map((operation) => operation.taskId);
  return replayTasks({ ...state, queue: [...state.queue, ...entries] }, taskIds);
}

export function removeOperations(
  state: ListState,
  shouldRemove: (entry: PendingOp) => boolean,
): ListState {
  const taskIds = state.queue.filter(shouldRemove).map((entry) => entry.op.taskId);
  const queue = state.queue.filter((entry) => !shouldRemove(entry));
  return replayTasks({ ...state, queue }, taskIds);
}

/** Replaces the queued `operation` with the result of its commit. */
export function acknowledgeOperation(
  state: ListState,
  operation: Operation,
  { task, event }: CommitResult,
): ListState {
  const dequeuedState = removeOperations(state, (entry) => entry.id === operation.id);
  if (task === null) return removeConfirmedTask(dequeuedState, operation.taskId);
  return mergeRecords(dequeuedState, { tasks: [task], events: event ? [event] : [] });
}

export function countFailedAttempt(state: ListState, operationId: string): ListState {
  const queue = state.queue.map((entry) =>
    entry.id === operationId ? { ...entry, attempts: entry.attempts + 1 } : entry,
  );
  return { ...state, queue };
}
