import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App, createAppDependencies } from '../../../App';
import { createListBuilder, type ListBuilder } from '../../../dev/sampleData/listBuilder';
import { TAB_ROLE } from '../../../src/components/TabBar';
import { updateSession } from '../../../src/store/sessionTransitions';
import { createClient, type Client } from '../../../src/sync/client';
import { createFakeDevice, type FakeDevice } from '../fakes/fakeDevice';
import { createFakeServer, type FakeServer } from '../fakes/fakeServer';
import { createFakeServices } from '../fakes/fakeServices';
import { LIST_ID, MEMBER_ID, NOW_MS, PARTNER_ID } from '../fixtures/factories';

// Importing this module installs fake timers for each test of the file.
beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.clearAllTimers());

interface TestEnvironment {
  server: FakeServer;
  device: FakeDevice;
  services: ReturnType<typeof createFakeServices>;
}

export interface RenderOptions {
  displayName?: string;
  /** Null for a solo list. */
  partnerName?: string | null;
  isScreenReaderEnabled?: boolean;
  /** Fills the list on the server before the launch. */
  buildList?: (builder: ListBuilder) => void;
  /** Adjusts the server, the device or the services before the launch. */
  prepareLaunch?: (environment: TestEnvironment) => void;
}

/** Advances the fake timers, and lets promises and renders finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressByRole(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressTab(name: string) {
  return pressByRole(TAB_ROLE, name);
}

export function getTask(client: Client, title: string) {
  const task = [...client.listStore.getState().tasks.values()].find((task) => task.title === title);
  if (!task) throw new Error(`No task has the title "${title}"`);
  return task;
}

/** Launches the whole app as Maya, on a fake server that Sam's `partnerClient` also syncs with. */
export async function renderApp(options: RenderOptions = {}) {
  const { displayName = 'Maya', partnerName = 'Sam', isScreenReaderEnabled } = options;
  const partnerId = partnerName === null ? null : PARTNER_ID;
  const server = createFakeServer();
  server.writeMember(MEMBER_ID, { listId: LIST_ID, displayName });
  if (partnerName !== null) {
    server.writeMember(PARTNER_ID, { listId: LIST_ID, displayName: partnerName });
  }
  const builder = createListBuilder({
    listId: LIST_ID,
    memberId: MEMBER_ID,
    partnerId,
    nowMs: Date.now(),
    timeZone: 'UTC',
  });
  options.buildList?.(builder);
  server.writeRecords(builder.getRecords());

  const device = createFakeDevice(server, MEMBER_ID);
  const services = createFakeServices(device, { isScreenReaderEnabled });
  options.prepareLaunch?.({ server, device, services });
  const dependencies = createAppDependencies(services);
  const { client, feedbackStore } = dependencies;
  const partnerClient = createClient(createFakeDevice(server, PARTNER_ID).services);
  await partnerClient.start();

  render(<App dependencies={dependencies} />);
  await advanceTime();
  // The first load counts as the partner joining.
  act(() => client.listStore.setState((state) => updateSession(state, { partnerChange: null })));
  await advanceTime();

  function getAnnouncement() {
    return feedbackStore.getState().announcement?.text;
  }

  return { ...dependencies, server, device, services, partnerClient, getAnnouncement };
}

/** Launches the app and opens the tab `name`. */
export async function renderTab(name: string, options?: RenderOptions) {
  const app = await renderApp(options);
  await pressTab(name);
  await advanceTime();
  return app;
}
