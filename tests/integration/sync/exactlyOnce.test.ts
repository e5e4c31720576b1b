import { ServerError } from '../../../src/domain/serverError';
import { selectIsOffline } from '../../../src/store/syncSelectors';
import { startClient, startPairedClients } from '../../support/emulator/emulatorClient';
import type { EmulatorDevice } from '../../support/emulator/emulatorDevice';
import { readEvents } from './serverState';

/** Runs `enqueueOperation`. Its commit succeeds, and `device` goes offline before the response. */
async function commitWithoutResponse<Result>(
  device: EmulatorDevice,
  enqueueOperation: () => Result,
): Promise<Result> {
  await device.waitUntilSynced();
  const { database } = device.services;
  const { commitOperation } = database;
  jest.spyOn(database, 'commitOperation').mockImplementationOnce(async (scope, operation) => {
    await commitOperation(scope, operation);
    device.setConnected(false);
    throw new ServerError({ code: 'unreachable' }, 'The response was lost');
  });
  const result = enqueueOperation();
  await device.waitUntil((state) => selectIsOffline(state) && state.queue.length === 1);
  return result;
}

async function restartOnline(device: EmulatorDevice) {
  await device.stop();
  device.setConnected(true);
  await device.restart();
  await device.waitUntilSynced();
}

async function readEventKinds(device: EmulatorDevice) {
  return (await readEvents(device)).map((event) => event.kind);
}

test('applies an add once when the app restarts after a lost response', async () => {
  const maya = await startClient();
  await commitWithoutResponse(maya, () => maya.addTask('Buy milk'));

  await restartOnline(maya);

  expect(await readEventKinds(maya)).toEqual(['added']);
});

test('does not repeat a completion that the partner reverted after its response was lost', async () => {
  const [maya, sam] = await startPairedClients();
  const taskId = maya.addTask('Buy milk');
  await commitWithoutResponse(maya, () => maya.client.commands.completeTask(taskId, null));
  const { completionId } = await sam.waitForTask(taskId, 2);
  sam.client.commands.uncompleteTask(taskId, completionId!);
  await sam.waitUntilSynced();

  await restartOnline(maya);

  expect(await readEventKinds(maya)).toEqual(['added', 'completed', 'uncompleted']);
  expect(maya.getState().tasks.get(taskId)?.status).toBe('open');
});

test('reverts a completion that is undone after its response was lost', async () => {
  const maya = await startClient();
  const taskId = maya.addTask('Buy milk');
  const { commands } = maya.client;
  const completion = await commitWithoutResponse(maya, () => commands.completeTask(taskId, null));

  commands.undoOperation(completion!);
  await restartOnline(maya);

  expect(await readEventKinds(maya)).toEqual(['added', 'completed', 'uncompleted']);
});
