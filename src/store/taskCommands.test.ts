import { getOpenTitles } from '../../tests/support/devices/openTitles';
import { advanceClock, launchPair, type SyncDevice } from '../../tests/support/devices/syncDevice';
import { createTaskFields, NOW_MS, TODAY } from '../../tests/support/fixtures/factories';
import { createAfterDoneRule, WEEKLY_RULE } from '../../tests/support/fixtures/repeatRules';
import { DAY_MS } from '../domain/dates/time';
import type { TaskFields } from '../domain/tasks/operation';

const WEEKLY_FIELDS = { repeat: WEEKLY_RULE };

async function launchWithTask(fields: Partial<TaskFields> = {}) {
  const pair = await launchPair();
  const taskId = pair.maya.addTask(fields);
  await advanceClock();
  return { ...pair, taskId };
}

test('shows added tasks at once, in their given order', async () => {
  const { maya } = await launchPair();

  maya.commands.addTasks(['C', 'A', 'B'].map((title) => createTaskFields({ title })));

  expect(getOpenTitles(maya.client)).toEqual(['C', 'A', 'B']);
});

test('adds a task last although the partner’s clock is ahead', async () => {
  const { maya, sam } = await launchPair();
  sam.clockSettings.skewMs = DAY_MS;
  sam.addTask({ title: 'First' });
  await advanceClock();

  maya.addTask({ title: 'Second' });

  expect(getOpenTitles(maya.client)).toEqual(['First', 'Second']);
});

test.each([
  { name: 'one-off', fields: {}, occurrenceDate: null },
  { name: 'recurring', fields: WEEKLY_FIELDS, occurrenceDate: TODAY },
])('ignores a second tap on a $name task', async ({ fields, occurrenceDate }) => {
  const { maya, taskId } = await launchWithTask(fields);
  maya.commands.completeTask(taskId, occurrenceDate);

  expect(maya.commands.completeTask(taskId, occurrenceDate)).toBeNull();
  expect(maya.getState().queue).toHaveLength(1);
});

test('records each completion of an after-done task on one day', async () => {
  const { maya, sam, taskId } = await launchWithTask({ repeat: createAfterDoneRule(3, 'day') });

  for (let index = 0; index < 3; index++) maya.completeTask(taskId);
  await advanceClock();

  expect(sam.getDoneEntries()).toHaveLength(3);
});

test('dates a completion in the device’s time zone', async () => {
  const { maya, taskId } = await launchWithTask({ repeat: createAfterDoneRule(3, 'day') });
  maya.clockSettings.timeZone = 'Pacific/Honolulu';

  const { operation, task } = maya.completeTask(taskId);

  expect(operation).toMatchObject({ at: NOW_MS, localDate: '2027-01-12' });
  expect(task.nextDueAt).toBe('2027-01-15');
});

test.each<[string, (commands: SyncDevice['commands'], taskId: string) => unknown]>([
  ['an edit of a missing task', (commands) => commands.editTask('missing', { title: 'Edited' })],
  ['a delete of a missing task', (commands) => commands.deleteTask('missing')],
  ['a restore of an open task', (commands, taskId) => commands.restoreTask(taskId)],
  ['an Untick of another completion', (commands, taskId) => commands.uncompleteTask(taskId, 'old')],
  ['a skip of another occurrence', (commands, taskId) => commands.skipTask(taskId, '2027-01-06')],
  [
    'a postponement of another occurrence',
    (commands, taskId) => commands.postponeTask(taskId, '2027-01-06', '2027-01-14'),
  ],
])('queues nothing for %s', async (_name, runCommand) => {
  const { maya, taskId } = await launchWithTask(WEEKLY_FIELDS);

  expect(runCommand(maya.commands, taskId)).toBeNull();
  expect(maya.getState().queue).toEqual([]);
});

test('restores a task that the partner deleted with a clock that is ahead', async () => {
  const { maya, sam, taskId } = await launchWithTask();
  sam.clockSettings.skewMs = DAY_MS;
  sam.commands.deleteTask(taskId);
  await advanceClock();

  maya.commands.restoreTask(taskId);
  await advanceClock();

  expect(sam.getTask(taskId).status).toBe('open');
});

describe.each<[string, (device: SyncDevice, taskId: string) => ReturnType<SyncDevice['skipTask']>]>(
  [
    ['a completion', (device, taskId) => device.completeTask(taskId)],
    ['a delete', (device, taskId) => device.commands.deleteTask(taskId)!],
    ['a skip', (device, taskId) => device.skipTask(taskId)],
    ['a postponement', (device, taskId) => device.postponeTask(taskId, '2027-01-16')],
  ],
)('the Undo of %s', (_name, runCommand) => {
  const expectedFields = {
    status: 'open',
    assignee: 'maya',
    nextDueAt: TODAY,
    postponedUntil: '2027-01-14',
    lastDoneBy: null,
  };

  async function launchWithPostponedTask() {
    const pair = await launchWithTask({ ...WEEKLY_FIELDS, assignee: 'me', isAlternating: true });
    pair.maya.postponeTask(pair.taskId, '2027-01-14');
    await advanceClock();
    return pair;
  }

  test('removes it from the queue if it was never sent', async () => {
    const { maya, taskId } = await launchWithPostponedTask();
    maya.network.setConnected(false);
    const applied = runCommand(maya, taskId);

    maya.commands.undoOperation(applied);

    expect(maya.getState().queue).toEqual([]);
    expect(maya.getTask(taskId)).toMatchObject(expectedFields);
  });

  test('reverts it on both devices after it has synced', async () => {
    const { maya, sam, taskId } = await launchWithPostponedTask();
    const applied = runCommand(maya, taskId);
    await advanceClock();

    maya.commands.undoOperation(applied);
    await advanceClock();

    for (const device of [maya, sam]) expect(device.getTask(taskId)).toMatchObject(expectedFields);
  });
});

test('discards the queued operations of one task only', async () => {
  const { maya, taskId } = await launchWithTask({ title: 'Original' });
  maya.network.setConnected(false);
  maya.commands.editTask(taskId, { title: 'Edited' });
  maya.commands.deleteTask(taskId);
  maya.addTask({ title: 'Other' });

  maya.commands.discardOperations(taskId);

  expect(getOpenTitles(maya.client)).toEqual(['Original', 'Other']);
});
