import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, updateCurrentUser } from 'firebase/auth';

import { connectEmulators } from '../../../dev/connectEmulators';
import { FIRESTORE_PORT, LOOPBACK_HOST } from '../../../dev/endpoints';
import { SECOND_MS } from '../../../src/domain/dates/time';
import { parseRepeatPhrase } from '../../../src/domain/repeatPhrase';
import type { TaskFields } from '../../../src/domain/tasks/operation';
import { taskSchema, type Task } from '../../../src/domain/tasks/task';
import { createAuthService } from '../../../src/services/firebase/authService';
import type { FirebaseConnection } from '../../../src/services/firebase/connection';
import { createListDatabase } from '../../../src/services/firebase/listDatabase';
import { createMembershipApi } from '../../../src/services/firebase/membershipApi';
import type { Scope } from '../../../src/services/server';
import type { SyncServices } from '../../../src/services/services';
import type { ListState } from '../../../src/store/listState';
import { selectAuthorizedScope, selectIsSynced } from '../../../src/store/syncSelectors';
import { createClient, type Client } from '../../../src/sync/client';
import { waitForState } from '../../../src/sync/timeout';
import { createFakeDevice, type FakeDevice } from '../fakes/fakeDevice';
import { createFakeServer } from '../fakes/fakeServer';
import { createTaskFields } from '../fixtures/factories';
import { startTcpProxy, type TcpProxy } from './tcpProxy';

// The benchmarks use this file too, so it has no Jest globals. Tests import emulatorClient.ts.

/** Covers the cold start of an emulated function. */
const WAIT_TIMEOUT_MS = 40 * SECOND_MS;

/** What one run of the app creates, and `restart` replaces. */
interface Launch {
  connection: FirebaseConnection;
  services: SyncServices;
  client: Client;
}

type DeviceHandles = Pick<
  FakeDevice,
  'storedEntries' | 'reportedErrors' | 'clockSettings' | 'enterForeground'
>;

/** The app's `Client` on the real Firebase adapters, with fake storage, clock and lifecycle. */
export interface EmulatorDevice extends Launch, DeviceHandles {
  /** Carries the Firestore traffic. Auth and the functions are always reachable. */
  proxy: TcpProxy;
  getState(): ListState;
  getScope(): Scope;
  /** Adds `text` as the add field would, repeat phrase included. Returns the task's id. */
  addTask(text: string, fields?: Partial<TaskFields>): string;
  /** Rejects after `timeoutMs`. */
  waitUntil(predicate: (state: ListState) => boolean, timeoutMs?: number): Promise<void>;
  /** Waits until the task listener is running and the server has every local change. */
  waitUntilSynced(): Promise<void>;
  /** Waits until the device has the server's copy of `taskId`, at `minVersion` or later. */
  waitForTask(taskId: string, minVersion?: number): Promise<Task>;
  /** Switches airplane mode: the network state that the device reports, and `proxy`. */
  setConnected(isConnected: boolean): void;
  /** Ends the app as a killed process would. The storage and the signed-in user stay. */
  stop(): Promise<void>;
  /** Stops the app if it is running, and starts it with an empty Firestore SDK cache. */
  restart(): Promise<void>;
  close(): Promise<void>;
}

function createLaunch(deviceServices: SyncServices, firestorePort: number): Launch {
  const connection = connectEmulators({
    host: LOOPBACK_HOST,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
    firestorePort,
  });
  const services: SyncServices = {
    ...deviceServices,
    createId: () => randomUUID(),
    auth: createAuthService(connection.auth),
    database: createListDatabase(connection.firestore, deviceServices.crashReporter),
    membershipApi: createMembershipApi(connection.functions),
  };
  return { connection, services, client: createClient(services) };
}

function describeDevice(device: EmulatorDevice): string {
  const { user, session, queue, cursors, taskBatchCount, isServerReachable } = device.getState();
  const state = { user, session, queue, cursors, taskBatchCount, isServerReachable };
  return JSON.stringify({ ...state, reportedErrors: device.reportedErrors.map(String) });
}

/** Creates a fresh install that has not been started. The caller must `close` it. */
export async function createEmulatorDevice(): Promise<EmulatorDevice> {
  const { services, network, ...handles } = createFakeDevice(createFakeServer(), 'emulator');
  const proxy = await startTcpProxy(FIRESTORE_PORT);
  let isStopped = false;

  const device: EmulatorDevice = {
    ...handles,
    ...createLaunch(services, proxy.port),
    proxy,
    getState: () => device.client.listStore.getState(),
    getScope() {
      const scope = selectAuthorizedScope(device.getState());
      if (scope === null) throw new Error('The device has no signed-in member');
      return scope;
    },
    addTask(text, fields) {
      const taskFields = createTaskFields({ ...parseRepeatPhrase(text), ...fields });
      const [taskId] = device.client.commands.addTasks([taskFields]);
      if (taskId === undefined) throw new Error(`addTasks returned no id for "${text}"`);
      return taskId;
    },
    async waitUntil(predicate, timeoutMs = WAIT_TIMEOUT_MS) {
      if (await waitForState(device.client.listStore, predicate, timeoutMs)) return;
      const summary = describeDevice(device);
      throw new Error(`${String(predicate)} is false after ${timeoutMs} ms: ${summary}`);
    },
    waitUntilSynced: () =>
      device.waitUntil(
        (state) =>
          selectIsSynced(state) &&
          state.queue.length === 0 &&
          state.cursors !== null &&
          state.taskBatchCount > 0,
      ),
    async waitForTask(taskId, minVersion = 1) {
      await device.waitUntil(
        (state) => (state.confirmedTasks.get(taskId)?.version ?? 0) >= minVersion,
      );
      return taskSchema.parse(device.getState().confirmedTasks.get(taskId));
    },
    setConnected(isConnected) {
      proxy.setMode(isConnected ? 'forwarding' : 'refusing');
      network.setConnected(isConnected);
    },
    async stop() {
      if (isStopped) return;
      isStopped = true;
      device.client.stop();
      await device.client.waitForWrites();
      await deleteApp(device.connection.app);
    },
    async restart() {
      const user = device.connection.auth.currentUser;
      await device.stop();
      Object.assign(device, createLaunch(services, proxy.port));
      isStopped = false;
      await updateCurrentUser(device.connection.auth, user);
      await device.client.start();
    },
    async close() {
      // `deleteApp` waits for a commit in progress, which never ends on a silent connection.
      proxy.setMode('forwarding');
      await device.stop();
      await proxy.close();
    },
  };
  return device;
}

/** Joins `joiner` to the list of `inviter` by code, and waits until each device shows the other. */
export async function pairDevices(inviter: EmulatorDevice, joiner: EmulatorDevice): Promise<void> {
  await Promise.all([inviter.waitUntilSynced(), joiner.waitUntilSynced()]);
  const { code } = await inviter.services.membershipApi.createInvite({});
  await joiner.services.membershipApi.joinList({ code, mergeStrategy: 'merge' });
  for (const device of [inviter, joiner]) {
    await device.waitUntil((state) => state.session.partner !== null && state.cursors !== null);
  }
}
