import { addDays, getLocalDate } from '../domain/dates/localDate';
import { EITHER, getAssigneeRole } from '../domain/members/assignee';
import type { Member, MemberProfile } from '../domain/members/member';
import type { Operation } from '../domain/tasks/operation';
import { getSchedule, type Task } from '../domain/tasks/task';
import type { AuthUser } from '../services/server';
import { EMPTY_RECORDS, type ListState } from './listState';
import { enqueueOperations } from './queueTransitions';
import { replayQueue } from './replay';
import { EMPTY_SESSION, getMemberIds, type Session } from './session';
import { selectOpenTasks } from './taskSelectors';

export function updateSession(state: ListState, changes: Partial<Session>): ListState {
  return { ...state, session: { ...state.session, ...changes } };
}

/** Stores the signed-in `user`. Their account is adopted unless another member's list is cached. */
export function receiveUser(state: ListState, user: AuthUser | null): ListState {
  const { member } = state.session;
  if (user === null || (member !== null && member.id !== user.id)) return { ...state, user };
  return updateSession({ ...state, user }, { account: user.account });
}

/**
 * Moves to the list of `member` with the queue intact. A merged or copied task keeps its id, and an
 * operation on a task that stayed behind has no effect.
 */
function switchList(state: ListState, member: Member): ListState {
  return replayQueue({
    ...updateSession(state, { member, partner: null, partnerChange: null }),
    ...EMPTY_RECORDS,
    // The old list refuses a former member's commits, which says nothing about the new one.
    queue: state.queue.map((entry) => ({ ...entry, attempts: 0 })),
    isLoadingList: true,
  });
}

/** Stores the signed-in member's document, which may name another list. */
export function receiveMember(state: ListState, member: Member): ListState {
  const previousMember = state.session.member;
  if (previousMember === null) return replayQueue(updateSession(state, { member }));
  if (previousMember.listId !== member.listId) return switchList(state, member);
  return updateSession(state, { member });
}

/** A first load also delivers a long-standing partner, as after a sign-in on a new phone. */
function isNewPairing(state: ListState, partner: Member): boolean {
  if (state.cursors !== null) return true;
  const pairedAt = Math.max(partner.joinedAt, state.session.member?.joinedAt ?? 0);
  return getLocalDate(pairedAt, state.timeZone) >= addDays(state.today, -1);
}

export function receivePartner(state: ListState, member: Member | null): ListState {
  const previousPartner = state.session.partner;
  if (member === null) {
    if (previousPartner === null) return state;
    const partnerChange = { kind: 'left', displayName: previousPartner.displayName } as const;
    return replayQueue(updateSession(state, { partner: null, partnerChange }));
  }

  const { id, displayName, joinedAt } = member;
  const partner = { id, displayName, joinedAt };
  if (id === previousPartner?.id) return updateSession(state, { partner });
  const joinedChange = { kind: 'joined', displayName } as const;
  const partnerChange = isNewPairing(state, member) ? joinedChange : null;
  return replayQueue(updateSession(state, { partner, partnerChange }));
}

export function changeProfile(state: ListState, changes: Partial<MemberProfile>): ListState {
  return updateSession(state, { pendingProfile: { ...state.session.pendingProfile, ...changes } });
}

/** Records that the server has stored `sentChanges`. Changes made since then stay pending. */
export function acknowledgeProfile(
  state: ListState,
  sentChanges: Partial<MemberProfile>,
): ListState {
  const { member, pendingProfile } = state.session;
  return updateSession(state, {
    member: member && { ...member, ...sentChanges },
    pendingProfile: pendingProfile === sentChanges ? {} : pendingProfile,
  });
}

function createAddOperation(state: ListState, task: Task, operationId: string): Operation {
  const schedule = getSchedule(task);
  const role = getAssigneeRole(task.assignee, getMemberIds(state.session));
  return {
    kind: 'add',
    id: operationId,
    // Keeping the task id makes the add a no-op on a list that already has the task.
    taskId: task.id,
    at: task.createdAt,
    localDate: state.today,
    fields: {
      title: task.title,
      notes: task.notes,
      assignee: role === 'me' ? role : EITHER,
      repeat: schedule?.repeat ?? null,
      isAlternating: false,
    },
    dates: schedule ? { anchorDate: schedule.anchorDate, dueDate: schedule.dueDate } : undefined,
  };
}

/** Removes the member and all of their data. The next signed-in user's list takes their place. */
export function clearSession(state: ListState): ListState {
  return {
    ...state,
    ...EMPTY_RECORDS,
    session: EMPTY_SESSION,
    queue: [],
    unreadableQueueEntries: [],
    isLoadingList: false,
  };
}

/** Like `clearSession`, but queues the open tasks as adds for the next signed-in user's list. */
export function clearSessionKeepingTasks(state: ListState, createId: () => string): ListState {
  const operations = selectOpenTasks(state).map((task) =>
    createAddOperation(state, task, createId()),
  );
  return enqueueOperations(clearSession(state), operations);
}
