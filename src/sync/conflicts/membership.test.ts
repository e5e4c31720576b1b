import { OUTAGES, startConflict } from '../../../tests/support/devices/conflict';
import { advanceClock, createSyncDevice } from '../../../tests/support/devices/syncDevice';
import { createFakeServer } from '../../../tests/support/fakes/fakeServer';
import { createTask, LIST_ID, NOW_MS } from '../../../tests/support/fixtures/factories';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../domain/dates/time';
import { joinList } from '../flows/membershipFlows';

/** Launches Sam on a solo list, beside Maya's list with a task that is a year old. */
async function launchJoiner() {
  const server = createFakeServer();
  const oldTask = createTask({ title: 'Old', syncedAt: NOW_MS - 365 * DAY_MS });
  server.writeMember('maya', { listId: LIST_ID });
  server.writeRecords({ tasks: [oldTask], events: [] });
  const maya = createSyncDevice(server, 'maya');
  const sam = createSyncDevice(server, 'sam');
  await maya.launchApp();
  await sam.launchApp();

  function joinOnServer(mergeStrategy?: string | null) {
    const tasks =
      mergeStrategy === 'merge' ? [...server.getList('list-of-sam').tasks.values()] : [];
    server.writeRecords({
      tasks: tasks.map((task) => ({ ...task, listId: LIST_ID, syncedAt: Date.now() })),
      events: [],
    });
    return server.writeMember('sam', { listId: LIST_ID });
  }

  sam.services.membershipApi.joinList = async (request) => joinOnServer(request.mergeStrategy);
  return { maya, sam, joinOnServer };
}

test.each(OUTAGES)('assigns to Either when the partner left during $outage', async (scenario) => {
  const { server, list, maya, taskId, ...conflict } = await startConflict(scenario, {
    assignee: 'me',
  });

  await conflict.runThenReconnect(
    () => maya.commands.editTask(taskId, { assignee: 'partner' }),
    () => server.writeMember('sam', { listId: 'list-of-sam' }),
  );

  expect(list.tasks.get(taskId)?.assignee).toBe('either');
  expect(maya.getTask(taskId).assignee).toBe('either');
});

test.each([
  { mergeStrategy: 'merge', expectedTitles: ['Old', 'Unsynced'] },
  { mergeStrategy: 'discard', expectedTitles: ['Old'] },
] as const)(
  'applies $mergeStrategy to a joiner’s unsynced task',
  async ({ mergeStrategy, expectedTitles }) => {
    const { maya, sam } = await launchJoiner();
    sam.network.injectFault({ requestDelayMs: SECOND_MS });
    sam.addTask({ title: 'Unsynced' });

    await Promise.all([joinList(sam, { code: 'ABCDEF', mergeStrategy }), advanceClock(MINUTE_MS)]);

    expect([maya.getTitles(), sam.getTitles()]).toEqual([expectedTitles, expectedTitles]);
  },
);

describe('when the member joins on another phone', () => {
  test('carries an unsynced add to the new list', async () => {
    const { maya, sam, joinOnServer } = await launchJoiner();
    sam.network.setConnected(false);
    sam.addTask({ title: 'Unsynced' });

    joinOnServer('merge');
    sam.network.setConnected(true);
    await advanceClock();

    for (const device of [maya, sam]) expect(device.getTitles()).toEqual(['Old', 'Unsynced']);
    expect(sam.reportedErrors).toEqual([]);
  });

  test('carries an unsynced edit to the merged task', async () => {
    const { maya, sam, joinOnServer } = await launchJoiner();
    const taskId = sam.addTask();
    await advanceClock();
    sam.network.setConnected(false);
    sam.commands.editTask(taskId, { title: 'Edited' });

    joinOnServer('merge');
    sam.network.setConnected(true);
    await advanceClock();

    for (const device of [maya, sam]) expect(device.getTitles()).toEqual(['Edited', 'Old']);
  });

  test('ignores a late response from the old list', async () => {
    const { sam, joinOnServer } = await launchJoiner();
    const taskId = sam.addTask();
    await advanceClock();
    sam.network.injectFault({ responseDelayMs: SECOND_MS });
    sam.commands.editTask(taskId, { title: 'Discarded' });
    await advanceClock();

    joinOnServer('discard');
    await advanceClock(MINUTE_MS);

    expect(sam.getTitles()).toEqual(['Old']);
    expect([...sam.storedEntries.values()].join()).not.toContain('Discarded');
  });
});
