import { advanceClock, launchPair } from '../../../tests/support/devices/syncDevice';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../domain/dates/time';
import { getRecordKey } from '../../store/persistence/cacheStorage';
import { COMMIT_TIMEOUT_MS } from '../engine/queueWorker';

async function launchPairWithTask() {
  const pair = await launchPair();
  const taskId = pair.maya.addTask();
  await advanceClock();
  const getEventKinds = () => [...pair.list.events.values()].map((event) => event.kind);
  return { ...pair, taskId, getEventKinds };
}

test('keeps an edit of a value that a clock one day ahead has stamped', async () => {
  const { maya, sam, taskId } = await launchPairWithTask();
  sam.clockSettings.skewMs = DAY_MS;
  sam.commands.editTask(taskId, { title: 'From Sam' });
  await advanceClock();

  maya.commands.editTask(taskId, { title: 'From Maya' });
  await advanceClock();

  expect([maya.getTitles(), sam.getTitles()]).toEqual([['From Maya'], ['From Maya']]);
});

test('applies a completion once when the app restarts after a lost response', async () => {
  const { list, maya, sam, taskId, getEventKinds } = await launchPairWithTask();
  maya.network.injectFault({ isResponseLost: true });
  maya.completeTask(taskId);
  await advanceClock();

  await maya.launchApp();

  expect(list.tasks.get(taskId)).toMatchObject({ status: 'done', version: 2 });
  expect(getEventKinds()).toEqual(['added', 'completed']);
  expect(maya.getState().queue).toEqual([]);
  for (const device of [maya, sam]) expect(device.getDoneEntries()).toHaveLength(1);
});

test('does not repeat a completion that the partner unticked before its retry', async () => {
  const { maya, sam, taskId } = await launchPairWithTask();
  maya.network.injectFault({ isResponseLost: true });
  const { operation } = maya.completeTask(taskId);
  await advanceClock();

  sam.commands.uncompleteTask(taskId, operation.id);
  await advanceClock(MINUTE_MS);

  for (const device of [maya, sam]) expect(device.getTask(taskId).status).toBe('open');
});

test.each([
  { name: 'whose response was lost', fault: { isResponseLost: true } },
  { name: 'that is in flight', fault: { requestDelayMs: SECOND_MS } },
  { name: 'that arrives after its retry', fault: { requestDelayMs: 2 * COMMIT_TIMEOUT_MS } },
])('undoes a completion $name', async ({ fault }) => {
  const { maya, sam, taskId } = await launchPairWithTask();
  maya.network.injectFault(fault);
  const completion = maya.completeTask(taskId);
  await advanceClock();

  maya.commands.undoOperation(completion);
  await advanceClock(MINUTE_MS);

  for (const device of [maya, sam]) {
    expect(device.getTask(taskId).status).toBe('open');
    expect(device.getDoneEntries()).toEqual([]);
  }
});

test.each(['tasks', 'events'] as const)(
  'shows a completion steadily while its response and the %s listener lag',
  async (listenerName) => {
    const { maya, taskId } = await launchPairWithTask();
    const views = new Set<string>();
    maya.network.pausedListeners.setValue([listenerName]);
    maya.network.injectFault({ responseDelayMs: SECOND_MS });
    maya.client.listStore.subscribe(() => {
      views.add(`${maya.getTask(taskId).status}, ${maya.getDoneEntries().length} in Done`);
    });

    maya.completeTask(taskId);
    await advanceClock(SECOND_MS);

    expect([...views]).toEqual(['done, 1 in Done']);
  },
);

test('drops an operation on a purged task', async () => {
  const { list, maya, taskId } = await launchPairWithTask();
  list.tasks.delete(taskId);

  maya.completeTask(taskId);
  await advanceClock();

  expect(list.tasks.size).toBe(0);
  expect(maya.getState()).toMatchObject({ queue: [], tasks: new Map() });
  expect(maya.getDoneEntries()).toEqual([]);
  expect(maya.reportedErrors).toEqual([]);
});

test('reloads a stored task that fails to parse', async () => {
  const { maya, taskId } = await launchPairWithTask();
  await advanceClock(5 * MINUTE_MS);
  maya.addTask({ title: 'Newer than the overlap' });
  await advanceClock();
  maya.storedEntries.set(getRecordKey('tasks', maya.getTask(taskId)), '{');

  await maya.launchApp();

  expect(maya.getTitles()).toEqual(['Buy milk', 'Newer than the overlap']);
  expect(maya.reportedErrors).toHaveLength(1);
});

test('keeps the local tasks when the listener emits an empty batch', async () => {
  const { maya } = await launchPairWithTask();
  const subscribeToTasks = jest.spyOn(maya.services.database, 'subscribeToTasks');
  await maya.launchApp();
  const [, , observer] = subscribeToTasks.mock.lastCall!;

  observer.onValue([]);

  expect(maya.getTitles()).toEqual(['Buy milk']);
});
