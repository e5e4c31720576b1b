import {
  createOperation,
  createTask,
  NOW_MS,
  TODAY,
} from '../../../tests/support/fixtures/factories';
import { applyOperations } from '../../../tests/support/fixtures/reducer';
import {
  createAfterDoneRule,
  createCalendarRule,
} from '../../../tests/support/fixtures/repeatRules';

const weeklyTask = createTask({
  repeat: createCalendarRule(1, 'week'),
  assignee: 'maya',
  isAlternating: true,
});
const completion = createOperation('complete', { occurrenceDate: TODAY });
const skip = createOperation('skip');
const postponement = createOperation('postpone', { postponedUntil: '2027-01-16' });

describe.each([skip, postponement])('$kind', (operation) => {
  test('gives no credit', () => {
    expect(applyOperations(weeklyTask, operation).task.lastDoneBy).toBeNull();
  });

  test('keeps the turn', () => {
    expect(applyOperations(weeklyTask, operation).task.assignee).toBe('maya');
  });

  test('has no effect on a one-off task', () => {
    expect(applyOperations(createTask(), operation).event).toBeNull();
  });

  test('has no effect on a completed occurrence', () => {
    expect(applyOperations(weeklyTask, completion, operation).event).toBeNull();
  });
});

test('skips to the next date of a calendar series', () => {
  expect(applyOperations(weeklyTask, skip).task.nextDueAt).toBe('2027-01-20');
});

test.each([
  ['2027-01-01', '2027-01-16'],
  ['2027-01-15', '2027-01-18'],
])('skips a 3-day after-done task that is due on %s to %s', (occurrenceDate, expectedDate) => {
  const task = createTask({ repeat: createAfterDoneRule(3, 'day'), nextDueAt: occurrenceDate });

  expect(applyOperations(task, { ...skip, occurrenceDate }).task.nextDueAt).toBe(expectedDate);
});

test('unskips an occurrence with its postponement', () => {
  const unskip = createOperation('unskip', { postponedUntil: '2027-01-16' });

  const { task } = applyOperations(weeklyTask, postponement, skip, unskip);

  expect(task).toMatchObject({ nextDueAt: TODAY, postponedUntil: '2027-01-16' });
});

test('does not unskip an occurrence that was completed meanwhile', () => {
  expect(applyOperations(weeklyTask, skip, completion, createOperation('unskip')).event).toBeNull();
});

test('keeps the calendar series of a postponed task', () => {
  const { task } = applyOperations(weeklyTask, postponement, {
    ...completion,
    localDate: '2027-01-16',
  });

  expect(task).toMatchObject({ nextDueAt: '2027-01-20', postponedUntil: null });
});

test('removes a postponement with null', () => {
  const removal = createOperation('postpone', { postponedUntil: null, at: NOW_MS + 1 });

  expect(applyOperations(weeklyTask, postponement, removal).task.postponedUntil).toBeNull();
});
