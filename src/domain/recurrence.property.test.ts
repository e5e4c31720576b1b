import fc from 'fast-check';

import { calendarRuleArbitrary } from '../../tests/support/fixtures/repeatRules';
import { addDays, getLaterDate, getWeekday } from './dates/localDate';
import type { LocalDate } from './dates/time';
import { getAnchorDate, getNextDueDate } from './recurrence';
import type { RepeatRule } from './repeat/repeatRule';

const PARAMETERS = { seed: 1, numRuns: 1000 };

const dateArbitrary = fc.nat(4 * 365).map((dayCount) => addDays('2026-01-01', dayCount));
const dayOffsetArbitrary = fc.integer({ min: -30, max: 400 });
const occurrenceArbitrary = fc
  .tuple(calendarRuleArbitrary, dateArbitrary, dayOffsetArbitrary, dayOffsetArbitrary)
  .map(([repeat, startDate, dueDayOffset, completedDayOffset]) => ({
    repeat,
    anchorDate: getAnchorDate(repeat, startDate),
    dueDate: addDays(startDate, dueDayOffset),
    completedDate: addDays(startDate, completedDayOffset),
  }));

function getMonthDay(date: LocalDate) {
  return Number(date.slice(-2));
}

function isMatchingDay(repeat: RepeatRule, anchorDate: LocalDate, date: LocalDate) {
  if (repeat.unit === 'day') return true;
  if (repeat.unit === 'week') {
    return (repeat.weekdays ?? [getWeekday(anchorDate)]).includes(getWeekday(date));
  }
  const monthDay = repeat.monthDay ?? getMonthDay(anchorDate);
  const isMonthEnd = getMonthDay(addDays(date, 1)) === 1;
  return getMonthDay(date) === monthDay || (isMonthEnd && getMonthDay(date) < monthDay);
}

/** The oracle: iterates over every day from `anchorDate`, counting the periods that begin. */
function findDateByIteration(repeat: RepeatRule, anchorDate: LocalDate, afterDate: LocalDate) {
  const elapsedCounts = { day: 0, week: 0, month: 0 };
  let date = anchorDate;
  while (
    date <= afterDate ||
    elapsedCounts[repeat.unit] % repeat.interval !== 0 ||
    !isMatchingDay(repeat, anchorDate, date)
  ) {
    date = addDays(date, 1);
    elapsedCounts.day += 1;
    if (getWeekday(date) === 1) elapsedCounts.week += 1;
    if (getMonthDay(date) === 1) elapsedCounts.month += 1;
  }
  return date;
}

test('the anchor date is the first matching day from the start date', () => {
  const property = fc.property(calendarRuleArbitrary, dateArbitrary, (repeat, startDate) => {
    let expected = startDate;
    while (!isMatchingDay(repeat, startDate, expected)) expected = addDays(expected, 1);

    expect(getAnchorDate(repeat, startDate)).toBe(expected);
  });

  fc.assert(property, PARAMETERS);
});

test.each(['dueDate', 'completedDate'] as const)('the next calendar date is after %s', (field) => {
  const property = fc.property(occurrenceArbitrary, (occurrence) => {
    expect(Date.parse(getNextDueDate(occurrence))).toBeGreaterThan(Date.parse(occurrence[field]));
  });

  fc.assert(property, PARAMETERS);
});

test('the next calendar date is the first later date on the rule', () => {
  const property = fc.property(occurrenceArbitrary, (occurrence) => {
    const { repeat, anchorDate, dueDate, completedDate } = occurrence;
    const expected = findDateByIteration(repeat, anchorDate, getLaterDate(dueDate, completedDate));

    expect(getNextDueDate(occurrence)).toBe(expected);
  });

  fc.assert(property, PARAMETERS);
});
