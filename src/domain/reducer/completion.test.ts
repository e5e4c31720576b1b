import {
  createOperation,
  createTask,
  NOW_MS,
  TODAY,
} from '../../../tests/support/fixtures/factories';
import { applyOperations, attributeToPartner } from '../../../tests/support/fixtures/reducer';
import { createAfterDoneRule, WEEKLY_RULE } from '../../../tests/support/fixtures/repeatRules';

const weeklyTask = createTask({ repeat: WEEKLY_RULE });
const completion = createOperation('complete');
const occurrenceCompletion = createOperation('complete', { occurrenceDate: TODAY });
const laterCompletion = attributeToPartner({ ...completion, id: 'later', at: NOW_MS + 1 });
const uncompletion = createOperation('uncomplete', { at: NOW_MS + 10 });

describe('a completion', () => {
  test('credits the actor, whoever the assignee is', () => {
    const { task } = applyOperations(createTask({ assignee: 'sam' }), completion);

    expect(task).toMatchObject({ status: 'done', completedBy: 'maya', completedAt: NOW_MS });
  });

  test('leaves a recurring task open on its next date', () => {
    const { task } = applyOperations(weeklyTask, occurrenceCompletion);

    expect(task).toMatchObject({
      status: 'open',
      nextDueAt: '2027-01-20',
      lastDoneBy: 'maya',
      completedBy: null,
    });
  });

  test('has no effect on a done one-off task that the member saw as recurring', () => {
    const nextCompletion = {
      ...occurrenceCompletion,
      id: 'next',
      previousCompletionId: completion.id,
    };

    expect(applyOperations(createTask(), completion, nextCompletion).event).toBeNull();
  });

  test('skips the missed dates of an overdue task', () => {
    const { task } = applyOperations(weeklyTask, {
      ...occurrenceCompletion,
      localDate: '2027-02-04',
    });

    expect(task.nextDueAt).toBe('2027-02-10');
  });

  test.each([0, 1])('has no effect %i ms after another one', (delayMs) => {
    const secondCompletion = { ...laterCompletion, at: NOW_MS + delayMs };

    expect(applyOperations(createTask(), completion, secondCompletion).event).toBeNull();
  });

  test('supersedes a later one', () => {
    const { event } = applyOperations(createTask(), laterCompletion, completion);

    expect(event).toMatchObject({
      cancelsEventId: 'later',
      previous: { lastDoneBy: null },
      superseded: { lastDoneBy: 'sam' },
    });
  });

  test('passes the turn to the member who did not complete the task', () => {
    const alternatingTask = { ...weeklyTask, isAlternating: true };

    expect(applyOperations(alternatingTask, occurrenceCompletion).task.assignee).toBe('sam');
  });

  test('of a one-off task advances it if it has become recurring', () => {
    expect(applyOperations(weeklyTask, completion).task.nextDueAt).toBe('2027-01-20');
  });

  test('of an occurrence closes the task if it has become one-off', () => {
    expect(applyOperations(createTask(), occurrenceCompletion).task.status).toBe('done');
  });

  test('counts for a skipped occurrence before the last one of an earlier rule', () => {
    const rescheduledTask = {
      ...weeklyTask,
      completionId: 'old',
      completedOccurrenceDate: '2027-02-13',
    };

    const { event } = applyOperations(
      rescheduledTask,
      createOperation('skip'),
      occurrenceCompletion,
    );

    expect(event?.kind).toBe('completed');
  });
});

describe('an after-done task that was done early, and is due on the same date again', () => {
  const occurrenceDate = '2027-01-16';
  const earlyCompletion = createOperation('complete', { occurrenceDate });
  const { task } = applyOperations(
    createTask({ repeat: createAfterDoneRule(3, 'day'), nextDueAt: occurrenceDate }),
    earlyCompletion,
  );
  const secondCompletion = {
    ...earlyCompletion,
    id: 'second',
    at: NOW_MS + 1,
    localDate: occurrenceDate,
  };

  test('ignores a completion by a member who had not seen the early one', () => {
    expect(applyOperations(task, secondCompletion).event).toBeNull();
  });

  test('advances with a completion by a member who had seen the early one', () => {
    const previousCompletionId = earlyCompletion.id;

    const result = applyOperations(task, { ...secondCompletion, previousCompletionId });

    expect(result.task.nextDueAt).toBe('2027-01-19');
  });
});

describe('an uncomplete', () => {
  const nextCompletion = attributeToPartner(
    createOperation('complete', { id: 'next', occurrenceDate: '2027-01-20', at: NOW_MS + 1 }),
  );

  test('reopens a one-off task', () => {
    const { task, event } = applyOperations(createTask(), completion, uncompletion);

    expect(task).toMatchObject({ status: 'open', completedBy: null, completedAt: null });
    expect(event?.cancelsEventId).toBe(completion.id);
  });

  test('returns a recurring task to its previous occurrence', () => {
    const { task } = applyOperations(weeklyTask, occurrenceCompletion, nextCompletion, {
      ...uncompletion,
      completionId: 'next',
    });

    expect(task).toMatchObject({ nextDueAt: '2027-01-20', lastDoneBy: 'maya', lastDoneAt: NOW_MS });
  });

  test('has no effect on an occurrence before the latest', () => {
    const { event } = applyOperations(
      weeklyTask,
      occurrenceCompletion,
      nextCompletion,
      uncompletion,
    );

    expect(event).toBeNull();
  });

  test('has no effect once the completion’s event is purged', () => {
    const { task } = applyOperations(createTask(), completion);

    expect(applyOperations(task, uncompletion).event).toBeNull();
  });

  test('keeps an assignment that followed the completion', () => {
    const assignment = createOperation('edit', { changes: { assignee: 'partner' } });

    const { task } = applyOperations(weeklyTask, occurrenceCompletion, assignment, uncompletion);

    expect(task.assignee).toBe('sam');
  });

  test('gives a due date to a task whose rule followed the completion', () => {
    const ruleEdit = createOperation('edit', { changes: { repeat: WEEKLY_RULE } });

    const { task } = applyOperations(createTask(), completion, ruleEdit, uncompletion);

    expect(task.nextDueAt).toBe(TODAY);
  });

  test('reopens a task that both completed', () => {
    const { task } = applyOperations(createTask(), laterCompletion, completion, uncompletion);

    expect(task.status).toBe('open');
  });

  test('reinstates the superseded completion if it is a retraction', () => {
    const retraction = { ...uncompletion, isRetraction: true };

    const { task, event } = applyOperations(createTask(), laterCompletion, completion, retraction);

    expect(task).toMatchObject({ status: 'done', completedBy: 'sam' });
    expect(event?.reinstatesEventId).toBe('later');
  });
});
