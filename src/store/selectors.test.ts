import {
  createEvent,
  createListState,
  createOperation,
  createTask,
  NOW_MS,
  TASK_ID,
} from '../../tests/support/fixtures/factories';
import { createCalendarRule } from '../../tests/support/fixtures/repeatRules';
import { DAY_MS } from '../domain/dates/time';
import { selectDoneEntries } from './doneSelectors';
import { changeProfile, clearSession } from './sessionTransitions';
import {
  selectAuthorizedScope,
  selectFailingTaskIds,
  selectHasLostCredentials,
  selectIsSynced,
} from './syncSelectors';
import { selectOpenTasks, selectTaskSections } from './taskSelectors';

describe('the List', () => {
  const repeat = createCalendarRule(1, 'week');

  test('orders tasks by creation time, then by id', () => {
    const tasks = [
      createTask({ id: 'b' }),
      createTask({ id: 'a' }),
      createTask({ id: 'c', createdAt: 0 }),
    ];

    expect(selectOpenTasks(createListState({ tasks })).map(({ id }) => id)).toEqual([
      'c',
      'a',
      'b',
    ]);
  });

  test.each([
    ['maya', 'me'],
    ['sam', 'partner'],
    ['either', 'either'],
    ['former-member', 'either'],
  ] as const)('puts a task of %s in the section %s', (assignee, section) => {
    const tasks = [createTask({ assignee })];

    expect(selectTaskSections(createListState({ tasks }))[section]).toEqual(tasks);
  });

  test.each([
    { name: 'done', task: createTask({ status: 'done' }) },
    { name: 'deleted', task: createTask({ status: 'deleted' }) },
    { name: 'not yet due', task: createTask({ repeat, nextDueAt: '2027-01-14' }) },
    { name: 'postponed', task: createTask({ repeat, postponedUntil: '2027-01-14' }) },
  ])('hides a task that is $name', ({ task }) => {
    expect(selectTaskSections(createListState({ tasks: [task] })).either).toEqual([]);
  });

  test('keeps its identity across an unrelated change', () => {
    const state = createListState({ tasks: [createTask()] });

    expect(selectTaskSections(changeProfile(state, { hasWidget: true }))).toBe(
      selectTaskSections(state),
    );
  });
});

describe('Done', () => {
  const tasks = [createTask({ completionId: 'complete' })];

  test.each([
    ['maya', 'me'],
    ['sam', 'partner'],
    ['former-member', 'formerMember'],
  ])('credits a completion by %s to %s', (actor, completedBy) => {
    const state = createListState({ tasks, events: [createEvent({ actor })] });

    expect(selectDoneEntries(state)).toMatchObject([{ completedBy }]);
  });

  test.each([
    { name: 'before', events: [] },
    { name: 'after', events: [createEvent()] },
  ])('lists a queued completion once $name its event has arrived', ({ events }) => {
    const operations = [createOperation('complete')];
    const state = createListState({ tasks: [createTask()], events, operations });

    expect(selectDoneEntries(state)).toHaveLength(1);
  });

  test('covers 30 days, including today', () => {
    const events = [29, 30].map((dayCount) =>
      createEvent({ id: `day-${dayCount}`, at: NOW_MS - dayCount * DAY_MS }),
    );

    expect(selectDoneEntries(createListState({ tasks, events }))).toMatchObject([
      { completionId: 'day-29' },
    ]);
  });

  test('dates an entry in the device’s time zone', () => {
    const state = createListState({ tasks, events: [createEvent()] });

    const [entry] = selectDoneEntries({ ...state, timeZone: 'Pacific/Honolulu' });

    expect(entry?.completedDate).toBe('2027-01-12');
  });

  test('lets only the latest occurrence be unticked', () => {
    const events = [createEvent(), createEvent({ id: 'earlier', at: NOW_MS - DAY_MS })];

    const entries = selectDoneEntries(createListState({ tasks, events }));

    expect(entries.map((entry) => entry.isRevertible)).toEqual([true, false]);
  });
});

describe('the sync status', () => {
  function createQueuedState(attempts: number) {
    const state = createListState({ operations: [createOperation('add')] });
    return { ...state, queue: state.queue.map((entry) => ({ ...entry, attempts })) };
  }

  describe.each([
    {
      name: 'the cached member',
      user: { id: 'maya', account: null },
      hasScope: true,
      isLost: false,
    },
    { name: 'another user', user: { id: 'other', account: null }, hasScope: false, isLost: true },
    { name: 'no user', user: null, hasScope: false, isLost: true },
    { name: 'a user who is being restored', user: undefined, hasScope: false, isLost: false },
  ])('with $name', ({ user, hasScope, isLost }) => {
    const state = { ...createListState(), user };

    test(`has a scope: ${hasScope}`, () => {
      expect(selectAuthorizedScope(state) !== null).toBe(hasScope);
    });

    test(`has lost credentials: ${isLost}`, () => {
      expect(selectHasLostCredentials(state)).toBe(isLost);
    });
  });

  test.each([
    [2, []],
    [3, [TASK_ID]],
  ])('after %i refused commits has the failing tasks %j', (attempts, expectedIds) => {
    expect([...selectFailingTaskIds(createQueuedState(attempts))]).toEqual(expectedIds);
  });

  test.each([
    { name: 'an empty queue', state: createListState(), isSynced: true },
    { name: 'only a failing task', state: createQueuedState(3), isSynced: true },
    { name: 'a queued operation', state: createQueuedState(0), isSynced: false },
    {
      name: 'a pending profile',
      state: changeProfile(createListState(), { hasWidget: true }),
      isSynced: false,
    },
    { name: 'no member', state: clearSession(createListState()), isSynced: false },
  ])('with $name is synced: $isSynced', ({ state, isSynced }) => {
    expect(selectIsSynced(state)).toBe(isSynced);
  });
});
