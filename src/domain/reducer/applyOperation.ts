import { getAssigneeRole, resolveAssignee } from '../members/assignee';
import type { ChangeEvent } from '../tasks/changeEvent';
import type { Operation } from '../tasks/operation';
import { isRecurring, type Task } from '../tasks/task';
import { getCompleteChange, getUncompleteChange } from './completion';
import { createInitialTask, getDeleteChange, getEditChange, getRestoreChange } from './editing';
import { getPostponeChange, getSkipChange, getUnskipChange } from './rescheduling';
import type { OperationContext, TaskChange } from './taskChange';

export interface OperationResult {
  task: Task;
  event: ChangeEvent;
}

function getTaskChange(
  task: Task,
  operation: Operation,
  context: OperationContext,
): TaskChange | null {
  switch (operation.kind) {
    case 'add':
      return null;
    case 'edit':
      return getEditChange(task, operation, context);
    case 'complete':
      return getCompleteChange(task, operation, context);
    case 'uncomplete':
      return getUncompleteChange(task, operation, context);
    case 'delete':
      return getDeleteChange(task, operation);
    case 'restore':
      return getRestoreChange(task, operation);
    case 'skip':
      return getSkipChange(task, operation);
    case 'unskip':
      return getUnskipChange(task, operation);
    case 'postpone':
      return getPostponeChange(task, operation);
  }
}

/** Returns the fields that follow from the others and from the list's current members. */
function getDerivedFields(task: Task, context: OperationContext): Partial<Task> {
  const isDone = !isRecurring(task) && task.completionId !== null;
  const completionStatus = isDone ? 'done' : 'open';
  return {
    status: task.deletedAt === null ? completionStatus : 'deleted',
    completedBy: isDone ? task.lastDoneBy : null,
    completedAt: isDone ? task.lastDoneAt : null,
    assignee: resolveAssignee(getAssigneeRole(task.assignee, context), context),
    isAlternating: task.isAlternating && isRecurring(task) && context.partnerId !== null,
  };
}

function applyChange(
  previousTask: Task,
  change: TaskChange,
  operation: Operation,
  context: OperationContext,
): OperationResult {
  const fieldUpdatedAt = { ...previousTask.fieldUpdatedAt };
  for (const field of change.timestampedFields ?? []) {
    fieldUpdatedAt[field] = Math.max(fieldUpdatedAt[field], operation.at);
  }
  const changedTask = { ...previousTask, ...change.fields };
  const task: Task = {
    ...changedTask,
    ...getDerivedFields(changedTask, context),
    fieldUpdatedAt,
    updatedAt: Math.max(previousTask.updatedAt, operation.at),
    version: previousTask.version + 1,
    lastEventId: operation.id,
  };
  const event: ChangeEvent = {
    id: operation.id,
    listId: context.listId,
    taskId: task.id,
    actor: context.memberId,
    kind: change.kind,
    at: operation.at,
    title: task.title,
    assignee: task.assignee,
    cancelsEventId: null,
    reinstatesEventId: null,
    previous: null,
    superseded: null,
    isImported: false,
    syncedAt: 0,
    ...change.eventFields,
  };
  return { task, event };
}

/**
 * Returns the next version of `task` with the event that records it, or null if `operation` has no
 * effect. It computes both the optimistic view and the transaction's write.
 */
export function applyOperation(
  task: Task | null,
  operation: Operation,
  context: OperationContext,
): OperationResult | null {
  if (task !== null) {
    const change = getTaskChange(task, operation, context);
    return change && applyChange(task, change, operation, context);
  }
  if (operation.kind !== 'add') return null;
  const initialTask = createInitialTask(operation, context);
  return applyChange(initialTask, { kind: 'added', fields: {} }, operation, context);
}
