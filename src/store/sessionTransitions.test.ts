import {
  createListState,
  createMember,
  createOperation,
  createTask,
  createTaskFields,
  NOW_MS,
  TASK_ID,
} from '../../tests/support/fixtures/factories';
import { createCalendarRule } from '../../tests/support/fixtures/repeatRules';
import { DAY_MS } from '../domain/dates/time';
import type { Task } from '../domain/tasks/task';
import { countFailedAttempt, enqueueOperations } from './queueTransitions';
import { EMPTY_SESSION } from './session';
import {
  acknowledgeProfile,
  changeProfile,
  clearSession,
  clearSessionKeepingTasks,
  receiveMember,
  receivePartner,
  receiveUser,
  updateSession,
} from './sessionTransitions';

test('resolves `me` in queued operations once the member is known', () => {
  const operation = createOperation('add', { fields: createTaskFields({ assignee: 'me' }) });
  const state = enqueueOperations(clearSession(createListState()), [operation]);

  const result = receiveMember(state, createMember({ id: 'new', listId: 'new-list' }));

  expect(result.tasks.get(TASK_ID)).toMatchObject({ assignee: 'new', listId: 'new-list' });
});

describe('a change of list', () => {
  const movedMember = createMember({ listId: 'other-list' });

  test('forgets the old list until the new one is loaded', () => {
    const result = receiveMember(createListState({ tasks: [createTask()] }), movedMember);

    expect(result.tasks.size).toBe(0);
    expect(result).toMatchObject({
      cursors: null,
      isLoadingList: true,
      session: { partner: null },
    });
  });

  test('forgets the commits that the old list refused', () => {
    const state = createListState({ operations: [createOperation('add')] });

    const result = receiveMember(countFailedAttempt(state, 'add'), movedMember);

    expect(result.queue).toMatchObject([{ id: 'add', attempts: 0 }]);
  });
});

describe('the partner notice', () => {
  const joinedAt = NOW_MS - 90 * DAY_MS;
  const partner = createMember({ id: 'sam', displayName: 'Sam', joinedAt });
  const soloState = updateSession(createListState(), { partner: null });
  const joinedChange = { kind: 'joined', displayName: 'Sam' };

  test('names a partner who has joined', () => {
    expect(receivePartner(soloState, partner).session.partnerChange).toEqual(joinedChange);
  });

  test('names a partner who has left', () => {
    const { session } = receivePartner(createListState(), null);

    expect(session.partnerChange).toEqual({ kind: 'left', displayName: 'Sam' });
  });

  test('is absent after a change of name', () => {
    const { session } = receivePartner(createListState(), { ...partner, displayName: 'Samuel' });

    expect(session).toMatchObject({ partner: { displayName: 'Samuel' }, partnerChange: null });
  });

  test('appears on the first load of a member who has just joined', () => {
    const { session } = receivePartner({ ...soloState, cursors: null }, partner);

    expect(session.partnerChange).toEqual(joinedChange);
  });

  test('is absent on the first load of a long-standing list', () => {
    const state = updateSession(soloState, { member: createMember({ joinedAt }) });

    expect(receivePartner({ ...state, cursors: null }, partner).session.partnerChange).toBeNull();
  });
});

describe('a saved account', () => {
  const account = { method: 'email', email: 'maya@example.com' } as const;

  test('is adopted from the cached member’s user', () => {
    expect(receiveUser(createListState(), { id: 'maya', account }).session.account).toBe(account);
  });

  test('is not adopted from another user', () => {
    expect(receiveUser(createListState(), { id: 'other', account }).session.account).toBeNull();
  });
});

describe('an acknowledged profile', () => {
  const state = changeProfile(createListState(), { displayName: 'Sent' });
  const sentChanges = state.session.pendingProfile;

  test('moves into the member', () => {
    const { session } = acknowledgeProfile(state, sentChanges);

    expect(session.member?.displayName).toBe('Sent');
    expect(session.pendingProfile).toEqual({});
  });

  test('leaves a change made during the upload pending', () => {
    const { session } = acknowledgeProfile(
      changeProfile(state, { displayName: 'Newer' }),
      sentChanges,
    );

    expect(session.pendingProfile).toEqual({ displayName: 'Newer' });
  });
});

test('clears all of a member’s data', () => {
  const state = createListState({
    tasks: [createTask()],
    operations: [createOperation('complete')],
  });

  const result = clearSession(state);

  expect(result.tasks.size).toBe(0);
  expect(result).toMatchObject({ session: EMPTY_SESSION, queue: [], pendingEvents: [] });
});

describe('clearing the session while keeping its tasks', () => {
  function carryTaskOver(task: Task) {
    const state = clearSessionKeepingTasks(createListState({ tasks: [task] }), () => 'add');
    return receiveMember(state, createMember({ id: 'new' })).tasks.get(task.id);
  }

  test.each([
    ['maya', 'new'],
    ['sam', 'either'],
  ])('maps the assignee %s to %s', (assignee, expectedAssignee) => {
    expect(carryTaskOver(createTask({ assignee }))?.assignee).toBe(expectedAssignee);
  });

  test('keeps the dates of a recurring task', () => {
    const dates = { repeatAnchorDate: '2026-12-31', nextDueAt: '2027-01-31' };
    const task = createTask({ repeat: createCalendarRule(1, 'month'), ...dates });

    expect(carryTaskOver(task)).toMatchObject(dates);
  });

  test.each(['done', 'deleted'] as const)('leaves a %s task behind', (status) => {
    expect(carryTaskOver(createTask({ status }))).toBeUndefined();
  });
});
