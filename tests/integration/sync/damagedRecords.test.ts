import { startClient } from '../../support/emulator/emulatorClient';
import { pairDevices, type EmulatorDevice } from '../../support/emulator/emulatorDevice';
import { getTaskReference, readEvents } from './serverState';

let maya: EmulatorDevice;
let taskId: string;

beforeEach(async () => {
  maya = await startClient('Maya');
  taskId = maya.addTask('Buy milk');
  await maya.waitUntilSynced();
});

describe('a task document that fails to parse', () => {
  beforeEach(() => getTaskReference(maya, taskId).update({ repeatMode: 'hourly' }));

  test('is left out of a load that has the other tasks', async () => {
    const otherTaskId = maya.addTask('Buy bread');
    const sam = await startClient('Sam');

    await pairDevices(maya, sam);

    expect([...sam.getState().tasks.keys()]).toEqual([otherTaskId]);
  });

  test('is reported without its text', async () => {
    await maya.restart();
    await maya.waitUntilSynced();

    const { path } = getTaskReference(maya, taskId);
    expect(maya.reportedErrors).toContainEqual(
      new Error(`Document ${path} has invalid repeatMode`),
    );
  });

  test('keeps its operation queued without blocking another task', async () => {
    maya.client.commands.completeTask(taskId, null);
    await maya.waitUntil((state) => state.queue.some((entry) => entry.attempts > 0));

    const otherTaskId = maya.addTask('Buy bread');
    await maya.waitUntil((state) => state.queue.length === 1);

    expect(maya.getState().queue).toMatchObject([{ op: { kind: 'complete', taskId } }]);
    expect((await getTaskReference(maya, otherTaskId).get()).exists).toBe(true);
  });
});

describe('an operation on a purged task', () => {
  beforeEach(async () => {
    await getTaskReference(maya, taskId).delete();
    maya.client.commands.editTask(taskId, { title: 'Buy bread' });
    await maya.waitUntilSynced();
  });

  test('leaves the queue without a write', async () => {
    expect((await getTaskReference(maya, taskId).get()).exists).toBe(false);
    expect(await readEvents(maya)).toMatchObject([{ kind: 'added' }]);
  });

  test('removes the task from the device', () => {
    expect(maya.getState().tasks.has(taskId)).toBe(false);
  });
});
