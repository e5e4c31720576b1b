import { selectIsOffline } from '../../../src/store/syncSelectors';
import {
  installClient,
  startClient,
  startPairedClients,
} from '../../support/emulator/emulatorClient';
import { getTaskReference, readEvents } from './serverState';

describe('in airplane mode', () => {
  test('sends the queue on reconnect after a restart', async () => {
    const [maya, sam] = await startPairedClients();
    maya.setConnected(false);
    const taskId = maya.addTask('Buy milk');
    maya.client.commands.completeTask(taskId, null);
    await maya.restart();

    maya.setConnected(true);

    expect(await sam.waitForTask(taskId, 2)).toMatchObject({ status: 'done' });
  });

  test('receives the changes of the partner on reconnect', async () => {
    const [maya, sam] = await startPairedClients();
    maya.setConnected(false);
    const taskId = sam.addTask('Buy milk');
    await sam.waitUntilSynced();

    maya.setConnected(true);

    expect(await maya.waitForTask(taskId)).toMatchObject({ title: 'Buy milk' });
  });

  test('delivers a new display name to the partner on reconnect after a restart', async () => {
    const [maya, sam] = await startPairedClients();
    maya.setConnected(false);
    maya.client.updateProfile({ displayName: 'May' });
    await maya.restart();

    maya.setConnected(true);
    await sam.waitUntil((state) => state.session.partner?.displayName !== 'Maya');

    expect(sam.getState().session.partner?.displayName).toBe('May');
  });

  test('assigns a task of the first launch to the member that is created later', async () => {
    const maya = await installClient();
    maya.setConnected(false);
    await maya.client.start();
    const taskId = maya.addTask('Buy milk', { assignee: 'me' });

    maya.setConnected(true);
    await maya.waitUntilSynced();

    const snapshot = await getTaskReference(maya, taskId).get();
    expect(snapshot.get('assignee')).toBe(maya.getScope().memberId);
  });
});

describe('in an outage that the device does not report', () => {
  test.each([
    ['a refused connection', 'refusing'],
    ['the timeout of a silent connection', 'silent'],
  ] as const)('commits an operation once after %s', async (_description, mode) => {
    const maya = await startClient();
    maya.proxy.setMode(mode);
    const taskId = maya.addTask('Buy milk');
    await maya.waitUntil(selectIsOffline);

    maya.proxy.setMode('forwarding');
    await maya.waitUntilSynced();

    expect(await readEvents(maya)).toMatchObject([{ kind: 'added', taskId }]);
    expect(maya.reportedErrors).toEqual([]);
  });

  test('does not count a failed commit against its operation', async () => {
    const maya = await startClient();
    maya.proxy.setMode('refusing');

    maya.addTask('Buy milk');
    await maya.waitUntil(selectIsOffline);

    expect(maya.getState().queue).toMatchObject([{ attempts: 0 }]);
  });

  test('keeps the stored tasks when the listeners emit from an empty cache', async () => {
    const maya = await startClient();
    const taskId = maya.addTask('Buy milk');
    await maya.waitUntilSynced();
    maya.proxy.setMode('refusing');

    await maya.restart();
    // With an empty queue, only a snapshot from the cache sets the offline state.
    await maya.waitUntil(selectIsOffline);

    expect([...maya.getState().tasks.keys()]).toEqual([taskId]);
    expect(maya.getState().taskBatchCount).toBe(0);
  });

  test('keeps the stored session when the listeners emit from an empty cache', async () => {
    const [maya] = await startPairedClients();
    const { user, session } = maya.getState();
    maya.proxy.setMode('refusing');

    await maya.restart();
    await maya.waitUntil(selectIsOffline);

    expect(maya.getState()).toMatchObject({ user, session });
  });
});
