import '../fakes/fakeLauncher';

import { createListBuilder, type ListBuilder } from '../../../dev/sampleData/listBuilder';
import { WidgetConfigurationRoot } from '../../../src/screens/widgetConfiguration/WidgetConfigurationRoot';
import { createFeedbackStore } from '../../../src/store/feedbackStore';
import { createClient } from '../../../src/sync/client';
import { createNotificationController } from '../../../src/sync/notifications/notificationController';
import { registerWidget } from '../../../src/widget/registerWidget';
import { createFakeDevice, type FakeDevice } from '../fakes/fakeDevice';
import { createFakeServer } from '../fakes/fakeServer';
import { createFakeServices } from '../fakes/fakeServices';
import { LIST_ID, MEMBER_ID, MEMBER_IDS, NOW_MS, PARTNER_ID } from '../fixtures/factories';

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.clearAllTimers());

function addTaskForEachAssignee(builder: ListBuilder) {
  builder.addTask('Buy milk');
  builder.addTask('Return the parcel', { assignee: 'partner' });
  builder.addTask('Water plants every day', { assignee: 'me' });
}

/** Loads the entry module without the app's root, as Android does for a widget event. */
export function startHeadlessProcess(device: FakeDevice) {
  const services = createFakeServices(device);
  const client = createClient(services);
  const notifications = createNotificationController(client, services);
  const dependencies = { services, client, notifications, feedbackStore: createFeedbackStore() };
  registerWidget(dependencies, WidgetConfigurationRoot);
  return dependencies;
}

/** Creates Maya's phone with the app closed, on a list that Sam's `partnerClient` syncs with. */
export async function createWidgetDevice({
  buildList = addTaskForEachAssignee,
  hasLaunched = true,
  hasPartner = true,
} = {}) {
  const server = createFakeServer();
  server.writeMember(MEMBER_ID, { listId: LIST_ID, displayName: 'Maya' });
  if (hasPartner) server.writeMember(PARTNER_ID, { listId: LIST_ID, displayName: 'Sam' });
  const builder = createListBuilder({
    ...MEMBER_IDS,
    listId: LIST_ID,
    nowMs: Date.now(),
    timeZone: 'UTC',
  });
  buildList(builder);
  server.writeRecords(builder.getRecords());

  const device = createFakeDevice(server, MEMBER_ID);
  const partnerClient = createClient(createFakeDevice(server, PARTNER_ID).services);
  await partnerClient.start();
  const firstClient = createClient(device.services);
  if (hasLaunched) await firstClient.start();
  await jest.advanceTimersByTimeAsync(0);
  firstClient.stop();

  const { tasks, events } = server.getList(LIST_ID);
  return {
    ...startHeadlessProcess(device),
    server,
    device,
    partnerClient,
    getServerTask: (title: string) => [...tasks.values()].find((task) => task.title === title)!,
    getCompletions: () => [...events.values()].filter((event) => event.kind === 'completed'),
  };
}
