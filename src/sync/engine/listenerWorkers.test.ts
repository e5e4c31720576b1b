import { advanceClock, launchPair } from '../../../tests/support/devices/syncDevice';
import { LIST_ID, NOW_MS } from '../../../tests/support/fixtures/factories';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/dates/time';
import { ServerError } from '../../domain/serverError';
import { selectIsOffline } from '../../store/syncSelectors';
import { DISCONNECT_GRACE_MS } from './listenerWorkers';

test.each(['subscribeToTasks', 'subscribeToCompletionEvents'] as const)(
  'resumes %s from 60 s before its cursor, whatever the device’s clock says',
  async (methodName) => {
    const { maya } = await launchPair();
    maya.clockSettings.skewMs = DAY_MS;
    maya.completeTask(maya.addTask());
    await advanceClock(HOUR_MS);
    const subscribe = jest.spyOn(maya.services.database, methodName);

    await maya.launchApp();

    expect(subscribe.mock.calls).toEqual([[LIST_ID, NOW_MS - MINUTE_MS, expect.anything()]]);
  },
);

describe('a full load', () => {
  test.each([
    [0, 25],
    [1, 26],
    [1, -26],
  ])('runs %i times at a launch %i days after the last sync', async (loadCount, dayCount) => {
    const { maya } = await launchPair();
    const loadList = jest.spyOn(maya.services.database, 'loadList');
    jest.setSystemTime(NOW_MS + dayCount * DAY_MS);

    await maya.launchApp();

    expect(loadList).toHaveBeenCalledTimes(loadCount);
  });

  async function suspendFor26Days() {
    const pair = await launchPair();
    pair.maya.addTask();
    await advanceClock();
    jest.setSystemTime(NOW_MS + 26 * DAY_MS);
    pair.list.tasks.clear();
    return pair;
  }

  test('on foreground removes a task that the server has purged', async () => {
    const { maya } = await suspendFor26Days();

    maya.enterForeground();
    await advanceClock();

    expect(maya.getTitles()).toEqual([]);
  });

  test('leaves the cached tasks while it fails', async () => {
    const { maya } = await suspendFor26Days();
    maya.network.setServerReachable(false);

    await maya.launchApp();

    expect(maya.getTitles()).toEqual(['Buy milk']);
  });

  test('is repeated if it hangs', async () => {
    const { maya } = await suspendFor26Days();
    maya.network.injectFault({ requestDelayMs: Infinity });

    await maya.launchApp();
    await advanceClock(MINUTE_MS);

    expect(maya.getTitles()).toEqual([]);
  });
});

describe('a listener that fails', () => {
  async function launchWithFailingListener(error: ServerError) {
    const { maya, sam } = await launchPair();
    const subscribeToTasks = jest.spyOn(maya.services.database, 'subscribeToTasks');
    subscribeToTasks.mockImplementation((_listId, _sinceMs, observer) => {
      void Promise.resolve().then(() => observer.onError(error));
      return () => {};
    });
    await maya.launchApp();
    return { maya, sam, subscribeToTasks };
  }

  const unknownError = new ServerError({ code: 'unknown' }, 'The query has no index');

  test('subscribes again with backoff', async () => {
    const { subscribeToTasks } = await launchWithFailingListener(unknownError);

    await advanceClock((2 + 4 + 8) * SECOND_MS);

    expect(subscribeToTasks).toHaveBeenCalledTimes(4);
  });

  test('delivers the changes that it missed', async () => {
    const { maya, sam, subscribeToTasks } = await launchWithFailingListener(unknownError);
    sam.addTask();

    subscribeToTasks.mockRestore();
    await advanceClock(2 * SECOND_MS);

    expect(maya.getTitles()).toEqual(['Buy milk']);
  });

  test.each([
    ['unknown', 1],
    ['notMember', 0],
    ['unreachable', 0],
  ] as const)('with %s is reported %i times in an hour', async (code, reportCount) => {
    const { maya } = await launchWithFailingListener(
      new ServerError({ code }, `Failed with ${code}`),
    );

    await advanceClock(HOUR_MS);

    expect(maya.reportedErrors).toHaveLength(reportCount);
  });
});

describe('a dropped connection', () => {
  test.each([
    [DISCONNECT_GRACE_MS - 1, false],
    [DISCONNECT_GRACE_MS, true],
  ])('after %i ms counts as offline: %s', async (durationMs, isOffline) => {
    const { maya } = await launchPair();

    maya.network.setServerReachable(false);
    await advanceClock(durationMs);

    expect(selectIsOffline(maya.getState())).toBe(isOffline);
  });

  test.each([SECOND_MS, MINUTE_MS])('that returns after %i ms ends online', async (durationMs) => {
    const { maya } = await launchPair();
    maya.network.setServerReachable(false);
    await advanceClock(durationMs);

    maya.network.setServerReachable(true);
    await advanceClock(MINUTE_MS);

    expect(selectIsOffline(maya.getState())).toBe(false);
  });
});
