import { DAY_MS, HOUR_MS, SECOND_MS } from '../../../src/domain/dates/time';
import { selectDoneEntries } from '../../../src/store/doneSelectors';
import { selectIsOffline } from '../../../src/store/syncSelectors';
import { startClient } from '../../support/emulator/emulatorClient';
import { pairDevices, type EmulatorDevice } from '../../support/emulator/emulatorDevice';
import { getTaskReference, writeHistory } from './serverState';

let maya: EmulatorDevice;

function getTitles(device: EmulatorDevice): string[] {
  return [...device.getState().tasks.values()].map((task) => task.title).sort();
}

beforeEach(async () => {
  maya = await startClient('Maya');
});

describe('the first load of a list', () => {
  async function joinAsPartner() {
    const sam = await startClient('Sam');
    await pairDevices(maya, sam);
    return sam;
  }

  test('includes an open task of any age', async () => {
    await writeHistory(maya, (builder) => {
      builder.addTask('Fix the gate', { ageMs: 400 * DAY_MS });
      builder.addTask('Buy milk');
    });

    const sam = await joinAsPartner();

    expect(getTitles(sam)).toEqual(['Buy milk', 'Fix the gate']);
  });

  test('includes only the done tasks that Done can list', async () => {
    await writeHistory(maya, (builder) => {
      for (const dayCount of [28, 35]) {
        const options = { ageMs: dayCount * DAY_MS };
        builder.completeTask(builder.addTask(`Day ${dayCount}`, options), options);
      }
    });

    const sam = await joinAsPartner();

    expect(getTitles(sam)).toEqual(['Day 28']);
    expect(selectDoneEntries(sam.getState())).toHaveLength(1);
  });
});

describe('a launch with a stored cursor', () => {
  const CURSOR_AGE_MS = HOUR_MS;

  test.each([
    ['reads a task synced after the cursor', 0, true],
    ['reads a task synced within the overlap', CURSOR_AGE_MS + 50 * SECOND_MS, true],
    ['does not read a task synced before the overlap', 2 * CURSOR_AGE_MS, false],
  ])('%s', async (_description, ageMs, isExpected) => {
    await maya.waitForTask(
      await writeHistory(maya, (builder) => builder.addTask('Buy milk', { ageMs: CURSOR_AGE_MS })),
    );
    await maya.stop();
    const taskId = await writeHistory(maya, (builder) => builder.addTask('Buy bread', { ageMs }));

    await maya.restart();
    await maya.waitUntilSynced();

    expect(maya.getState().tasks.has(taskId)).toBe(isExpected);
  });
});

describe('a return to the foreground 26 days after the last sync', () => {
  async function returnToForeground() {
    maya.clockSettings.skewMs = 26 * DAY_MS;
    maya.enterForeground();
    await maya.waitUntilSynced();
  }

  test('drops a task that the server has purged', async () => {
    const taskId = maya.addTask('Buy milk');
    maya.addTask('Buy bread');
    await maya.waitUntilSynced();
    await getTaskReference(maya, taskId).delete();

    await returnToForeground();

    expect(getTitles(maya)).toEqual(['Buy bread']);
  });

  test('loads the list without showing the offline indicator', async () => {
    const offlineStates: boolean[] = [];
    maya.client.listStore.subscribe((state) => offlineStates.push(selectIsOffline(state)));

    await returnToForeground();

    expect(new Set(offlineStates)).toEqual(new Set([false]));
  });
});
