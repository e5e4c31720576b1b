import type { TaskFields } from '../../../src/domain/tasks/operation';
import { selectDoneEntries } from '../../../src/store/doneSelectors';
import { createClient } from '../../../src/sync/client';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createFakeServer, type FakeServer } from '../fakes/fakeServer';
import { createFakeStorage } from '../fakes/fakeStorage';
import { createTaskFields, LIST_ID, MEMBER_ID, NOW_MS, PARTNER_ID } from '../fixtures/factories';

// Importing this module installs fake timers that start at NOW_MS.
beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.clearAllTimers());

export type SyncDevice = ReturnType<typeof createSyncDevice>;

/** Advances the fake timers, and lets every request without a delay finish. */
export async function advanceClock(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** A fake device that runs a real client, which can crash and launch again on the same storage. */
export function createSyncDevice(server: FakeServer, name: string) {
  const device = createFakeDevice(server, name);
  const storageFaults = { isFull: false, writeCountBeforeCrash: Infinity };
  let appProcess = createAppProcess();

  function createAppProcess() {
    const status = { isRunning: true };
    const client = createClient({
      ...device.services,
      storage: createFakeStorage(device.storedEntries, () => {
        if (status.isRunning && storageFaults.writeCountBeforeCrash-- === 0) killApp();
        if (!status.isRunning) throw new Error('The process has ended');
        if (storageFaults.isFull) throw new RangeError('The storage is full');
      }),
      crashReporter: {
        reportError(error) {
          if (status.isRunning) device.reportedErrors.push(error);
        },
      },
    });
    return { client, status };
  }

  /** Ends the process at once: a write that has not reached the storage is lost. */
  function killApp() {
    storageFaults.writeCountBeforeCrash = Infinity;
    appProcess.status.isRunning = false;
    appProcess.client.stop();
  }

  async function launchApp() {
    killApp();
    appProcess = createAppProcess();
    await appProcess.client.start();
    await advanceClock();
  }

  function getState() {
    return appProcess.client.listStore.getState();
  }

  function getTask(taskId: string) {
    return getState().tasks.get(taskId)!;
  }

  return {
    ...device,
    name,
    storageFaults,
    get client() {
      return appProcess.client;
    },
    get commands() {
      return appProcess.client.commands;
    },
    isRunning: () => appProcess.status.isRunning,
    killApp,
    launchApp,
    getState,
    getTask,
    getTitles: () => [...getState().tasks.values()].map((task) => task.title).sort(),
    getDoneEntries: () => selectDoneEntries(getState()),
    addTask: (fields: Partial<TaskFields> = {}) =>
      appProcess.client.commands.addTasks([createTaskFields(fields)])[0]!,
    completeTask: (taskId: string) =>
      appProcess.client.commands.completeTask(taskId, getTask(taskId).nextDueAt)!,
    skipTask: (taskId: string) =>
      appProcess.client.commands.skipTask(taskId, getTask(taskId).nextDueAt!)!,
    postponeTask: (taskId: string, date: string) =>
      appProcess.client.commands.postponeTask(taskId, getTask(taskId).nextDueAt!, date)!,
  };
}

/** Launches the apps of Maya and Sam, who share an empty list. */
export async function launchPair() {
  const server = createFakeServer();
  server.writeMember(MEMBER_ID, { listId: LIST_ID, displayName: 'Maya' });
  server.writeMember(PARTNER_ID, { listId: LIST_ID, displayName: 'Sam' });
  const maya = createSyncDevice(server, MEMBER_ID);
  const sam = createSyncDevice(server, PARTNER_ID);
  await maya.launchApp();
  await sam.launchApp();
  return { server, list: server.getList(LIST_ID), maya, sam };
}
