import moment from 'moment';

import { DAYS_PER_WEEK, getMondayBasedIndex, MONTHS_PER_YEAR } from '../dates/localDate';
import { joinWithAnd } from '../text/joinWithAnd';
import type { RepeatRule } from './repeatRule';
import { BUSINESS_WEEKDAYS, WEEKEND_WEEKDAYS } from './repeatVocabulary';

type WeekdayListFormatter = (weekdays: number[]) => string;

/** Returns the interval of `rule` in its display unit, with `noun` inflected for `count`. */
function getDisplayPeriod({ unit, interval }: RepeatRule): { count: number; noun: string } {
  const isWholeYears = unit === 'month' && interval % MONTHS_PER_YEAR === 0;
  const count = isWholeYears ? interval / MONTHS_PER_YEAR : interval;
  const singular = isWholeYears ? 'year' : unit;
  return { count, noun: count === 1 ? singular : `${singular}s` };
}

function getWeekdaySetName(weekdays: number[]): 'weekday' | 'weekend' | null {
  if (weekdays.join() === BUSINESS_WEEKDAYS.join()) return 'weekday';
  return weekdays.join() === WEEKEND_WEEKDAYS.join() ? 'weekend' : null;
}

function buildLabel(rule: RepeatRule, formatWeekdayList: WeekdayListFormatter): string {
  const { mode, interval, weekdays, monthDay } = rule;
  const { count, noun } = getDisplayPeriod(rule);
  if (mode === 'afterDone') return `${count} ${noun} after done`;

  const period = count === 1 ? `Every ${noun}` : `Every ${count} ${noun}`;
  if (monthDay !== undefined) return `${period} on the ${formatOrdinal(monthDay)}`;
  if (weekdays === null) return period;
  if (interval === 1 && weekdays.length === DAYS_PER_WEEK) return 'Every day';

  const setName = getWeekdaySetName(weekdays);
  const weekdayList = formatWeekdayList(
    [...weekdays].sort((first, second) => getMondayBasedIndex(first) - getMondayBasedIndex(second)),
  );
  if (interval === 1) return `Every ${setName ?? weekdayList}`;
  // "Every other weekday" would mean alternate business days.
  if (interval === 2 && setName !== 'weekday') return `Every other ${setName ?? weekdayList}`;
  return `${period} on ${setName ? `${setName}s` : weekdayList}`;
}

/** Returns "1st" or "22nd". */
export function formatOrdinal(monthDay: number): string {
  return moment.localeData().ordinal(monthDay);
}

/** Returns the badge text for `rule`: "Every Wed, Sun". */
export function formatRepeatRule(rule: RepeatRule): string {
  return buildLabel(rule, (weekdays) =>
    weekdays.map((weekday) => moment.weekdaysShort(weekday)).join(', '),
  );
}

/**
 * Returns the unabbreviated text for `rule`: "Every Wednesday and Sunday". `parseRepeatPhrase`
 * reads it as an equivalent rule.
 */
export function describeRepeatRule(rule: RepeatRule): string {
  return buildLabel(rule, (weekdays) =>
    joinWithAnd(weekdays.map((weekday) => moment.weekdays(weekday))),
  );
}
