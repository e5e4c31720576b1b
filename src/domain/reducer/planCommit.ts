import type { ChangeEvent } from '../tasks/changeEvent';
import type { Operation } from '../tasks/operation';
import type { Task } from '../tasks/task';
import { applyOperation, type OperationResult } from './applyOperation';
import type { OperationContext } from './taskChange';

/** What the transaction of one operation has read. */
export interface CommitInput {
  task: Task | null;
  /** The event with the operation's id, which exists only if an earlier attempt committed. */
  event: ChangeEvent | null;
  context: OperationContext;
}

/**
 * Returns the task and the event that the transaction must write, or null if `operation` is already
 * committed or has no effect.
 */
export function planCommit(
  { task, event, context }: CommitInput,
  operation: Operation,
): OperationResult | null {
  if (event !== null) return null;
  return applyOperation(task, operation, context);
}
