import { RECONNECT_ORDERS, startConflict } from '../../../tests/support/devices/conflict';
import { WEEKLY_RULE } from '../../../tests/support/fixtures/repeatRules';

/** Due on 13, 20 and 27 January. */
const WEEKLY_FIELDS = { repeat: WEEKLY_RULE };

describe.each(RECONNECT_ORDERS)('after $outage, with $firstName back first', (scenario) => {
  test('counts a completion after the partner’s skip', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario, WEEKLY_FIELDS);

    await conflict.runThenReconnect(
      () => maya.skipTask(taskId),
      () => sam.completeTask(taskId),
    );

    conflict.expectResult({
      task: { nextDueAt: '2027-01-20', lastDoneBy: 'sam' },
      doneBy: ['sam'],
    });
  });

  test('counts a completion before the partner’s skip', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario, WEEKLY_FIELDS);

    await conflict.runThenReconnect(
      () => sam.completeTask(taskId),
      () => maya.skipTask(taskId),
    );

    conflict.expectResult({
      task: { nextDueAt: '2027-01-20', lastDoneBy: 'sam' },
      doneBy: ['sam'],
    });
  });

  test('counts a completion after the partner’s postponement', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario, WEEKLY_FIELDS);

    await conflict.runThenReconnect(
      () => maya.postponeTask(taskId, '2027-01-16'),
      () => sam.completeTask(taskId),
    );

    conflict.expectResult({
      task: { nextDueAt: '2027-01-20', postponedUntil: null },
      doneBy: ['sam'],
    });
  });

  test('counts a completion before the partner’s postponement', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario, WEEKLY_FIELDS);

    await conflict.runThenReconnect(
      () => sam.completeTask(taskId),
      () => maya.postponeTask(taskId, '2027-01-16'),
    );

    conflict.expectResult({
      task: { nextDueAt: '2027-01-20', postponedUntil: null },
      doneBy: ['sam'],
    });
  });

  test('advances once when both skip', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario, WEEKLY_FIELDS);

    await conflict.runThenReconnect(
      () => maya.skipTask(taskId),
      () => sam.skipTask(taskId),
    );

    conflict.expectResult({ task: { nextDueAt: '2027-01-20' }, doneBy: [] });
  });

  test('skips an occurrence that the partner postpones', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario, WEEKLY_FIELDS);

    await conflict.runThenReconnect(
      () => maya.skipTask(taskId),
      () => sam.postponeTask(taskId, '2027-01-16'),
    );

    conflict.expectResult({ task: { nextDueAt: '2027-01-20', postponedUntil: null }, doneBy: [] });
  });

  test('keeps the later of two postponements', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario, WEEKLY_FIELDS);

    await conflict.runThenReconnect(
      () => maya.postponeTask(taskId, '2027-01-16'),
      () => sam.postponeTask(taskId, '2027-01-14'),
    );

    conflict.expectResult({ task: { postponedUntil: '2027-01-14' }, doneBy: [] });
  });

  test('keeps a completion when the partner undoes a skip', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario, WEEKLY_FIELDS);

    await conflict.runThenReconnect(
      () => maya.commands.undoOperation(maya.skipTask(taskId)),
      () => sam.completeTask(taskId),
    );

    conflict.expectResult({ task: { nextDueAt: '2027-01-20' }, doneBy: ['sam'] });
  });

  test('keeps a completion when the partner undoes a postponement', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario, WEEKLY_FIELDS);

    await conflict.runThenReconnect(
      () => maya.commands.undoOperation(maya.postponeTask(taskId, '2027-01-16')),
      () => sam.completeTask(taskId),
    );

    conflict.expectResult({
      task: { nextDueAt: '2027-01-20', postponedUntil: null },
      doneBy: ['sam'],
    });
  });

  test('keeps a skip when the partner undoes a completion', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario, WEEKLY_FIELDS);

    await conflict.runThenReconnect(
      () => maya.skipTask(taskId),
      () => sam.commands.undoOperation(sam.completeTask(taskId)),
    );

    conflict.expectResult({ task: { nextDueAt: '2027-01-20' }, doneBy: [] });
  });

  test('keeps a postponement when the partner undoes a completion', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario, WEEKLY_FIELDS);

    await conflict.runThenReconnect(
      () => maya.postponeTask(taskId, '2027-01-16'),
      () => sam.commands.undoOperation(sam.completeTask(taskId)),
    );

    conflict.expectResult({ task: { postponedUntil: '2027-01-16' }, doneBy: [] });
  });

  test('keeps the skip of the occurrence after the completed one', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario, WEEKLY_FIELDS);

    await conflict.runThenReconnect(
      () => maya.skipTask(taskId),
      () => maya.skipTask(taskId),
      () => sam.completeTask(taskId),
    );

    conflict.expectResult({ task: { nextDueAt: '2027-01-27' }, doneBy: ['sam'] });
  });

  test('keeps the postponement of the occurrence after the completed one', async () => {
    const { maya, sam, taskId, ...conflict } = await startConflict(scenario, WEEKLY_FIELDS);

    await conflict.runThenReconnect(
      () => maya.skipTask(taskId),
      () => maya.postponeTask(taskId, '2027-01-22'),
      () => sam.completeTask(taskId),
    );

    conflict.expectResult({ task: { postponedUntil: '2027-01-22' }, doneBy: ['sam'] });
  });
});
