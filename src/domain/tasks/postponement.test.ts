import { createTask, TODAY } from '../../../tests/support/fixtures/factories';
import { createCalendarRule } from '../../../tests/support/fixtures/repeatRules';
import { getPostponeOptions } from './postponement';

const repeat = createCalendarRule(1, 'month');

test.each([TODAY, '2027-01-01'])('counts from today for a task that is due on %s', (nextDueAt) => {
  expect(getPostponeOptions(createTask({ repeat, nextDueAt }), TODAY)).toEqual([
    { name: 'tomorrow', date: '2027-01-14' },
    { name: 'inThreeDays', date: '2027-01-16' },
    { name: 'nextWeek', date: '2027-01-20' },
  ]);
});

test.each([
  [{ nextDueAt: '2027-01-14' }, ['inThreeDays', 'nextWeek']],
  [{ postponedUntil: '2027-01-16' }, ['nextWeek']],
  [{ nextDueAt: '2027-01-20' }, []],
])('offers only the dates after %j', (dates, expectedNames) => {
  const options = getPostponeOptions(createTask({ repeat, ...dates }), TODAY);

  expect(options.map((option) => option.name)).toEqual(expectedNames);
});

test('offers nothing for a one-off task', () => {
  expect(getPostponeOptions(createTask(), TODAY)).toEqual([]);
});
