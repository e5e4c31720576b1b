import type { Task } from './task';

export type ConcurrentChange =
  'deleted' | 'completed' | 'occurrenceCompleted' | 'occurrenceSkipped' | 'rescheduled';

/** Returns why `task` is no longer the open task or occurrence of `baselineTask`, or else null. */
export function getConcurrentChange(baselineTask: Task, task: Task): ConcurrentChange | null {
  if (task.status === 'deleted') return 'deleted';
  if (task.status === 'done') return 'completed';
  if (task.nextDueAt === null) return null;

  // A one-off task that gains a rule becomes the first occurrence of that rule.
  const occurrenceDate =
    baselineTask.nextDueAt ??
    task.completedOccurrenceDate ??
    task.skippedOccurrenceDate ??
    task.nextDueAt;
  // The dates alone do not show a completion: an after-done task can return on the same date.
  const isOccurrenceCompleted =
    task.completionId !== baselineTask.completionId &&
    task.completedOccurrenceDate !== null &&
    task.completedOccurrenceDate >= occurrenceDate;
  if (isOccurrenceCompleted) return 'occurrenceCompleted';
  if (task.nextDueAt === occurrenceDate) return null;
  return task.skippedOccurrenceDate === occurrenceDate ? 'occurrenceSkipped' : 'rescheduled';
}
