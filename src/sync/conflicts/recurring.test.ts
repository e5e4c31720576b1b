import { OUTAGES, RECONNECT_ORDERS, startConflict } from '../../../tests/support/devices/conflict';
import { advanceClock } from '../../../tests/support/devices/syncDevice';
import { createAfterDoneRule, WEEKLY_RULE } from '../../../tests/support/fixtures/repeatRules';
import { DAY_MS } from '../../domain/dates/time';

/** Due on 13, 20 and 27 January. */
const WEEKLY_FIELDS = { repeat: WEEKLY_RULE };
const ALTERNATING = { ...WEEKLY_FIELDS, assignee: 'me', isAlternating: true } as const;

describe.each(RECONNECT_ORDERS)('after $outage, with $firstName back first', (scenario) => {
  test('advances a calendar task once when both complete it', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario, WEEKLY_FIELDS);

    await conflict.runThenReconnect(
      () => maya.completeTask(taskId),
      () => sam.completeTask(taskId),
    );

    conflict.expectResult({
      task: { nextDueAt: '2027-01-20', lastDoneBy: 'maya' },
      doneBy: ['maya'],
    });
  });

  test('counts an after-done task from the earlier completion', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario, {
      repeat: createAfterDoneRule(3, 'day'),
    });

    await conflict.runThenReconnect(
      () => maya.completeTask(taskId),
      () => jest.setSystemTime(Date.now() + DAY_MS),
      () => sam.completeTask(taskId),
    );

    conflict.expectResult({
      task: { nextDueAt: '2027-01-16', lastDoneBy: 'maya' },
      doneBy: ['maya'],
    });
  });

  test('advances once when the partner undoes a completion of the same occurrence', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario, WEEKLY_FIELDS);

    await conflict.runThenReconnect(
      () => maya.commands.undoOperation(maya.completeTask(taskId)),
      () => sam.completeTask(taskId),
    );

    conflict.expectResult({
      task: { nextDueAt: '2027-01-20', lastDoneBy: 'sam' },
      doneBy: ['sam'],
    });
  });

  test('advances once when one of two completions precedes the repeat rule', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario);

    await conflict.runThenReconnect(
      () => maya.completeTask(taskId),
      () => sam.commands.editTask(taskId, { repeat: WEEKLY_FIELDS.repeat }),
      () => sam.completeTask(taskId),
    );

    conflict.expectResult({
      task: { nextDueAt: '2027-01-20', lastDoneBy: 'maya' },
      doneBy: ['maya'],
    });
  });

  test('passes the turn once, from the earlier completion', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario, ALTERNATING);

    await conflict.runThenReconnect(
      () => maya.completeTask(taskId),
      () => sam.completeTask(taskId),
    );

    conflict.expectResult({ task: { assignee: 'sam', nextDueAt: '2027-01-20' }, doneBy: ['maya'] });
  });

  test('leaves the turn with the assignee when the partner completes first', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario, ALTERNATING);

    await conflict.runThenReconnect(
      () => sam.completeTask(taskId),
      () => maya.completeTask(taskId),
    );

    conflict.expectResult({ task: { assignee: 'maya', nextDueAt: '2027-01-20' }, doneBy: ['sam'] });
  });

  test('restores the turn on Undo', async () => {
    const { maya, taskId, ...conflict } = await startConflict(scenario, ALTERNATING);

    await conflict.runThenReconnect(() => maya.commands.undoOperation(maya.completeTask(taskId)));

    conflict.expectResult({ task: { assignee: 'maya', nextDueAt: '2027-01-13' }, doneBy: [] });
  });

  test('passes the turn from the completion that is not undone', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario, ALTERNATING);

    await conflict.runThenReconnect(
      () => sam.commands.undoOperation(sam.completeTask(taskId)),
      () => maya.completeTask(taskId),
    );

    conflict.expectResult({ task: { assignee: 'sam', nextDueAt: '2027-01-20' }, doneBy: ['maya'] });
  });

  test('restores the turn on Untick after both completed', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario, ALTERNATING);

    await conflict.runThenReconnect(
      () => maya.completeTask(taskId),
      () => sam.completeTask(taskId),
    );

    sam.commands.uncompleteTask(taskId, sam.getTask(taskId).completionId!);
    await advanceClock();

    conflict.expectResult({ task: { assignee: 'maya', nextDueAt: '2027-01-13' }, doneBy: [] });
  });
});

describe.each(OUTAGES)('with maya online, and sam back after $outage', (scenario) => {
  test('counts one of two completions of an after-done task that keeps its due date', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario, {
      repeat: createAfterDoneRule(3, 'day'),
    });
    await conflict.runThenReconnect(() => maya.skipTask(taskId));
    await conflict.setOnline(sam, false);

    await conflict.runThenReconnect(
      () => maya.completeTask(taskId),
      () => jest.setSystemTime(Date.now() + DAY_MS),
      () => sam.completeTask(taskId),
    );

    conflict.expectResult({ task: { nextDueAt: '2027-01-16' }, doneBy: ['maya'] });
  });

  test('drops a completion once the next occurrence is completed too', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario, WEEKLY_FIELDS);
    await conflict.setOnline(maya, true);

    await conflict.runThenReconnect(
      () => sam.completeTask(taskId),
      () => maya.completeTask(taskId),
      () => maya.completeTask(taskId),
    );

    conflict.expectResult({ task: { nextDueAt: '2027-01-27' }, doneBy: ['maya', 'maya'] });
  });
});
