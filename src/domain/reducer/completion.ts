import { EITHER } from '../assignee';
import type { CompletionSnapshot } from '../changeEvent';
import { getLaterDate } from '../localDate';
import type { Operation, OperationOf } from '../operation';
import { getNextDueDate } from '../recurrence';
import { getSchedule, isRecurring, type Task } from '../task';
import type { LocalDate } from '../time';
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
  return isRecurring(task) ? (completion.occurrenceDate ?? task.nextDueAt) : null;
}

/** Returns the due date that follows `completion`, or null for a one-off task. */
function getFollowingDueDate(task: Task, completion: Completion): LocalDate | null {
  const schedule = getSchedule(task);
  if (schedule === null) return null;
  const dueDate = completion.occurrenceDate ?? schedule.dueDate;
  const nextDueDate = getNextDueDate({ ...schedule, dueDate, completedDate: completion.localDate });
  const isLaterOccurrenceSkipped = (task.skippedOccurrenceDate ?? dueDate) > dueDate;
  return isLaterOccurrenceSkipped ? getLaterDate(nextDueDate, schedule.dueDate) : nextDueDate;
}

function isOccurrenceCompleted(task: Task, completion: Completion): boolean {
  const occurrenceDate = getOccurrenceDate(task, completion);
  if (occurrenceDate === null) return task.completionId !== null;
  if (task.completedOccurrenceDate === null) return false;
  if (occurrenceDate !== task.nextDueAt) return occurrenceDate <= task.completedOccurrenceDate;
  // An after-done task that is done early can come due again on the same date.
  return (
    occurrenceDate === task.completedOccurrenceDate &&
    occurrenceDate === getFollowingDueDate(task, completion)
  );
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
      fields: { ...change.fields, postponedUntil: null, skippedOccurrenceDate: null },
      eventFields: { previous: { ...snapshot, nextDueAt: getOccurrenceDate(task, completion) } },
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
