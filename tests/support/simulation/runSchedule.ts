import { DAY_MS, MINUTE_MS } from '../../../src/domain/dates/time';
import type { Operation } from '../../../src/domain/tasks/operation';
import type { AppliedOperation } from '../../../src/store/taskCommands';
import { createClient } from '../../../src/sync/client';
import { advanceClock, launchPair, type SyncDevice } from '../devices/syncDevice';
import { NOW_MS } from '../fixtures/factories';
import type { SimulationSchedule, Step } from './steps';
import { runTaskAction } from './userActions';

/** Longer than a timeout followed by the longest retry delay. */
const RECOVERY_DURATION_MS = 7 * MINUTE_MS;

export type SimulationResult = Awaited<ReturnType<typeof runSchedule>>;

function setConnection({ network }: SyncDevice, connection: string) {
  network.setServerReachable(connection !== 'unreachable');
  network.setConnected(connection !== 'airplaneMode');
}

/** Asserts that the storage of `device` holds each task of `operations` that is too new to evict. */
async function expectStoredAdds(device: SyncDevice, operations: Operation[]) {
  const client = createClient(device.services);
  await client.loadStoredData();
  const { tasks } = client.listStore.getState();
  const recentAdds = operations.filter(
    ({ kind, at }) => kind === 'add' && Date.now() - at < 25 * DAY_MS,
  );
  expect(recentAdds.filter(({ taskId }) => !tasks.has(taskId))).toEqual([]);
}

function removeFaults({ network, storageFaults, clockSettings }: SyncDevice) {
  storageFaults.isFull = false;
  storageFaults.writeCountBeforeCrash = Infinity;
  clockSettings.skewMs = 0;
  network.clearFaults();
  network.pausedListeners.setValue([]);
  network.setServerReachable(true);
  network.setConnected(true);
}

/** Runs `schedule` on two real clients, removes every fault, and lets them recover unaided. */
export async function runSchedule(schedule: SimulationSchedule) {
  jest.clearAllTimers();
  jest.setSystemTime(NOW_MS);
  const pair = await launchPair();
  const devices = [pair.maya, pair.sam];
  const undoOffers = new Map<SyncDevice, AppliedOperation[]>();
  /** The operations that a client has reported as stored, through `waitForWrites`. */
  const savedOperations = new Map(devices.map((device) => [device, new Set<Operation>()]));
  /** The operations that Undo or Discard may have removed from a queue. */
  const withdrawnIds = new Set<string>();
  const receivedOperations = new Map<string, Operation>();

  const { commitOperation } = pair.server;
  pair.server.commitOperation = (scope, operation) => {
    receivedOperations.set(operation.id, operation);
    return commitOperation(scope, operation);
  };

  async function trackSaves(device: SyncDevice) {
    const { client } = device;
    const { queue } = device.getState();
    await client.waitForWrites();
    if (client !== device.client || !device.isRunning() || device.getState().isStorageFull) return;
    for (const entry of queue) savedOperations.get(device)!.add(entry.op);
  }

  function getExpectedOperations(device: SyncDevice) {
    return [...savedOperations.get(device)!].filter(({ id }) => !withdrawnIds.has(id));
  }

  function discardOldestTask(device: SyncDevice) {
    const { queue } = device.getState();
    const taskId = queue[0]?.op.taskId;
    if (taskId === undefined) return;
    for (const entry of queue) if (entry.op.taskId === taskId) withdrawnIds.add(entry.id);
    device.commands.discardOperations(taskId);
  }

  function undoLastAction(device: SyncDevice) {
    const applied = undoOffers.get(device)?.pop();
    if (applied === undefined) return;
    withdrawnIds.add(applied.operation.id);
    device.commands.undoOperation(applied);
  }

  async function restartApp(device: SyncDevice) {
    undoOffers.delete(device);
    await expectStoredAdds(device, getExpectedOperations(device));
    await device.launchApp();
  }

  function runAction(device: SyncDevice, action: Step['action']) {
    switch (action.kind) {
      case 'setConnection':
        return setConnection(device, action.connection);
      case 'injectFault':
        return device.network.injectFault(action.fault);
      case 'pauseListeners':
        return device.network.pausedListeners.setValue(action.names);
      case 'restart':
        return device.killApp();
      case 'scheduleCrash':
        device.storageFaults.writeCountBeforeCrash = action.writeCount;
        return;
      case 'setStorageFull':
        device.storageFaults.isFull = action.isFull;
        return;
      case 'enterForeground':
        return device.enterForeground();
      case 'advanceDays':
        return jest.setSystemTime(Date.now() + action.dayCount * DAY_MS);
      case 'setClockSkew':
        device.clockSettings.skewMs = action.skewMs;
        return;
      case 'add':
        device.commands.addTasks(action.fieldsList);
        return;
      case 'undo':
        return undoLastAction(device);
      case 'discard':
        return discardOldestTask(device);
      default: {
        const applied = runTaskAction(device, action);
        if (applied) undoOffers.set(device, [...(undoOffers.get(device) ?? []), applied]);
      }
    }
  }

  pair.maya.commands.addTasks(schedule.initialTasks);
  await advanceClock();
  setConnection(pair.maya, schedule.initialConnections.maya);
  setConnection(pair.sam, schedule.initialConnections.sam);
  for (const { deviceName, action, delayMs } of schedule.steps) {
    const device = pair[deviceName];
    if (!device.isRunning()) await restartApp(device);
    runAction(device, action);
    void trackSaves(device);
    if (delayMs !== null) await advanceClock(delayMs);
  }

  for (const device of devices) {
    removeFaults(device);
    if (!device.isRunning()) await restartApp(device);
  }
  await advanceClock(RECOVERY_DURATION_MS);

  const expectedOperations = devices.flatMap(getExpectedOperations);
  return { list: pair.list, devices, expectedOperations, receivedOperations };
}
