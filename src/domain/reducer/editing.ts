import { resolveAssignee } from '../members/assignee';
import { isSameRepeatRule } from '../recurrence';
import type { RepeatRule } from '../repeat/repeatRule';
import type { OperationOf, TaskFields } from '../tasks/operation';
import { getRepeatRule, type Task } from '../tasks/task';
import { createSchedule, getChangedSchedule, getScheduleFields } from './scheduleFields';
import { NO_COMPLETION, type OperationContext, type TaskChange } from './taskChange';

const EDITABLE_FIELDS: (keyof TaskFields)[] = [
  'title',
  'notes',
  'assignee',
  'repeat',
  'isAlternating',
];

/** Returns the task that `operation` adds, at version 0. */
export function createInitialTask(operation: OperationOf<'add'>, context: OperationContext): Task {
  const { title, notes, assignee, repeat, isAlternating } = operation.fields;
  const schedule = repeat && { ...createSchedule(repeat, operation.localDate), ...operation.dates };
  return {
    id: operation.taskId,
    listId: context.listId,
    title,
    notes,
    assignee: resolveAssignee(assignee, context),
    status: 'open',
    completedBy: null,
    completedAt: null,
    ...NO_COMPLETION,
    ...getScheduleFields(schedule),
    isAlternating,
    createdBy: context.memberId,
    createdAt: operation.at,
    updatedAt: operation.at,
    deletedAt: null,
    fieldUpdatedAt: {
      title: 0,
      notes: 0,
      assignee: 0,
      repeat: 0,
      isAlternating: 0,
      postponedUntil: 0,
      deletion: 0,
      uncompletion: 0,
    },
    version: 0,
    lastEventId: operation.id,
    syncedAt: 0,
  };
}

function getRepeatFields(
  task: Task,
  repeat: RepeatRule | null,
  operation: OperationOf<'edit'>,
): Partial<Task> {
  if (isSameRepeatRule(getRepeatRule(task), repeat)) return {};
  // A one-off task with a completion is done, so the last occurrence's completion is detached.
  if (repeat === null) return { ...getScheduleFields(null), ...NO_COMPLETION };
  return getScheduleFields(getChangedSchedule(task, repeat, operation));
}

function getEditedFields(
  task: Task,
  field: keyof TaskFields,
  operation: OperationOf<'edit'>,
  context: OperationContext,
): Partial<Task> {
  const { changes } = operation;
  if (field === 'repeat') return getRepeatFields(task, changes.repeat ?? null, operation);
  if (field === 'assignee' && changes.assignee) {
    return { assignee: resolveAssignee(changes.assignee, context) };
  }
  return { [field]: changes[field] };
}

export function getChangedFieldNames({ changes }: OperationOf<'edit'>): (keyof TaskFields)[] {
  return EDITABLE_FIELDS.filter((field) => changes[field] !== undefined);
}

/** Applies each changed field that no later action has written. */
export function getEditChange(
  task: Task,
  operation: OperationOf<'edit'>,
  context: OperationContext,
): TaskChange | null {
  const timestampedFields = getChangedFieldNames(operation).filter(
    (field) => operation.at > task.fieldUpdatedAt[field],
  );
  if (timestampedFields.length === 0) return null;

  const fields: Partial<Task> = {};
  for (const field of timestampedFields) {
    Object.assign(fields, getEditedFields(task, field, operation, context));
  }
  const isReassigned = fields.assignee !== undefined && fields.assignee !== task.assignee;
  return { kind: isReassigned ? 'assigned' : 'edited', fields, timestampedFields };
}

/** Returns the time of the last action that a delete or a restore must be later than. */
export function getStatusUpdatedAt(task: Task): number {
  return Math.max(task.fieldUpdatedAt.deletion, task.completedAt ?? 0);
}

export function getDeleteChange(task: Task, operation: OperationOf<'delete'>): TaskChange | null {
  if (operation.at <= getStatusUpdatedAt(task)) return null;
  return { kind: 'deleted', fields: { deletedAt: operation.at }, timestampedFields: ['deletion'] };
}

export function getRestoreChange(task: Task, operation: OperationOf<'restore'>): TaskChange | null {
  if (task.deletedAt === null || operation.at <= task.deletedAt) return null;
  return { kind: 'restored', fields: { deletedAt: null }, timestampedFields: ['deletion'] };
}
