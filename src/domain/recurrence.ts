import {
  addDays,
  createUtcMoment,
  DAYS_PER_WEEK,
  getDayDifference,
  getLaterDate,
  getMondayBasedIndex,
  getUtcDate,
  getWeekday,
  MONTHS_PER_YEAR,
} from './dates/localDate';
import type { LocalDate } from './dates/time';
import type { RepeatRule } from './repeat/repeatRule';
import { getEffectiveDueDate, type Schedule, type Task } from './tasks/task';

type Series = Pick<Schedule, 'repeat' | 'anchorDate'>;

interface CompletedOccurrence extends Schedule {
  completedDate: LocalDate;
}

function roundUpToMultiple(value: number, step: number): number {
  return Math.ceil(value / step) * step;
}

function findDailyDate({ repeat, anchorDate }: Series, minDate: LocalDate): LocalDate {
  const elapsedDayCount = getDayDifference(minDate, anchorDate);
  return addDays(anchorDate, roundUpToMultiple(elapsedDayCount, repeat.interval));
}

/** Each weekday repeats from its date in the anchor's Monday-based week; the earliest one wins. */
function findWeeklyDate({ repeat, anchorDate }: Series, minDate: LocalDate): LocalDate {
  const anchorWeekday = getWeekday(anchorDate);
  const elapsedDayCount = getDayDifference(minDate, anchorDate);
  const periodDayCount = repeat.interval * DAYS_PER_WEEK;
  const dayOffsets = (repeat.weekdays ?? [anchorWeekday]).map((weekday) => {
    const firstDayOffset = getMondayBasedIndex(weekday) - getMondayBasedIndex(anchorWeekday);
    return firstDayOffset + roundUpToMultiple(elapsedDayCount - firstDayOffset, periodDayCount);
  });
  return addDays(anchorDate, Math.min(...dayOffsets));
}

function findMonthlyDate({ repeat, anchorDate }: Series, minDate: LocalDate): LocalDate {
  const anchor = createUtcMoment(anchorDate);
  const minimum = createUtcMoment(minDate);
  const monthDay = repeat.monthDay ?? anchor.date();
  const elapsedMonthCount =
    (minimum.year() - anchor.year()) * MONTHS_PER_YEAR + minimum.month() - anchor.month();
  const minMonthCount = minimum.date() > monthDay ? elapsedMonthCount + 1 : elapsedMonthCount;

  const result = anchor.month(anchor.month() + roundUpToMultiple(minMonthCount, repeat.interval));
  return getUtcDate(result.date(Math.min(monthDay, result.daysInMonth())).valueOf());
}

/** Returns the first date of the calendar `series` on or after `startDate`, in constant time. */
function findSeriesDate(series: Series, startDate: LocalDate): LocalDate {
  const minDate = getLaterDate(startDate, series.anchorDate);
  switch (series.repeat.unit) {
    case 'day':
      return findDailyDate(series, minDate);
    case 'week':
      return findWeeklyDate(series, minDate);
    case 'month':
      return findMonthlyDate(series, minDate);
  }
}

/** Returns the first date of a series whose rule is set on `startDate`. */
export function getAnchorDate(repeat: RepeatRule, startDate: LocalDate): LocalDate {
  if (repeat.mode === 'afterDone') return startDate;
  // The interval counts from the anchor, so it does not delay the anchor itself.
  return findSeriesDate({ repeat: { ...repeat, interval: 1 }, anchorDate: startDate }, startDate);
}

/**
 * For a calendar rule, returns the first date of the series after both `dueDate` and
 * `completedDate`. For an after-done rule, returns `completedDate` plus the interval.
 */
export function getNextDueDate(occurrence: CompletedOccurrence): LocalDate {
  const { repeat, dueDate, completedDate } = occurrence;
  if (repeat.mode === 'afterDone') {
    return getUtcDate(createUtcMoment(completedDate).add(repeat.interval, repeat.unit).valueOf());
  }
  return findSeriesDate(occurrence, addDays(getLaterDate(dueDate, completedDate), 1));
}

/**
 * Returns `count` due dates, starting with the current occurrence (`today` if it is overdue).
 * Each occurrence is assumed to be completed on its date.
 */
export function getUpcomingDates(schedule: Schedule, today: LocalDate, count: number): LocalDate[] {
  const dates: LocalDate[] = [];
  let dueDate = getLaterDate(schedule.dueDate, today);
  while (dates.length < count) {
    dates.push(dueDate);
    dueDate = getNextDueDate({ ...schedule, dueDate, completedDate: dueDate });
  }
  return dates;
}

/** Returns the date since which `task` is overdue, or null if it is not overdue on `today`. */
export function getOverdueDate(task: Task, today: LocalDate): LocalDate | null {
  const dueDate = getEffectiveDueDate(task);
  if (task.status !== 'open' || dueDate === null || task.repeatAnchorDate === null) return null;
  // A new task is due on the day it is added, which can precede the first date of its series.
  const overdueDate = getLaterDate(dueDate, task.repeatAnchorDate);
  return overdueDate < today ? overdueDate : null;
}

export function isSameRepeatRule(first: RepeatRule | null, second: RepeatRule | null): boolean {
  if (first === null || second === null) return first === second;
  return (
    first.mode === second.mode &&
    first.unit === second.unit &&
    first.interval === second.interval &&
    first.monthDay === second.monthDay &&
    first.weekdays?.join() === second.weekdays?.join()
  );
}
