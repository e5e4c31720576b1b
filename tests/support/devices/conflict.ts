import { MINUTE_MS } from '../../../src/domain/dates/time';
import { getActorRole } from '../../../src/domain/members/assignee';
import type { TaskFields } from '../../../src/domain/tasks/operation';
import type { Task } from '../../../src/domain/tasks/task';
import { selectMemberIds } from '../../../src/store/taskSelectors';
import { advanceClock, launchPair, type SyncDevice } from './syncDevice';

/** In airplane mode nothing is sent. With an unreachable server, each commit is attempted. */
export const OUTAGES = [{ outage: 'airplane mode' }, { outage: 'an unreachable server' }] as const;

export const RECONNECT_ORDERS = OUTAGES.flatMap(({ outage }) => [
  { outage, firstName: 'maya' },
  { outage, firstName: 'sam' },
]);

interface Scenario {
  outage: (typeof OUTAGES)[number]['outage'];
  /** The device that reconnects first. */
  firstName?: string;
}

interface ExpectedResult {
  task: Partial<Task>;
  /** The member id of each Done entry, newest first. */
  doneBy: string[];
}

/** Launches two devices that share one task with `fields`, and takes both offline. */
export async function startConflict(scenario: Scenario, fields: Partial<TaskFields> = {}) {
  const pair = await launchPair();
  const { maya, sam, list } = pair;
  const devices = scenario.firstName === sam.name ? [sam, maya] : [maya, sam];

  async function setOnline({ network }: SyncDevice, isOnline: boolean) {
    if (scenario.outage === 'airplane mode') network.setConnected(isOnline);
    else network.setServerReachable(isOnline);
    await advanceClock(MINUTE_MS);
  }

  /** Runs `actions` one minute apart, and then reconnects the devices one after the other. */
  async function runThenReconnect(...actions: (() => unknown)[]) {
    for (const action of actions) {
      await action();
      await advanceClock(MINUTE_MS);
    }
    for (const device of devices) await setOnline(device, true);
  }

  /** Asserts the task and Done on both devices, with empty queues and no reported error. */
  function expectResult({ task, doneBy }: ExpectedResult) {
    const serverTask = list.tasks.get(taskId);
    expect(serverTask).toMatchObject(task);
    for (const device of devices) {
      const memberIds = selectMemberIds(device.getState());
      expect(device.getTask(taskId)).toEqual({ ...serverTask, syncedAt: expect.any(Number) });
      expect(device.getDoneEntries().map((entry) => entry.completedBy)).toEqual(
        doneBy.map((memberId) => getActorRole(memberId, memberIds)),
      );
      expect(device.getState().queue).toEqual([]);
      expect(device.reportedErrors).toEqual([]);
    }
  }

  const taskId = maya.addTask(fields);
  await advanceClock();
  for (const device of devices) await setOnline(device, false);
  return { ...pair, taskId, setOnline, runThenReconnect, expectResult };
}
