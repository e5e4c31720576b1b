import { collection, getDocsFromServer, query, where } from 'firebase/firestore';

import { DAY_MS } from '../../../src/domain/dates/time';
import { createClient } from '../../../src/sync/client';
import { createWidgetController } from '../../../src/widget/widgetController';
import type { WidgetModel } from '../../../src/widget/widgetModel';
import { startPairedClients } from '../../support/emulator/emulatorClient';
import type { EmulatorDevice } from '../../support/emulator/emulatorDevice';

const WIDGET_ID = 1;

/** Replaces the client of `device` with one that has loaded nothing, as in a new process. */
async function startHeadlessProcess(device: EmulatorDevice) {
  device.client.stop();
  await device.client.waitForWrites();
  device.client = createClient(device.services);
  const drawWidget = jest.fn(async (_widgetId: number, _model: WidgetModel) => {});
  const controller = createWidgetController({
    client: device.client,
    services: device.services,
    notifications: { flushReminders: async () => {} },
    host: {
      getPlacedWidgets: async () => [
        { widgetId: WIDGET_ID, size: { width: 350, height: 420, fontScale: 1 } },
      ],
      drawWidget,
      isAppInForeground: () => false,
      onAppBackground: () => {},
    },
  });
  return { ...controller, getDrawnRows: () => drawWidget.mock.lastCall![1].rows };
}

async function createSharedTask(text: string) {
  const [maya, sam] = await startPairedClients();
  const taskId = maya.addTask(text);
  await maya.waitUntilSynced();
  await sam.waitUntil((state) => state.tasks.has(taskId));
  const tap = { taskId, occurrenceDate: maya.getState().tasks.get(taskId)!.nextDueAt, rowIndex: 0 };
  return { maya, sam, tap };
}

async function fetchCompletionActors(device: EmulatorDevice) {
  const events = collection(
    device.connection.firestore,
    'lists',
    device.getScope().listId,
    'events',
  );
  const snapshot = await getDocsFromServer(query(events, where('kind', '==', 'completed')));
  return snapshot.docs.map((document) => document.get('actor'));
}

test('a completion with no app running reaches the partner exactly once', async () => {
  const { maya, sam, tap } = await createSharedTask('Buy milk');
  const widget = await startHeadlessProcess(maya);

  await widget.completeTask(WIDGET_ID, tap);
  maya.client.stop();

  await sam.waitUntil((state) => state.tasks.get(tap.taskId)?.status === 'done');
  expect(await fetchCompletionActors(sam)).toEqual([maya.getScope().memberId]);
});

test('a tap repeated in the next day’s process leaves the next occurrence open', async () => {
  const { maya, sam, tap } = await createSharedTask('Water plants every day');
  await (await startHeadlessProcess(maya)).completeTask(WIDGET_ID, tap);
  maya.clockSettings.skewMs = DAY_MS;

  await (await startHeadlessProcess(maya)).completeTask(WIDGET_ID, tap);

  expect(await fetchCompletionActors(sam)).toHaveLength(1);
});

test('an offline completion reaches the partner once with the next periodic update', async () => {
  const { maya, sam, tap } = await createSharedTask('Buy milk');
  maya.setConnected(false);
  await (await startHeadlessProcess(maya)).completeTask(WIDGET_ID, tap);
  const widget = await startHeadlessProcess(maya);
  maya.setConnected(true);

  await widget.refreshWidgets(WIDGET_ID);

  expect(await fetchCompletionActors(sam)).toEqual([maya.getScope().memberId]);
});

test('a refresh with no app running draws the partner’s new task', async () => {
  const [maya, sam] = await startPairedClients();
  const widget = await startHeadlessProcess(maya);
  sam.addTask('Return the parcel');
  await sam.waitUntilSynced();

  await widget.refreshWidgets();

  expect(widget.getDrawnRows()).toMatchObject([{ title: 'Return the parcel' }]);
});
