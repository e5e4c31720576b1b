import {
  createAfterDoneRule,
  createCalendarRule,
  createMonthDayRule,
  createWeekdayRule,
} from '../../tests/support/fixtures/repeatRules';
import { getLocalDate } from './dates/localDate';
import { getAnchorDate, getNextDueDate, getUpcomingDates, isSameRepeatRule } from './recurrence';

describe('getNextDueDate', () => {
  test.each([
    // The anchor date of a new task.
    [createWeekdayRule([0]), '2027-01-17', '2027-01-13', '2027-01-13', '2027-01-17'],
    // The anchor date of a new two-week series.
    [createWeekdayRule([1], 2), '2027-01-18', '2027-01-13', '2027-01-13', '2027-01-18'],
    // A date of the same week parity.
    [createWeekdayRule([1], 2), '2027-01-18', '2027-01-18', '2027-01-26', '2027-02-01'],
    // A date past the missed occurrences.
    [createWeekdayRule([1]), '2027-01-04', '2027-01-04', '2027-01-20', '2027-01-25'],
    // A date past a matching completion date.
    [createWeekdayRule([1]), '2027-01-04', '2027-01-04', '2027-01-11', '2027-01-18'],
    // A date past the due date when early.
    [createWeekdayRule([0]), '2027-01-03', '2027-01-10', '2027-01-06', '2027-01-17'],
    // The nearest of several weekdays.
    [createWeekdayRule([1, 4]), '2027-01-04', '2027-01-04', '2027-01-04', '2027-01-07'],
    // A date aligned to the anchor date.
    [createCalendarRule(3, 'day'), '2027-01-01', '2027-01-04', '2027-01-08', '2027-01-10'],
    // The last day of a shorter month.
    [createCalendarRule(1, 'month'), '2027-01-30', '2027-01-30', '2027-01-30', '2027-02-28'],
    // The anchor day after a shorter month.
    [createCalendarRule(1, 'month'), '2027-01-30', '2027-02-28', '2027-02-28', '2027-03-30'],
    // The next day across the Berlin DST end.
    [createCalendarRule(1, 'day'), '2027-10-01', '2027-10-31', '2027-10-31', '2027-11-01'],
    // The next day across the Sydney DST start.
    [createCalendarRule(1, 'day'), '2027-10-01', '2027-10-02', '2027-10-02', '2027-10-03'],
    // `monthDay` after an anchor date that was clamped.
    [createMonthDayRule(31), '2027-02-28', '2027-02-28', '2027-02-28', '2027-03-31'],
    // 29 February in the next leap year.
    [createCalendarRule(12, 'month'), '2028-02-29', '2031-02-28', '2031-02-28', '2032-02-29'],
    // Sunday ends its week.
    [createWeekdayRule([0, 1], 2), '2027-01-17', '2027-01-17', '2027-01-17', '2027-01-25'],
    // Ten years overdue.
    [createWeekdayRule([1]), '2017-01-02', '2017-01-02', '2027-01-13', '2027-01-18'],
  ])(
    'advances %j, anchored %s, due %s, completed %s, to %s',
    (repeat, anchorDate, dueDate, completedDate, expected) => {
      expect(getNextDueDate({ repeat, anchorDate, dueDate, completedDate })).toBe(expected);
    },
  );

  test.each([
    [createAfterDoneRule(2, 'week'), '2027-02-01', '2027-02-03', '2027-02-17'],
    [createAfterDoneRule(3, 'month'), '2026-11-01', '2026-11-29', '2027-02-28'],
    [createAfterDoneRule(10, 'day'), '2027-01-20', '2027-01-13', '2027-01-23'],
  ])(
    'advances %j, due %s, from its completion on %s',
    (repeat, dueDate, completedDate, expected) => {
      expect(getNextDueDate({ repeat, anchorDate: dueDate, dueDate, completedDate })).toBe(
        expected,
      );
    },
  );

  describe.each([
    ['America/New_York', '2027-01-11T20:30-05:00', '2027-01-11', '2027-01-18'],
    ['America/New_York', '2027-03-08T20:30-05:00', '2027-03-08', '2027-03-15'],
    ['Europe/Berlin', '2027-10-25T00:30+02:00', '2027-10-25', '2027-11-01'],
    ['Australia/Sydney', '2027-09-27T07:00+10:00', '2027-09-27', '2027-10-04'],
  ])('completed in %s on Monday %s', (timeZone, completedAt, dueDate, expected) => {
    test.each([createWeekdayRule([1]), createAfterDoneRule(1, 'week')])(
      'returns the following Monday in $mode mode',
      (repeat) => {
        const completedDate = getLocalDate(Date.parse(completedAt), timeZone);
        const occurrence = { repeat, anchorDate: dueDate, dueDate, completedDate };

        expect(getNextDueDate(occurrence)).toBe(expected);
      },
    );
  });
});

describe('getAnchorDate', () => {
  test.each([
    [createCalendarRule(3, 'day'), '2027-02-10'],
    [createCalendarRule(2, 'week'), '2027-02-10'],
    [createCalendarRule(2, 'month'), '2027-02-10'],
    [createAfterDoneRule(2, 'week'), '2027-02-10'],
    [createWeekdayRule([0, 3]), '2027-02-10'],
    [createWeekdayRule([1], 2), '2027-02-15'],
    [createMonthDayRule(10), '2027-02-10'],
    [createMonthDayRule(31), '2027-02-28'],
    [createMonthDayRule(1, 6), '2027-03-01'],
  ])('anchors %j, set on Wednesday 2027-02-10, at %s', (repeat, expected) => {
    expect(getAnchorDate(repeat, '2027-02-10')).toBe(expected);
  });
});

describe('getUpcomingDates', () => {
  const today = '2027-01-13';
  const schedule = { repeat: createWeekdayRule([0, 3]), anchorDate: '2027-01-03', dueDate: today };

  test.each([
    ['due today', today, ['2027-01-13', '2027-01-17', '2027-01-20']],
    ['overdue', '2027-01-03', ['2027-01-13', '2027-01-17', '2027-01-20']],
    ['due later', '2027-01-17', ['2027-01-17', '2027-01-20', '2027-01-24']],
  ])('lists the dates of a task that is %s', (_state, dueDate, expected) => {
    expect(getUpcomingDates({ ...schedule, dueDate }, today, 3)).toEqual(expected);
  });

  test('assumes that an after-done task is completed on its due date', () => {
    const repeat = createAfterDoneRule(10, 'day');

    expect(getUpcomingDates({ ...schedule, repeat }, today, 2)).toEqual([today, '2027-01-23']);
  });
});

describe('isSameRepeatRule', () => {
  test.each([
    [null, null],
    [createWeekdayRule([1, 4]), createWeekdayRule([1, 4])],
  ])('returns true for two copies of %j', (first, second) => {
    expect(isSameRepeatRule(first, second)).toBe(true);
  });

  test.each([
    ['presence', null, createCalendarRule(1, 'day')],
    ['mode', createAfterDoneRule(1, 'day'), createCalendarRule(1, 'day')],
    ['unit', createCalendarRule(1, 'week'), createCalendarRule(1, 'day')],
    ['interval', createCalendarRule(2, 'day'), createCalendarRule(1, 'day')],
    ['weekdays', createWeekdayRule([1]), createWeekdayRule([1, 4])],
    ['monthDay', createMonthDayRule(1), createCalendarRule(1, 'month')],
  ])('returns false for a difference in %s', (_field, first, second) => {
    expect(isSameRepeatRule(first, second)).toBe(false);
  });
});
