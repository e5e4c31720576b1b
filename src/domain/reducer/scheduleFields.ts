import { getLaterDate } from '../dates/localDate';
import type { LocalDate } from '../dates/time';
import { getAnchorDate, getNextDueDate } from '../recurrence';
import type { RepeatRule } from '../repeat/repeatRule';
import { getEffectiveDueDate, type Schedule, type Task } from '../tasks/task';

type ScheduleFields = Pick<
  Task,
  | 'repeatMode'
  | 'repeatUnit'
  | 'repeatInterval'
  | 'repeatWeekdays'
  | 'repeatMonthDay'
  | 'repeatAnchorDate'
  | 'nextDueAt'
  | 'postponedUntil'
  | 'skippedOccurrenceDate'
>;

/** Returns the task fields that store `schedule`. Null makes the task one-off. */
export function getScheduleFields(schedule: Schedule | null): ScheduleFields {
  const repeat = schedule?.repeat;
  return {
    repeatMode: repeat?.mode ?? 'none',
    repeatUnit: repeat?.unit ?? null,
    repeatInterval: repeat?.interval ?? null,
    repeatWeekdays: repeat?.weekdays ?? null,
    repeatMonthDay: repeat?.monthDay ?? null,
    repeatAnchorDate: schedule?.anchorDate ?? null,
    nextDueAt: schedule?.dueDate ?? null,
    postponedUntil: null,
    skippedOccurrenceDate: null,
  };
}

/** Returns the schedule of a task that gets `repeat` on `localDate`. It is due at once. */
export function createSchedule(repeat: RepeatRule, localDate: LocalDate): Schedule {
  return { repeat, anchorDate: getAnchorDate(repeat, localDate), dueDate: localDate };
}

/**
 * Returns the schedule of `task` after its rule changes to `repeat` on `localDate`. A task that is
 * due keeps its occurrence, and any other moves to the next date of the new rule.
 */
export function getChangedSchedule(
  task: Task,
  repeat: RepeatRule,
  { localDate, lastDoneDate }: { localDate: LocalDate; lastDoneDate: LocalDate | null },
): Schedule {
  const schedule = createSchedule(repeat, localDate);
  const effectiveDueDate = getEffectiveDueDate(task) ?? localDate;
  const isDue = task.completedAt === null && effectiveDueDate <= localDate;
  if (isDue) return { ...schedule, dueDate: task.nextDueAt ?? localDate };

  const nextDueDate = getNextDueDate({ ...schedule, completedDate: lastDoneDate ?? localDate });
  return { ...schedule, dueDate: getLaterDate(nextDueDate, localDate) };
}
