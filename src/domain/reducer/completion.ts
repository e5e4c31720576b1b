import { getLaterDate } from '../dates/localDate';
import type { LocalDate } from '../dates/time';
import { EITHER } from '../members/assignee';
import { getNextDueDate } from '../recurrence';
import type { CompletionSnapshot } from '../tasks/changeEvent';
import type { Operation, OperationOf } from '../tasks/operation';
import { getSchedule, isRecurring, type Task } from '../tasks/task';
import type { OperationContext, TaskChange } from './taskChange';

type Completion = OperationOf<'complete'>;

function getCompletionSnapshot(task: Task): CompletionSnapshot {
  return {
    assignee: task.assignee,
    nextDueAt: task.nextDueAt,
    postponedUntil: task.postponedUntil,
    completionId: task.completionId,
    completedOccurrenceDate: task.completedOccurrenceDate,
    lastDoneBy: task.lastDoneBy,
    lastDoneAt: task.lastDoneAt,
  };
}

/** The partner may have added or removed the repeat rule since `completion` was queued. */
function getOccurrenceDate(task: Task, completion: Completion): LocalDate | null {
  const schedule = getSchedule(task);
  if (schedule === null) return null;
  if (completion.occurrenceDate !== null) return completion.occurrenceDate;
  // The one-off task has become the first occurrence, which is never later than the anchor.
  const knownDate = task.completedOccurrenceDate ?? task.skippedOccurrenceDate ?? schedule.dueDate;
  return knownDate < schedule.anchorDate ? knownDate : schedule.anchorDate;
}

function isLaterOccurrenceSkipped(task: Task, { occurrenceDate }: Completion): boolean {
  if (occurrenceDate === null || task.skippedOccurrenceDate === null) return false;
  return task.skippedOccurrenceDate > occurrenceDate;
}

/** Returns the due date that follows `completion`, or null for a one-off task. */
function getFollowingDueDate(task: Task, completion: Completion): LocalDate | null {
  const schedule = getSchedule(task);
  const dueDate = getOccurrenceDate(task, completion);
  if (schedule === null || dueDate === null) return null;
  const nextDueDate = getNextDueDate({ ...schedule, dueDate, completedDate: completion.localDate });
  if (!isLaterOccurrenceSkipped(task, completion)) return nextDueDate;
  return getLaterDate(nextDueDate, schedule.dueDate);
}

function isOccurrenceCompleted(task: Task, completion: Completion): boolean {
  const { occurrenceDate, previousCompletionId } = completion;
  const schedule = getSchedule(task);
  if (schedule === null) return task.completionId !== null;
  // Dates alone are not enough: an after-done task that is done early can keep its due date.
  if (task.completionId === null || task.completionId === previousCompletionId) return false;
  // Any completion counts if the task was one-off when the member saw it.
  if (occurrenceDate === null) return true;
  // A new rule can put the current or the skipped occurrence before the last completed one.
  if (occurrenceDate === schedule.dueDate || occurrenceDate === task.skippedOccurrenceDate) {
    return occurrenceDate === task.completedOccurrenceDate;
  }
  // A completion from before the repeat rule was added counts as the first occurrence.
  return occurrenceDate <= (task.completedOccurrenceDate ?? schedule.anchorDate);
}

/** Returns whether `completion` is earlier than the recorded completion of the same occurrence. */
function isSuperseding(task: Task, completion: Completion): boolean {
  return (
    isOccurrenceCompleted(task, completion) &&
    getOccurrenceDate(task, completion) === task.completedOccurrenceDate &&
    completion.at < (task.lastDoneAt ?? 0)
  );
}

/** Returns the id of the event that `operation` needs as `context.completionEvent`, if any. */
export function getRequiredEventId(task: Task | null, operation: Operation): string | null {
  if (task === null) return null;
  if (operation.kind === 'uncomplete') return operation.completionId;
  return operation.kind === 'complete' && isSuperseding(task, operation) ? task.completionId : null;
}

function getCompletionChange(
  task: Task,
  completion: Completion,
  { memberId, partnerId }: OperationContext,
): TaskChange {
  const isLaterThanDeletion = !isRecurring(task) && completion.at >= (task.deletedAt ?? 0);
  const fields: Partial<Task> = {
    completionId: completion.id,
    completedOccurrenceDate: getOccurrenceDate(task, completion),
    lastDoneBy: memberId,
    lastDoneAt: completion.at,
    nextDueAt: getFollowingDueDate(task, completion),
    deletedAt: isLaterThanDeletion ? null : task.deletedAt,
  };
  if (!task.isAlternating || partnerId === null) return { kind: 'completed', fields };
  return {
    kind: 'completed',
    fields: { ...fields, assignee: partnerId },
    timestampedFields: ['assignee'],
  };
}

/** Ends the skip and the postponement of `task`, unless they belong to a later occurrence. */
function getReschedulingFields(task: Task, completion: Completion): Partial<Task> {
  const isDueDateKept =
    getOccurrenceDate(task, completion) !== task.nextDueAt &&
    getFollowingDueDate(task, completion) === task.nextDueAt;
  const isSkipKept = isDueDateKept && isLaterOccurrenceSkipped(task, completion);
  return {
    postponedUntil: isDueDateKept ? task.postponedUntil : null,
    skippedOccurrenceDate: isSkipKept ? task.skippedOccurrenceDate : null,
  };
}

export function getCompleteChange(
  task: Task,
  completion: Completion,
  context: OperationContext,
): TaskChange | null {
  // A completion beats a later uncomplete only on an Either task.
  if (completion.at <= task.fieldUpdatedAt.uncompletion && task.assignee !== EITHER) return null;

  const change = getCompletionChange(task, completion, context);
  const snapshot = getCompletionSnapshot(task);
  if (!isOccurrenceCompleted(task, completion)) {
    return {
      ...change,
      fields: { ...change.fields, ...getReschedulingFields(task, completion) },
      eventFields: { previous: snapshot },
    };
  }

  const { completionEvent } = context;
  if (!isSuperseding(task, completion) || completionEvent === null) return null;
  const { id: cancelsEventId, previous } = completionEvent;
  return { ...change, eventFields: { cancelsEventId, previous, superseded: snapshot } };
}

export function getUncompleteChange(
  task: Task,
  operation: OperationOf<'uncomplete'>,
  { completionEvent }: OperationContext,
): TaskChange | null {
  if (task.completionId !== operation.completionId || !completionEvent?.previous) return null;

  const reinstated = operation.isRetraction ? completionEvent.superseded : null;
  const snapshot = reinstated ?? completionEvent.previous;
  return {
    kind: 'uncompleted',
    fields: {
      ...snapshot,
      assignee: task.isAlternating ? snapshot.assignee : task.assignee,
      // The snapshot has no due date if the repeat rule was added after the completion.
      nextDueAt: snapshot.nextDueAt ?? task.repeatAnchorDate,
      skippedOccurrenceDate: null,
    },
    timestampedFields: operation.isRetraction ? [] : ['uncompletion'],
    eventFields: {
      cancelsEventId: completionEvent.id,
      reinstatesEventId: reinstated?.completionId ?? null,
    },
  };
}
