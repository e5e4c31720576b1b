import { RECONNECT_ORDERS, startConflict } from '../../../tests/support/devices/conflict';
import { advanceClock } from '../../../tests/support/devices/syncDevice';
import { createCalendarRule } from '../../../tests/support/fixtures/repeatRules';

describe.each(RECONNECT_ORDERS)('after $outage, with $firstName back first', (scenario) => {
  test('keeps the tasks that both add', async () => {
    const { maya, sam, ...conflict } = await startConflict(scenario);

    await conflict.runThenReconnect(
      () => Array.from({ length: 10 }, () => maya.addTask({ title: 'New' })),
      () => Array.from({ length: 2 }, () => sam.addTask({ title: 'New' })),
    );

    const expectedTitles = ['Buy milk', ...Array(12).fill('New')];
    expect(maya.getTitles()).toEqual(expectedTitles);
    expect(sam.getTitles()).toEqual(expectedTitles);
  });

  test('keeps edits to different fields', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario);

    await conflict.runThenReconnect(
      () => maya.commands.editTask(taskId, { notes: 'Two litres' }),
      () => sam.commands.editTask(taskId, { title: 'Buy oat milk' }),
    );

    conflict.expectResult({ task: { title: 'Buy oat milk', notes: 'Two litres' }, doneBy: [] });
  });

  test('keeps the later edit of the same field', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario);

    await conflict.runThenReconnect(
      () => maya.commands.editTask(taskId, { title: 'Earlier' }),
      () => sam.commands.editTask(taskId, { title: 'Later' }),
    );

    conflict.expectResult({ task: { title: 'Later' }, doneBy: [] });
  });

  test('keeps the later of two claims', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario);

    await conflict.runThenReconnect(
      () => maya.commands.editTask(taskId, { assignee: 'me' }),
      () => sam.commands.editTask(taskId, { assignee: 'me' }),
    );

    conflict.expectResult({ task: { assignee: 'sam' }, doneBy: [] });
  });

  test('keeps a task deleted although the partner edits it', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario);

    await conflict.runThenReconnect(
      () => maya.commands.deleteTask(taskId),
      () => sam.commands.editTask(taskId, { title: 'Edited' }),
    );

    conflict.expectResult({ task: { status: 'deleted' }, doneBy: [] });
  });

  test('restores a deleted task with the partner’s edit', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario);
    const deletion = maya.commands.deleteTask(taskId)!;

    await conflict.runThenReconnect(() => sam.commands.editTask(taskId, { title: 'Edited' }));

    maya.commands.undoOperation(deletion);
    await advanceClock();

    conflict.expectResult({ task: { status: 'open', title: 'Edited' }, doneBy: [] });
  });

  test('completes a task that the partner deleted earlier', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario);

    await conflict.runThenReconnect(
      () => maya.commands.deleteTask(taskId),
      () => sam.completeTask(taskId),
    );

    conflict.expectResult({ task: { status: 'done', completedBy: 'sam' }, doneBy: ['sam'] });
  });

  test('deletes a task that the partner completed earlier', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario);

    await conflict.runThenReconnect(
      () => sam.completeTask(taskId),
      () => maya.commands.deleteTask(taskId),
    );

    conflict.expectResult({ task: { status: 'deleted' }, doneBy: [] });
  });

  test('keeps a recurring task deleted although the partner completes it later', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario, {
      repeat: createCalendarRule(1, 'week'),
    });

    await conflict.runThenReconnect(
      () => maya.commands.deleteTask(taskId),
      () => sam.completeTask(taskId),
    );

    conflict.expectResult({ task: { status: 'deleted' }, doneBy: ['sam'] });
  });

  test('deletes a recurring task that the partner completed earlier', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario, {
      repeat: createCalendarRule(1, 'week'),
    });

    await conflict.runThenReconnect(
      () => sam.completeTask(taskId),
      () => maya.commands.deleteTask(taskId),
    );

    conflict.expectResult({ task: { status: 'deleted' }, doneBy: ['sam'] });
  });

  test('keeps a completion when the partner undoes a later delete', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario);

    await conflict.runThenReconnect(
      () => sam.completeTask(taskId),
      () => maya.commands.undoOperation(maya.commands.deleteTask(taskId)!),
    );

    conflict.expectResult({ task: { status: 'done' }, doneBy: ['sam'] });
  });
});
