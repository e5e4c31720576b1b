import {
  createOperation,
  createTask,
  NOW_MS,
  TODAY,
} from '../../../tests/support/fixtures/factories';
import { applyOperations } from '../../../tests/support/fixtures/reducer';
import {
  createAfterDoneRule,
  createWeekdayRule,
  WEEKLY_RULE,
} from '../../../tests/support/fixtures/repeatRules';
import type { TaskFields } from '../tasks/operation';

const FRIDAY_RULE = createWeekdayRule([5]);
const { task: upcomingTask } = applyOperations(
  createTask({ repeat: WEEKLY_RULE, isAlternating: true }),
  createOperation('complete', { occurrenceDate: TODAY }),
);

function createEdit(changes: Partial<TaskFields>, at = NOW_MS) {
  return createOperation('edit', { changes, at });
}

describe('an edit', () => {
  test('leaves the other fields alone', () => {
    const { task } = applyOperations(createTask({ notes: 'Oat' }), createEdit({ title: 'Edited' }));

    expect(task).toMatchObject({ title: 'Edited', notes: 'Oat' });
  });

  test('removes the notes with null', () => {
    const { task } = applyOperations(createTask({ notes: 'Oat' }), createEdit({ notes: null }));

    expect(task.notes).toBeNull();
  });

  test('applies only the fields that no later edit has written', () => {
    const { task } = applyOperations(
      createTask(),
      createEdit({ title: 'Later' }, NOW_MS + 1),
      createEdit({ title: 'Earlier', notes: 'Earlier' }),
    );

    expect(task).toMatchObject({ title: 'Later', notes: 'Earlier' });
  });

  test('has no effect when it is applied again', () => {
    const edit = createEdit({ title: 'Edited' });

    expect(applyOperations(createTask(), edit, edit).event).toBeNull();
  });

  test.each([
    [{ assignee: 'partner' }, 'assigned'],
    [{ assignee: 'partner', title: 'Edited' }, 'assigned'],
    [{ assignee: 'either' }, 'edited'],
    [{ title: 'Edited' }, 'edited'],
  ] as const)('of %j on an Either task is recorded as %s', (changes, expectedKind) => {
    expect(applyOperations(createTask(), createEdit(changes)).event?.kind).toBe(expectedKind);
  });

  test.each([{ title: 'Edited' }, { notes: 'Edited' }, { repeat: WEEKLY_RULE }])(
    'of %j keeps the due date of a weekly task',
    (changes) => {
      const edit = { ...createEdit(changes), localDate: '2027-01-15' };

      expect(applyOperations(upcomingTask, edit).task.nextDueAt).toBe('2027-01-20');
    },
  );

  test('cannot make a one-off task alternate', () => {
    const { task } = applyOperations(createTask(), createEdit({ isAlternating: true }));

    expect(task.isAlternating).toBe(false);
  });
});

describe('a new repeat rule', () => {
  test.each([
    { name: 'a one-off task', task: createTask(), expectedDate: TODAY },
    {
      name: 'an overdue task',
      task: createTask({ repeat: WEEKLY_RULE, nextDueAt: '2027-01-06' }),
      expectedDate: '2027-01-06',
    },
    { name: 'an upcoming task', task: upcomingTask, expectedDate: '2027-01-15' },
  ])('makes $name due on $expectedDate', ({ task, expectedDate }) => {
    const result = applyOperations(task, createEdit({ repeat: FRIDAY_RULE }));

    expect(result.task.nextDueAt).toBe(expectedDate);
  });

  test.each([
    ['2027-01-12', '2027-01-15'],
    ['2027-01-01', TODAY],
  ])('of 3 days after a completion on %s is due on %s', (lastDoneDate, expectedDate) => {
    const edit = { ...createEdit({ repeat: createAfterDoneRule(3, 'day') }), lastDoneDate };

    expect(applyOperations(upcomingTask, edit).task.nextDueAt).toBe(expectedDate);
  });
});

test('turns a task whose rule is removed into an open one-off task', () => {
  const { task } = applyOperations(upcomingTask, createEdit({ repeat: null }));

  expect(task).toMatchObject({
    status: 'open',
    repeatMode: 'none',
    nextDueAt: null,
    isAlternating: false,
  });
});

describe('a delete', () => {
  test('marks the task with its time', () => {
    const { task } = applyOperations(createTask(), createOperation('delete'));

    expect(task).toMatchObject({ status: 'deleted', deletedAt: NOW_MS });
  });

  test('has no effect if it precedes a restore', () => {
    const { event } = applyOperations(
      createTask(),
      createOperation('delete'),
      createOperation('restore', { at: NOW_MS + 2 }),
      createOperation('delete', { at: NOW_MS + 1 }),
    );

    expect(event).toBeNull();
  });
});

describe('a restore', () => {
  const deletion = createOperation('delete', { at: NOW_MS + 1 });
  const restoration = createOperation('restore', { at: NOW_MS + 2 });

  test('returns a task to its position in its section', () => {
    const { task } = applyOperations(createTask({ assignee: 'sam' }), deletion, restoration);

    expect(task).toMatchObject({ status: 'open', assignee: 'sam', createdAt: NOW_MS });
  });

  test('returns a completed task to done', () => {
    const { task } = applyOperations(
      createTask(),
      createOperation('complete'),
      deletion,
      restoration,
    );

    expect(task.status).toBe('done');
  });

  test('has no effect if it precedes the delete', () => {
    expect(applyOperations(createTask(), deletion, createOperation('restore')).event).toBeNull();
  });
});
