import './fakeLauncher';

import { createListBuilder, type ListBuilder } from '../../dev/sampleData/listBuilder';
import { WidgetConfigurationRoot } from '../../src/screens/widgetConfiguration/WidgetConfigurationRoot';
import { createFeedbackStore } from '../../src/store/feedbackStore';
import { createClient } from '../../src/sync/client';
import { createNotificationController } from '../../src/sync/notificationController';
import { registerWidget } from '../../src/widget/registerWidget';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { createFakeServer } from './fakeServer';
import { createFakeServices } from './fakeServices';

const IDS = { listId: 'list', memberId: 'maya', partnerId: 'sam' };

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 13, 9, 41) }));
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
  server.writeMember(IDS.memberId, { listId: IDS.listId, displayName: 'Maya' });
  if (hasPartner) server.writeMember(IDS.partnerId, { listId: IDS.listId, displayName: 'Sam' });
  const builder = createListBuilder({ ...IDS, nowMs: Date.now(), timeZone: 'UTC' });
  buildList(builder);
  server.writeRecords(builder.getRecords());

  const device = createFakeDevice(server, IDS.memberId);
  const partnerClient = createClient(createFakeDevice(server, IDS.partnerId).services);
  await partnerClient.start();
  const firstClient = createClient(device.services);
  if (hasLaunched) await firstClient.start();
  await jest.advanceTimersByTimeAsync(0);
  firstClient.stop();

  const { tasks, events } = server.getList(IDS.listId);
  return {
    ...startHeadlessProcess(device),
    server,
    device,
    partnerClient,
    getServerTask: (title: string) => [...tasks.values()].find((task) => task.title === title)!,
    getCompletions: () => [...events.values()].filter((event) => event.kind === 'completed'),
  };
}
