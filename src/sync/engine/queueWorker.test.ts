import {
  advanceClock,
  launchPair,
  type SyncDevice,
} from '../../../tests/support/devices/syncDevice';
import { createTaskFields, NOW_MS } from '../../../tests/support/fixtures/factories';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/dates/time';
import { ServerError } from '../../domain/serverError';
import { selectFailingTaskIds, selectIsOffline } from '../../store/syncSelectors';
import { COMMIT_TIMEOUT_MS } from './queueWorker';

/** Returns the time of each later commit by `device`, in seconds since `NOW_MS`. */
function recordCommitTimes({ services: { database } }: SyncDevice) {
  const timesInSeconds: number[] = [];
  const { commitOperation } = database;
  database.commitOperation = (scope, operation) => {
    timesInSeconds.push((Date.now() - NOW_MS) / SECOND_MS);
    return commitOperation(scope, operation);
  };
  return timesInSeconds;
}

test('commits the operations of one task in order', async () => {
  const { list, maya } = await launchPair();
  maya.network.injectFault({ requestDelayMs: SECOND_MS });

  maya.completeTask(maya.addTask());
  await advanceClock(SECOND_MS);

  expect([...list.events.values()].map((event) => event.kind)).toEqual(['added', 'completed']);
});

test('commits at most eight tasks at a time', async () => {
  const { maya } = await launchPair();
  const commitOperation = jest.spyOn(maya.services.database, 'commitOperation');
  commitOperation.mockReturnValue(new Promise(() => {}));

  maya.commands.addTasks(Array(20).fill(createTaskFields()));
  await advanceClock();

  expect(commitOperation).toHaveBeenCalledTimes(8);
});

test('attempts no commit in airplane mode', async () => {
  const { maya } = await launchPair();
  const commitTimes = recordCommitTimes(maya);
  maya.network.setConnected(false);

  maya.addTask();
  await advanceClock(HOUR_MS);

  expect(commitTimes).toEqual([]);
});

test('commits an operation that a store subscriber queues', async () => {
  const { maya, sam } = await launchPair();
  const unsubscribe = maya.client.listStore.subscribe(() => {
    unsubscribe();
    maya.addTask({ title: 'Inner' });
  });

  maya.addTask({ title: 'Outer' });
  await advanceClock();

  expect(sam.getTitles()).toEqual(['Inner', 'Outer']);
});

describe('a commit that hangs', () => {
  test('does not block another task', async () => {
    const { maya, sam } = await launchPair();
    maya.network.injectFault({ requestDelayMs: Infinity });

    maya.addTask({ title: 'Hanging' });
    maya.addTask({ title: 'Other' });
    await advanceClock();

    expect(sam.getTitles()).toEqual(['Other']);
  });

  test.each([0, COMMIT_TIMEOUT_MS])(
    'leaves the device online after a Discard at %i ms',
    async (delayMs) => {
      const { maya } = await launchPair();
      maya.network.injectFault({ requestDelayMs: Infinity });
      const taskId = maya.addTask();
      await advanceClock(delayMs);

      maya.commands.discardOperations(taskId);
      await advanceClock(MINUTE_MS);

      expect(selectIsOffline(maya.getState())).toBe(false);
    },
  );

  test('is retried 2 s after its timeout', async () => {
    const { maya } = await launchPair();
    const commitTimes = recordCommitTimes(maya);
    maya.network.injectFault({ requestDelayMs: Infinity });

    maya.addTask();
    await advanceClock(MINUTE_MS);

    expect(commitTimes).toEqual([0, COMMIT_TIMEOUT_MS / SECOND_MS + 2]);
  });
});

describe('with an unreachable server', () => {
  async function addDuringOutage() {
    const { server, maya, sam } = await launchPair();
    const commitTimes = recordCommitTimes(maya);
    const outage = jest.spyOn(server, 'commitOperation').mockImplementation(() => {
      throw new ServerError({ code: 'unreachable' }, 'The server is unavailable');
    });
    maya.addTask();
    await advanceClock(20 * MINUTE_MS);
    return { maya, sam, commitTimes, outage };
  }

  test('retries after 2, 4, 8 … 300 s', async () => {
    const { commitTimes } = await addDuringOutage();

    expect(commitTimes).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
  });

  test('shows the device as offline, not the task as failing', async () => {
    const { maya } = await addDuringOutage();

    expect(selectIsOffline(maya.getState())).toBe(true);
    expect(selectFailingTaskIds(maya.getState()).size).toBe(0);
    expect(maya.reportedErrors).toEqual([]);
  });

  test.each<[string, (device: SyncDevice) => void]>([
    ['on foreground', (device) => device.enterForeground()],
    ['when a listener reconnects', (device) => device.network.setServerReachable(true)],
    [
      'when the network returns',
      (device) => {
        device.network.setConnected(false);
        device.network.setConnected(true);
      },
    ],
  ])('retries at once %s', async (_name, triggerRetry) => {
    const { maya, sam, outage } = await addDuringOutage();
    outage.mockRestore();

    triggerRetry(maya);
    await advanceClock();

    expect(sam.getTitles()).toEqual(['Buy milk']);
  });
});

describe('an operation that the server keeps refusing', () => {
  async function addRefusedTask() {
    const { server, maya, sam } = await launchPair();
    const { commitOperation } = server;
    const refusal = jest.spyOn(server, 'commitOperation');
    const taskId = maya.addTask({ title: 'Original' });
    await advanceClock();
    refusal.mockImplementation((scope, operation) => {
      if (operation.kind !== 'edit') return commitOperation(scope, operation);
      throw new ServerError({ code: 'invalidRequest' }, 'The rules denied the edit');
    });
    maya.commands.editTask(taskId, { title: 'Refused' });
    await advanceClock(HOUR_MS);
    return { maya, sam, taskId, refusal };
  }

  test('stays queued as failing across a restart', async () => {
    const { maya, taskId } = await addRefusedTask();

    await maya.launchApp();

    expect(maya.getTitles()).toEqual(['Refused']);
    expect([...selectFailingTaskIds(maya.getState())]).toEqual([taskId]);
  });

  test('is reported once', async () => {
    const { maya } = await addRefusedTask();

    expect(maya.reportedErrors).toHaveLength(1);
  });

  test('does not block another task', async () => {
    const { maya, sam } = await addRefusedTask();

    maya.addTask({ title: 'Other' });
    await advanceClock();

    expect(sam.getTitles()).toEqual(['Original', 'Other']);
  });

  test('is committed at once on Retry', async () => {
    const { maya, sam, refusal } = await addRefusedTask();
    refusal.mockRestore();

    maya.client.sync.retryNow();
    await advanceClock();

    expect(sam.getTitles()).toEqual(['Refused']);
    expect(maya.getState().queue).toEqual([]);
  });

  test('does not delay the task’s next operation after Discard', async () => {
    const { maya, sam, taskId } = await addRefusedTask();
    maya.commands.discardOperations(taskId);

    maya.completeTask(taskId);
    await advanceClock();

    expect(sam.getTask(taskId)).toMatchObject({ title: 'Original', status: 'done' });
  });
});
