import fc from 'fast-check';

import { MAX_REPEAT_INTERVAL } from '../../src/domain/limits';
import {
  repeatUnitSchema,
  type RepeatRule,
  type RepeatUnit,
} from '../../src/domain/repeat/repeatRule';

export function createCalendarRule(interval: number, unit: RepeatUnit): RepeatRule {
  return { mode: 'calendar', unit, interval, weekdays: null };
}

export function createWeekdayRule(weekdays: number[], interval = 1): RepeatRule {
  return { mode: 'calendar', unit: 'week', interval, weekdays };
}

export function createMonthDayRule(monthDay: number, interval = 1): RepeatRule {
  return { ...createCalendarRule(interval, 'month'), monthDay };
}

export function createAfterDoneRule(interval: number, unit: RepeatUnit): RepeatRule {
  return { mode: 'afterDone', unit, interval, weekdays: null };
}

export const WEEKLY_RULE = createCalendarRule(1, 'week');

const unitArbitrary = fc.constantFrom(...repeatUnitSchema.options);
// Biased toward the intervals that have their own wording.
const intervalArbitrary = fc.oneof(
  fc.constantFrom(1, 2, 12),
  fc.integer({ min: 1, max: MAX_REPEAT_INTERVAL }),
);
const weekdaysArbitrary = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
const monthDayArbitrary = fc.integer({ min: 1, max: 31 });

export const calendarRuleArbitrary = fc.oneof(
  fc.tuple(intervalArbitrary, unitArbitrary).map((values) => createCalendarRule(...values)),
  fc.tuple(weekdaysArbitrary, intervalArbitrary).map((values) => createWeekdayRule(...values)),
  fc.tuple(monthDayArbitrary, intervalArbitrary).map((values) => createMonthDayRule(...values)),
);

export const repeatRuleArbitrary = fc.oneof(
  calendarRuleArbitrary,
  fc.tuple(intervalArbitrary, unitArbitrary).map((values) => createAfterDoneRule(...values)),
);
