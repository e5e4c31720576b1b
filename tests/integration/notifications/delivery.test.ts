import * as logger from 'firebase-functions/logger';

import { MINUTE_MS } from '../../../src/domain/dates/time';
import { DEFAULT_PROFILE } from '../../../src/domain/members/member';
import { createEvent, createSharedList, type SharedList } from './sharedList';

jest.mock('firebase-functions/logger', () => ({ error: jest.fn() }));

const SEND_ERROR = new Error('Service unavailable');

function getSilenceFlags({ notifier }: SharedList) {
  return notifier.send.mock.calls.map((call) => call[3].isSilent);
}

function addTasks(list: SharedList, taskCount: number) {
  return Promise.all(
    Array.from({ length: taskCount }, (_value, index) => list.addTask({}, `task-${index}`)),
  );
}

describe('a redelivered event', () => {
  test.each(['send', 'sendWidgetRefresh'] as const)('causes one %s', async (method) => {
    const list = await createSharedList({ hasWidget: true });
    const event = await list.addTask();
    await list.runHandler(event);

    await list.runHandler(event);

    expect(list.notifier[method]).toHaveBeenCalledTimes(1);
  });

  test('is sent once by concurrent invocations', async () => {
    const list = await createSharedList();
    const event = await list.addTask();

    await Promise.all([event, event, event].map(list.runHandler));

    expect(list.notifier.send).toHaveBeenCalledTimes(1);
  });
});

describe('the alert cooldown', () => {
  test.each([
    { gapsMs: [MINUTE_MS - 1], expected: [false, true] },
    { gapsMs: [MINUTE_MS], expected: [false, false] },
    { gapsMs: [MINUTE_MS / 2, MINUTE_MS / 2], expected: [false, true, false] },
  ])('sets isSilent to $expected for gaps of $gapsMs ms', async ({ gapsMs, expected }) => {
    const list = await createSharedList();

    for (const [index, gapMs] of [0, ...gapsMs].entries()) {
      list.clock.nowMs += gapMs;
      await list.runHandler(await list.addTask({}, `task-${index}`));
    }

    expect(getSilenceFlags(list)).toEqual(expected);
  });

  test('lets one of 30 concurrent events alert', async () => {
    const list = await createSharedList();
    const events = await addTasks(list, 30);

    await Promise.all(events.map(list.runHandler));

    expect(getSilenceFlags(list).sort()).toEqual([false, ...Array(29).fill(true)]);
  });

  test('lets one of 30 concurrent events alert after an earlier cooldown has ended', async () => {
    const list = await createSharedList();
    await list.runHandler(await list.addTask());
    list.notifier.send.mockClear();
    list.clock.nowMs += MINUTE_MS;
    const events = await addTasks(list, 30);

    await Promise.all(events.map(list.runHandler));

    expect(getSilenceFlags(list).sort()).toEqual([false, ...Array(29).fill(true)]);
  });

  test('does not follow an alert that was dropped', async () => {
    const list = await createSharedList();
    list.notifier.send.mockRejectedValue(SEND_ERROR);
    await list.runHandler(await list.addTask());
    list.notifier.send.mockReset();

    await list.runHandler(await list.completeTask());

    expect(getSilenceFlags(list)).toEqual([false]);
  });
});

describe('a failed send', () => {
  test('is retried until it succeeds', async () => {
    const list = await createSharedList();
    list.notifier.send.mockRejectedValueOnce(SEND_ERROR);

    await list.runHandler(await list.addTask());

    expect(getSilenceFlags(list)).toEqual([false, false]);
  });

  test('is dropped with a log entry after three attempts', async () => {
    const list = await createSharedList();
    list.notifier.send.mockRejectedValue(SEND_ERROR);
    const event = await list.addTask();

    await list.runHandler(event);

    expect(list.notifier.send).toHaveBeenCalledTimes(3);
    expect(logger.error).toHaveBeenCalledWith(expect.stringContaining(event.id), SEND_ERROR);
  });
});

describe('the widget refresh', () => {
  test.each(['added', 'assigned', 'completed', 'edited', 'deleted'])(
    'goes to the partner after an event of kind %s',
    async (kind) => {
      const list = await createSharedList({ hasWidget: true });

      await list.runHandler(await createEvent(list, kind));

      expect(list.notifier.sendWidgetRefresh.mock.calls).toEqual([[list.recipient.id]]);
    },
  );

  test('ignores the switches', async () => {
    const notify = { ...DEFAULT_PROFILE.notify, isEnabled: false };
    const list = await createSharedList({ hasWidget: true, notify });

    await list.runHandler(await list.addTask());

    expect(list.notifier.sendWidgetRefresh).toHaveBeenCalledTimes(1);
  });

  test('does not go to a phone without a widget', async () => {
    const list = await createSharedList();

    await list.runHandler(await list.addTask());

    expect(list.notifier.sendWidgetRefresh).not.toHaveBeenCalled();
  });

  test('is sent once for the events of a merge', async () => {
    const list = await createSharedList({ hasWidget: true });
    const events = await addTasks(list, 3);
    const importFields = { isImported: true, syncedAt: Date.now() };

    await Promise.all(events.map((event) => list.runHandler({ ...event, ...importFields })));

    expect(list.notifier.sendWidgetRefresh).toHaveBeenCalledTimes(1);
  });
});
