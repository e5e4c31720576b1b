import type { Operation } from '../tasks/operation';
import type { Task } from '../tasks/task';
import { getChangedFieldNames, getStatusUpdatedAt } from './editing';

/** Returns the time of the latest value of `task` that `operation` replaces. */
function getReplacedTime(task: Task, operation: Operation): number {
  const { fieldUpdatedAt } = task;
  switch (operation.kind) {
    case 'edit':
      return Math.max(0, ...getChangedFieldNames(operation).map((field) => fieldUpdatedAt[field]));
    case 'complete':
      return fieldUpdatedAt.uncompletion;
    case 'uncomplete':
      return task.lastDoneAt ?? 0;
    case 'delete':
    case 'restore':
      return getStatusUpdatedAt(task);
    case 'postpone':
      return fieldUpdatedAt.postponedUntil;
    case 'add':
    case 'skip':
    case 'unskip':
      return 0;
  }
}

/**
 * Returns `operation.at`, moved past the value that it replaces on screen. The action then wins
 * even if the partner's clock, which stamped that value, is ahead of this device's.
 */
export function getOperationTime(task: Task, operation: Operation): number {
  return Math.max(operation.at, getReplacedTime(task, operation) + 1);
}
