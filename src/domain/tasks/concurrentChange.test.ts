import { buildTask } from '../../../tests/support/fixtures/builtTask';
import { TODAY } from '../../../tests/support/fixtures/factories';
import { getConcurrentChange, type ConcurrentChange } from './concurrentChange';
import type { Task } from './task';

const oneOffTask = buildTask('Mop');
const weeklyTask = buildTask('Mop every Sunday');
const completedWeeklyTask = buildTask('Mop every Sunday', { completionCount: 1 });
const skippedWeeklyTask = { ...weeklyTask, nextDueAt: '2027-01-17', skippedOccurrenceDate: TODAY };

test.each<[string, ConcurrentChange | null, Task, Task]>([
  ['a new title', null, weeklyTask, { ...weeklyTask, title: 'Sweep' }],
  ['a postponement', null, weeklyTask, { ...weeklyTask, postponedUntil: '2027-01-14' }],
  ['an added rule', null, oneOffTask, weeklyTask],
  ['a removed rule', null, weeklyTask, oneOffTask],
  [
    'a superseded completion of the previous occurrence',
    null,
    completedWeeklyTask,
    { ...completedWeeklyTask, completionId: 'earlierCompletion' },
  ],
  ['a delete', 'deleted', weeklyTask, { ...weeklyTask, status: 'deleted' }],
  ['a one-off completion', 'completed', oneOffTask, buildTask('Mop', { completionCount: 1 })],
  ['a completed occurrence', 'occurrenceCompleted', weeklyTask, completedWeeklyTask],
  ['a completion after an added rule', 'occurrenceCompleted', oneOffTask, completedWeeklyTask],
  [
    'an early completion that leaves the same due date',
    'occurrenceCompleted',
    buildTask('Mop a week after done', { completionCount: 1 }),
    buildTask('Mop a week after done', { completionCount: 2 }),
  ],
  ['a skip', 'occurrenceSkipped', weeklyTask, skippedWeeklyTask],
  ['an uncomplete', 'rescheduled', completedWeeklyTask, weeklyTask],
])('classifies %s as %s', (_description, expected, baselineTask, task) => {
  expect(getConcurrentChange(baselineTask, task)).toBe(expected);
});
