import {
  createEvent,
  createListState,
  createOperation,
  createTask,
  NOW_MS,
  TASK_ID,
} from '../../tests/support/fixtures/factories';
import { applyOperations, attributeToPartner } from '../../tests/support/fixtures/reducer';
import { DAY_MS } from '../domain/dates/time';
import {
  evictHistory,
  mergeRecords,
  receiveEvents,
  receiveTasks,
  replaceRecords,
} from './cacheTransitions';
import { acknowledgeOperation, enqueueOperations } from './queueTransitions';

const completion = createOperation('complete');
const { task: doneTask } = applyOperations(createTask(), completion);

describe('merging records', () => {
  test.each([
    [1, 'Cached'],
    [2, 'Cached'],
    [3, 'Received'],
  ])('of version %i over version 2 shows the title %s', (version, expectedTitle) => {
    const state = createListState({ tasks: [createTask({ version: 2, title: 'Cached' })] });

    const result = receiveTasks(state, [createTask({ version, title: 'Received' })], NOW_MS);

    expect(result.tasks.get(TASK_ID)?.title).toBe(expectedTitle);
  });

  test('replays the queue over the received task', () => {
    const operations = [createOperation('edit', { changes: { notes: 'Queued' } })];
    const state = createListState({ tasks: [createTask()], operations });

    const result = receiveTasks(state, [createTask({ version: 2, title: 'Received' })], NOW_MS);

    expect(result.tasks.get(TASK_ID)).toMatchObject({ title: 'Received', notes: 'Queued' });
  });

  test('does not replay a committed completion over the partner’s Untick', () => {
    const { task } = applyOperations(
      createTask(),
      completion,
      attributeToPartner(createOperation('uncomplete')),
    );
    const state = createListState({
      tasks: [doneTask],
      events: [createEvent()],
      operations: [completion],
    });

    const result = receiveTasks(state, [{ ...task, syncedAt: NOW_MS + 1 }], NOW_MS);

    expect(result.tasks.get(TASK_ID)?.status).toBe('open');
  });

  test('keeps a queued Undo visible when the completed task arrives without its event', () => {
    const operations = [completion, createOperation('uncomplete', { isRetraction: true })];
    const state = createListState({ tasks: [createTask()], operations });

    expect(receiveTasks(state, [doneTask], NOW_MS).tasks.get(TASK_ID)?.status).toBe('open');
  });

  test('caches only the events that Done needs', () => {
    const events = [createEvent({ id: 'edit', kind: 'edited' }), createEvent({ id: 'complete' })];

    const result = mergeRecords(createListState(), { tasks: [], events });

    expect([...result.confirmedEvents.keys()]).toEqual(['complete']);
  });

  test('marks only the partner’s changes as remote', () => {
    const state = createListState({ tasks: [createTask()], operations: [completion] });

    const result = receiveTasks(state, [doneTask, createTask({ id: 'remote' })], NOW_MS);

    expect(result.remotelyChangedTaskIds).toEqual(['remote']);
  });
});

test('keeps the identity of a queued task while another task changes', () => {
  const operations = [createOperation('add', { taskId: 'other' })];
  const state = createListState({ tasks: [createTask()], operations });

  expect(enqueueOperations(state, [completion]).tasks.get('other')).toBe(state.tasks.get('other'));
});

describe('the cursors', () => {
  test('follow the highest syncedAt of the task listener', () => {
    const state = receiveTasks(createListState(), [createTask({ syncedAt: 20 })], NOW_MS);

    const result = receiveTasks(state, [createTask({ id: 'older', syncedAt: 10 })], NOW_MS + 1);

    expect(result.cursors).toEqual({ tasks: 20, events: 0, lastSyncAt: NOW_MS + 1 });
  });

  test('follow the event listener separately', () => {
    const result = receiveEvents(createListState(), [createEvent({ syncedAt: 30 })]);

    expect(result.cursors).toMatchObject({ tasks: 0, events: 30 });
  });

  test('ignore the result of a commit', () => {
    const state = createListState({ tasks: [createTask()], operations: [completion] });

    const result = acknowledgeOperation(state, completion, {
      task: doneTask,
      event: createEvent(),
    });

    expect(result.cursors).toBe(state.cursors);
  });
});

describe('a full load', () => {
  const records = { tasks: [createTask({ id: 'loaded' })], events: [] };
  const staleState = createListState({ tasks: [createTask({ id: 'purged' })] });

  test.each([
    { name: 'removes a task that it lacks', state: staleState, expectedIds: ['loaded'] },
    {
      name: 'keeps a queued add',
      state: enqueueOperations(staleState, [createOperation('add')]),
      expectedIds: ['loaded', TASK_ID],
    },
    {
      name: 'keeps a task that was committed while it ran',
      state: mergeRecords(staleState, { tasks: [createTask()], events: [] }),
      expectedIds: ['loaded', TASK_ID],
    },
  ])('$name', ({ state, expectedIds }) => {
    const result = replaceRecords(state, records, staleState.confirmedTasks, NOW_MS);

    expect([...result.tasks.keys()].sort()).toEqual(expectedIds);
  });
});

describe('eviction', () => {
  const history = { tasks: [doneTask], events: [createEvent()] };

  test.each([
    [32, 1],
    [33, 0],
  ])('after %i days leaves %i done task with its event', (dayCount, expectedCount) => {
    const result = evictHistory(createListState(history), NOW_MS + dayCount * DAY_MS);

    expect([result.tasks.size, result.confirmedEvents.size]).toEqual([
      expectedCount,
      expectedCount,
    ]);
  });

  test('keeps an open task of any age', () => {
    const state = createListState({ tasks: [createTask()] });

    expect(evictHistory(state, NOW_MS + 3650 * DAY_MS).tasks.size).toBe(1);
  });

  test('keeps the records that a queued operation needs', () => {
    const state = createListState({ ...history, operations: [createOperation('uncomplete')] });

    expect(evictHistory(state, NOW_MS + 33 * DAY_MS).tasks.get(TASK_ID)?.status).toBe('open');
  });

  test('dates an event by the server’s clock', () => {
    const state = createListState({ events: [createEvent({ at: NOW_MS + 5 * DAY_MS })] });

    expect(evictHistory(state, NOW_MS + 33 * DAY_MS).confirmedEvents.size).toBe(0);
  });
});
