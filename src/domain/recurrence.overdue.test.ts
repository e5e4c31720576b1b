import { createWeekdayRule } from '../../tests/support/fixtures/repeatRules';
import { getOverdueDate } from './recurrence';
import { createInitialTask } from './reducer/editing';
import { getScheduleFields } from './reducer/scheduleFields';
import type { Task } from './tasks/task';

/** Added on Wednesday 13 January, so it is due then, with Sunday 17 January as its anchor date. */
const SUNDAY_TASK = createInitialTask(
  {
    kind: 'add',
    id: 'operation-1',
    taskId: 'task-1',
    at: 0,
    localDate: '2027-01-13',
    fields: {
      title: 'Water plants',
      notes: null,
      assignee: 'either',
      repeat: createWeekdayRule([0]),
      isAlternating: false,
    },
  },
  { listId: 'list-1', memberId: 'member-1', partnerId: null, completionEvent: null },
);

test.each<[string, Partial<Task>, string]>([
  ['the anchor date of a new task', {}, '2027-01-17'],
  ['the due date', { nextDueAt: '2027-01-24' }, '2027-01-24'],
  ['the end of a postponement', { postponedUntil: '2027-01-20' }, '2027-01-20'],
])('getOverdueDate returns %s once it has passed', (_name, fields, expected) => {
  expect(getOverdueDate({ ...SUNDAY_TASK, ...fields }, '2027-01-25')).toBe(expected);
});

test.each<[string, Partial<Task>, string]>([
  ['before the anchor date', {}, '2027-01-15'],
  ['on the due date', { nextDueAt: '2027-01-24' }, '2027-01-24'],
  ['during a postponement', { postponedUntil: '2027-01-20' }, '2027-01-19'],
  ['for a deleted task', { status: 'deleted' }, '2027-01-25'],
  ['for a one-off task', getScheduleFields(null), '2027-01-25'],
])('getOverdueDate returns null %s', (_name, fields, today) => {
  expect(getOverdueDate({ ...SUNDAY_TASK, ...fields }, today)).toBeNull();
});
