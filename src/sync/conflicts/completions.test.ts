import { OUTAGES, RECONNECT_ORDERS, startConflict } from '../../../tests/support/devices/conflict';
import { advanceClock } from '../../../tests/support/devices/syncDevice';

describe.each(RECONNECT_ORDERS)('after $outage, with $firstName back first', (scenario) => {
  test('keeps the earlier of two completions', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario);
    const completedAt = Date.now();

    await conflict.runThenReconnect(
      () => maya.completeTask(taskId),
      () => sam.completeTask(taskId),
    );

    conflict.expectResult({
      task: { status: 'done', completedBy: 'maya', completedAt },
      doneBy: ['maya'],
    });
  });

  test('credits the member who completes a task that the partner claimed', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario);

    await conflict.runThenReconnect(
      () => maya.commands.editTask(taskId, { assignee: 'me' }),
      () => sam.completeTask(taskId),
    );

    conflict.expectResult({ task: { status: 'done', completedBy: 'sam' }, doneBy: ['sam'] });
  });

  test('keeps a completion when the partner undoes an earlier one', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario);

    await conflict.runThenReconnect(
      () => maya.commands.undoOperation(maya.completeTask(taskId)),
      () => sam.completeTask(taskId),
    );

    conflict.expectResult({ task: { status: 'done', completedBy: 'sam' }, doneBy: ['sam'] });
  });

  test('keeps a completion when the partner undoes a later one', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario, { assignee: 'me' });

    await conflict.runThenReconnect(
      () => sam.completeTask(taskId),
      () => maya.commands.undoOperation(maya.completeTask(taskId)),
    );

    conflict.expectResult({ task: { status: 'done', completedBy: 'sam' }, doneBy: ['sam'] });
  });

  test('keeps a completion when the partner unticks their own unsynced one', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario, { assignee: 'me' });

    await conflict.runThenReconnect(
      () => maya.completeTask(taskId),
      () => sam.completeTask(taskId),
      () => maya.commands.uncompleteTask(taskId, maya.getTask(taskId).completionId!),
    );

    conflict.expectResult({ task: { status: 'done', completedBy: 'sam' }, doneBy: ['sam'] });
  });

  test('leaves a task open when both undo their completions', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario);

    await conflict.runThenReconnect(
      () => maya.commands.undoOperation(maya.completeTask(taskId)),
      () => sam.commands.undoOperation(sam.completeTask(taskId)),
    );

    conflict.expectResult({ task: { status: 'open' }, doneBy: [] });
  });
});

describe.each(OUTAGES)('with maya online, and sam back after $outage', (scenario) => {
  test('completes an Either task despite a later Untick', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario);
    await conflict.setOnline(maya, true);

    await conflict.runThenReconnect(
      () => sam.completeTask(taskId),
      () => maya.completeTask(taskId),
      () => maya.commands.uncompleteTask(taskId, maya.getTask(taskId).completionId!),
    );

    conflict.expectResult({ task: { status: 'done', completedBy: 'sam' }, doneBy: ['sam'] });
  });

  test('leaves an assigned task open after a later Untick', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario, { assignee: 'me' });
    await conflict.setOnline(maya, true);

    await conflict.runThenReconnect(
      () => sam.completeTask(taskId),
      () => maya.completeTask(taskId),
      () => maya.commands.uncompleteTask(taskId, maya.getTask(taskId).completionId!),
    );

    conflict.expectResult({ task: { status: 'open' }, doneBy: [] });
  });

  test('reinstates a superseded completion when the winner undoes after syncing', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario);
    await conflict.setOnline(maya, true);
    const completion = sam.completeTask(taskId);
    await advanceClock(1);

    await conflict.runThenReconnect(() => maya.completeTask(taskId));

    sam.commands.undoOperation(completion);
    await advanceClock();

    conflict.expectResult({ task: { status: 'done', completedBy: 'maya' }, doneBy: ['maya'] });
  });
});
