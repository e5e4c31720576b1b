import {
  createAfterDoneRule,
  createCalendarRule,
  createMonthDayRule,
  createWeekdayRule,
} from '../../../tests/support/fixtures/repeatRules';
import {
  createRepeatForm,
  parseInterval,
  repeatFormSchema,
  stepInterval,
  toggleWeekday,
  type RepeatForm,
} from './repeatForm';

const WEDNESDAY = '2027-01-13';

function createForm(values: Partial<RepeatForm>) {
  return { ...createRepeatForm(null, WEDNESDAY), ...values };
}

test.each([
  createCalendarRule(3, 'day'),
  createWeekdayRule([0, 3], 2),
  createMonthDayRule(31, 12),
  createAfterDoneRule(2, 'week'),
  createAfterDoneRule(1, 'month'),
])('round-trips %j', (rule) => {
  expect(repeatFormSchema.parse(createRepeatForm(rule, WEDNESDAY))).toStrictEqual(rule);
});

test('shows the days of the anchor for a rule that names none', () => {
  const form = createRepeatForm(createCalendarRule(1, 'week'), WEDNESDAY);
  expect(form).toMatchObject({ weekdays: [3], monthDay: 13 });
});

test.each<Partial<RepeatForm>>([
  { mode: 'none', intervalText: '' },
  { mode: 'afterDone', weekdays: [] },
  { mode: 'calendar', unit: 'day', weekdays: [] },
])('ignores the hidden invalid control of %j', (values) => {
  expect(repeatFormSchema.safeParse(createForm(values)).success).toBe(true);
});

test.each([
  ['1', 1],
  [' 07 ', 7],
  ['99', 99],
  ['', null],
  ['0', null],
  ['-2', null],
  ['100', null],
  ['1.5', null],
  ['two', null],
])('parses the interval "%s" as %s', (text, expected) => {
  expect(parseInterval(text)).toBe(expected);
});

test.each([
  ['4', 1, 5],
  ['1', -1, 1],
  ['', 1, 1],
  ['two', -1, 1],
  ['500', -1, 99],
])('steps the interval "%s" by %d to %d', (text, step, expected) => {
  expect(stepInterval(text, step)).toBe(expected);
});

test.each([
  [[3, 6], 0, [0, 3, 6]],
  [[3, 6], 3, [6]],
])('toggles in %j the weekday %d', (weekdays, weekday, expected) => {
  expect(toggleWeekday(weekdays, weekday)).toEqual(expected);
});
