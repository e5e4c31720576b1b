import { createWidgetDevice, startHeadlessProcess } from '../../tests/support/devices/widgetDevice';
import {
  addWidget,
  getClickArea,
  getDrawnTitles,
  LARGE_SIZE,
  runWidgetTask,
  setAppState,
  tapClickArea,
  tapComplete,
} from '../../tests/support/fakes/fakeLauncher';
import { DAY_MS } from '../domain/dates/time';
import { PUSH_TIMEOUT_MS, ROW_LOCK_DURATION_MS } from './widgetController';

const NEW_TASK_FIELDS = {
  title: 'Call the landlord',
  notes: null,
  assignee: 'either',
  repeat: null,
  isAlternating: false,
} as const;

/** Places a widget, then replaces the process with one that has loaded nothing. */
async function createColdDevice() {
  const widgetDevice = await createWidgetDevice();
  await addWidget();
  widgetDevice.client.stop();
  return { ...widgetDevice, ...startHeadlessProcess(widgetDevice.device) };
}

async function tapCompleteOffline({ device }: Awaited<ReturnType<typeof createColdDevice>>) {
  device.network.setConnected(false);
  await Promise.all([tapComplete('Buy milk'), jest.advanceTimersByTimeAsync(PUSH_TIMEOUT_MS)]);
}

test('commits a completion before the task ends, with the app closed', async () => {
  const { getServerTask } = await createColdDevice();

  await tapComplete('Buy milk');

  expect(getServerTask('Buy milk')).toMatchObject({ status: 'done', completedBy: 'maya' });
});

test('removes the row from every placed widget', async () => {
  await createColdDevice();
  await addWidget(LARGE_SIZE, 2);

  await tapComplete('Buy milk');

  expect(getDrawnTitles()).toEqual(['Water plants', 'Return the parcel']);
  expect(getDrawnTitles(2)).toEqual(['Water plants', 'Return the parcel']);
});

test('keeps the row until the completion is in storage', async () => {
  const { services } = await createColdDevice();
  jest.spyOn(services.storage, 'multiSet').mockReturnValue(new Promise(() => {}));

  void tapComplete('Buy milk');
  await jest.advanceTimersByTimeAsync(0);

  expect(getDrawnTitles()).toContain('Buy milk');
});

test('reschedules the reminders before the task ends', async () => {
  const { services } = await createColdDevice();

  await tapComplete('Water plants');

  expect(services.reminders.setReminders).toHaveBeenCalled();
});

test('reports a storage failure instead of rejecting the task', async () => {
  const { services, device } = await createColdDevice();
  const error = new Error('The database is locked');
  jest.spyOn(services.storage, 'multiGet').mockRejectedValue(error);

  await tapComplete('Buy milk');

  expect(device.reportedErrors).toEqual([error]);
});

test('completes nothing for click data that does not parse', async () => {
  const { getCompletions } = await createColdDevice();

  await tapClickArea({ clickAction: 'COMPLETE_TASK', clickActionData: { taskId: 7 } });

  expect(getCompletions()).toEqual([]);
});

describe('offline', () => {
  test('removes the row without waiting for the network', async () => {
    const { device } = await createColdDevice();
    device.network.setConnected(false);

    void tapComplete('Buy milk');
    await jest.advanceTimersByTimeAsync(0);

    expect(getDrawnTitles()).not.toContain('Buy milk');
  });

  test('ends the task after the push timeout with the completion queued', async () => {
    const coldDevice = await createColdDevice();

    await tapCompleteOffline(coldDevice);

    expect(coldDevice.client.listStore.getState().queue).toMatchObject([
      { op: { kind: 'complete' } },
    ]);
  });

  test('sends the completion with the periodic update of a later process', async () => {
    const coldDevice = await createColdDevice();
    await tapCompleteOffline(coldDevice);
    coldDevice.client.stop();
    coldDevice.device.network.setConnected(true);
    startHeadlessProcess(coldDevice.device);

    await runWidgetTask('WIDGET_UPDATE');

    expect(coldDevice.getCompletions()).toHaveLength(1);
  });
});

describe('repeated and stale taps', () => {
  test.each([0, ROW_LOCK_DURATION_MS, DAY_MS])(
    'completes one occurrence when a tap repeats after %i ms',
    async (delayMs) => {
      const { device, getServerTask, getCompletions } = await createColdDevice();
      const clickArea = getClickArea('Complete Water plants');
      await tapClickArea(clickArea);
      device.clockSettings.skewMs = delayMs;

      await tapClickArea(clickArea);

      expect(getCompletions()).toHaveLength(1);
      expect(getServerTask('Water plants').nextDueAt).toBe('2027-01-14');
    },
  );

  test('leaves the next occurrence open when the partner has completed the drawn one', async () => {
    const { device, partnerClient, getServerTask } = await createColdDevice();
    partnerClient.commands.completeTask(getServerTask('Water plants').id, '2027-01-13');
    await jest.advanceTimersByTimeAsync(0);
    device.clockSettings.skewMs = DAY_MS;

    await tapComplete('Water plants');

    expect(getServerTask('Water plants')).toMatchObject({
      nextDueAt: '2027-01-14',
      lastDoneBy: 'sam',
    });
  });

  test.each([
    [ROW_LOCK_DURATION_MS - 1, 'open'],
    [ROW_LOCK_DURATION_MS, 'done'],
  ])('a tap after %i ms leaves the task that moved up %s', async (delayMs, expectedStatus) => {
    const { getServerTask } = await createColdDevice();
    await tapComplete('Return the parcel');
    await jest.advanceTimersByTimeAsync(delayMs);

    await tapComplete('Buy milk');

    expect(getServerTask('Buy milk').status).toBe(expectedStatus);
  });
});

describe('overlapping actions', () => {
  test('keeps both completions when two tasks start one process', async () => {
    const { getCompletions } = await createColdDevice();

    await Promise.all([tapComplete('Buy milk'), tapComplete('Water plants')]);

    expect(getCompletions()).toHaveLength(2);
  });

  test('stores both changes when the app launches during an offline completion', async () => {
    const { client, device, getServerTask } = await createColdDevice();
    device.network.setConnected(false);

    void tapComplete('Buy milk');
    await client.start();
    client.commands.addTasks([NEW_TASK_FIELDS]);
    await jest.advanceTimersByTimeAsync(0);
    client.stop();
    device.network.setConnected(true);
    startHeadlessProcess(device);
    await runWidgetTask('WIDGET_UPDATE');

    expect(getServerTask('Buy milk').status).toBe('done');
    expect(getServerTask(NEW_TASK_FIELDS.title).status).toBe('open');
  });

  test('records one completion when the open app completes the same occurrence', async () => {
    const { client, getServerTask, getCompletions } = await createColdDevice();
    await client.start();
    setAppState('active');

    const task = tapComplete('Water plants');
    client.commands.completeTask(getServerTask('Water plants').id, '2027-01-13');
    await task;

    expect(getCompletions()).toHaveLength(1);
  });
});
