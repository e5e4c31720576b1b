import { selectDoneEntries } from '../../../src/store/doneSelectors';
import type { ListState } from '../../../src/store/listState';
import { selectIsOffline } from '../../../src/store/syncSelectors';
import { startPairedClients } from '../../support/emulator/emulatorClient';
import type { EmulatorDevice } from '../../support/emulator/emulatorDevice';
import { readEvents } from './serverState';

const ROUND_COUNT = 50;
const RACE_TIMEOUT_MS = 300_000;

let maya: EmulatorDevice;
let sam: EmulatorDevice;
let taskId: string;

function hasFailure(state: ListState): boolean {
  return selectIsOffline(state) || state.queue.some((entry) => entry.attempts > 0);
}

function waitForEmptyQueues() {
  return Promise.all([maya.waitUntilSynced(), sam.waitUntilSynced()]);
}

beforeEach(async () => {
  [maya, sam] = await startPairedClients();
  taskId = maya.addTask('Buy milk');
  await Promise.all([maya.waitUntilSynced(), sam.waitForTask(taskId)]);
});

test(
  'commits every edit of 50 races on one task without a failure',
  async () => {
    const operationIds: string[] = [];
    let failureCount = 0;
    for (const { client } of [maya, sam]) {
      client.listStore.subscribe((state) => (failureCount += Number(hasFailure(state))));
    }

    for (let round = 1; round <= ROUND_COUNT; round++) {
      const edits = [
        maya.client.commands.editTask(taskId, { title: `Title ${round}` }),
        sam.client.commands.editTask(taskId, { notes: `Notes ${round}` }),
      ];
      operationIds.push(...edits.map((edit) => edit!.operation.id));
      await waitForEmptyQueues();
    }

    const [, ...editEvents] = await readEvents(maya);
    expect(editEvents.map((event) => event.id).sort()).toEqual(operationIds.sort());
    expect(failureCount).toBe(0);
    for (const device of [maya, sam]) {
      const task = await device.waitForTask(taskId, operationIds.length + 1);
      expect(task).toMatchObject({ title: 'Title 50', notes: 'Notes 50' });
      expect(device.reportedErrors).toEqual([]);
    }
  },
  RACE_TIMEOUT_MS,
);

test('lists only the earlier of two racing completions in Done', async () => {
  sam.clockSettings.skewMs = -1000;

  maya.client.commands.completeTask(taskId, null);
  sam.client.commands.completeTask(taskId, null);
  await waitForEmptyQueues();

  const [, ...completionEvents] = await readEvents(maya);
  for (const device of [maya, sam]) {
    await device.waitUntil((state) => state.confirmedEvents.size === completionEvents.length);
  }
  expect(selectDoneEntries(maya.getState())).toMatchObject([{ completedBy: 'partner' }]);
  expect(selectDoneEntries(sam.getState())).toMatchObject([{ completedBy: 'me' }]);
});
