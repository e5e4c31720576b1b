import { getLaterDate } from '../dates/localDate';
import { getNextDueDate } from '../recurrence';
import type { OperationOf } from '../tasks/operation';
import { getSchedule, type Task } from '../tasks/task';
import type { TaskChange } from './taskChange';

export function getSkipChange(task: Task, operation: OperationOf<'skip'>): TaskChange | null {
  const schedule = getSchedule(task);
  if (schedule?.dueDate !== operation.occurrenceDate) return null;

  const completedDate = getLaterDate(operation.localDate, schedule.dueDate);
  return {
    kind: 'skipped',
    fields: {
      nextDueAt: getNextDueDate({ ...schedule, completedDate }),
      postponedUntil: null,
      skippedOccurrenceDate: operation.occurrenceDate,
    },
  };
}

export function getUnskipChange(task: Task, operation: OperationOf<'unskip'>): TaskChange | null {
  if (task.skippedOccurrenceDate !== operation.occurrenceDate) return null;
  return {
    kind: 'unskipped',
    fields: {
      nextDueAt: operation.occurrenceDate,
      postponedUntil: operation.postponedUntil,
      skippedOccurrenceDate: null,
    },
  };
}

export function getPostponeChange(
  task: Task,
  operation: OperationOf<'postpone'>,
): TaskChange | null {
  if (task.nextDueAt !== operation.occurrenceDate) return null;
  if (operation.at <= task.fieldUpdatedAt.postponedUntil) return null;
  return {
    kind: 'postponed',
    fields: { postponedUntil: operation.postponedUntil },
    timestampedFields: ['postponedUntil'],
  };
}
