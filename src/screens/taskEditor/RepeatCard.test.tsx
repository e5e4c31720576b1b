import { screen } from '@testing-library/react-native';

import {
  createAfterDoneRule,
  createCalendarRule,
  createMonthDayRule,
  createWeekdayRule,
} from '../../../tests/support/fixtures/repeatRules';
import { pressByRole } from '../../../tests/support/screens/renderApp';
import { renderEditor, typeInto } from '../../../tests/support/screens/taskEditor';
import { getRepeatRule } from '../../domain/tasks/task';

test('lists the weekdays from Monday', async () => {
  await renderEditor('Water plants every Sunday');
  const labels = screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);
  expect(labels.join(' ')).toBe('Monday Tuesday Wednesday Thursday Friday Saturday Sunday');
});

test('saves the chosen weekdays', async () => {
  const { getStoredTask } = await renderEditor('Water plants');
  await pressByRole('radio', 'Calendar');
  await pressByRole('checkbox', 'Sunday');
  await pressByRole('button', 'Save');
  expect(getRepeatRule(getStoredTask())).toEqual(createWeekdayRule([0, 3]));
});

test('replaces the next dates with an error while no weekday is chosen', async () => {
  await renderEditor('Water plants every Sunday');
  await pressByRole('checkbox', 'Sunday');
  expect(screen.getByRole('alert', { name: 'Pick at least one day.' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Next dates/)).toBeNull();
});

test('saves a day of the month', async () => {
  const { getStoredTask } = await renderEditor('Pay the rent every week');
  await pressByRole('button', 'Unit, week');
  await pressByRole('radio', 'Months');
  await pressByRole('button', 'Day of the month, 13th');
  await pressByRole('radio', '31st');
  await pressByRole('button', 'Save');
  expect(getRepeatRule(getStoredTask())).toEqual(createMonthDayRule(31));
});

test('saves a typed interval', async () => {
  const { getStoredTask } = await renderEditor('Descale every day');
  typeInto('Interval', '99');
  await pressByRole('button', 'Save');
  expect(getRepeatRule(getStoredTask())).toEqual(createCalendarRule(99, 'day'));
});

test('saves a stepped after-done interval', async () => {
  const { getStoredTask } = await renderEditor('Change sheets');
  await pressByRole('radio', 'After done');
  await pressByRole('button', 'Increase interval');
  await pressByRole('button', 'Save');
  expect(getRepeatRule(getStoredTask())).toEqual(createAfterDoneRule(2, 'week'));
});

test('removes the rule with None', async () => {
  const { getStoredTask } = await renderEditor('Water plants every Sunday');
  await pressByRole('radio', 'None');
  await pressByRole('button', 'Save');
  expect(getStoredTask()).toMatchObject({ repeatMode: 'none', nextDueAt: null });
});

test('previews the dates of an unsaved rule', async () => {
  await renderEditor('Water plants every Sunday', { completion: {} });
  await pressByRole('checkbox', 'Friday');
  expect(screen.getByText('Fri 15 Jan, then Sun 17 and Fri 22 Jan')).toBeOnTheScreen();
});

test('saves Take turns', async () => {
  const { editTask, taskId } = await renderEditor('Take the bins out every Tuesday');
  await pressByRole('switch', 'Take turns');
  await pressByRole('button', 'Save');
  expect(editTask).toHaveBeenCalledWith(taskId, { isAlternating: true });
});

test.each([
  ['for a one-off task', 'Buy milk', 'Sam'],
  ['on a solo list', 'Water plants every Sunday', null],
])('hides Take turns %s', async (_situation, text, partnerName) => {
  await renderEditor(text, { partnerName });
  expect(screen.queryByRole('switch', { name: 'Take turns' })).toBeNull();
});
