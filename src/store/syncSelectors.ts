import { createSelector } from 'reselect';

import type { Scope } from '../services/server';
import type { ListState } from './listState';

/** The number of refused commits after which a row offers Retry and Discard. */
export const FAILING_ATTEMPT_COUNT = 3;

/** Selects the scope to sync, or null unless the cached member is the signed-in user. */
export function selectAuthorizedScope({ user, session: { member } }: ListState): Scope | null {
  return member && member.id === user?.id ? { memberId: member.id, listId: member.listId } : null;
}

/** Selects whether a list is cached although its member is no longer signed in. */
export function selectHasLostCredentials({ user, session: { member } }: ListState): boolean {
  return user !== undefined && member !== null && member.id !== user?.id;
}

export function selectIsOffline(state: ListState): boolean {
  return !state.isNetworkConnected || !state.isServerReachable;
}

/** Selects the tasks with an operation that the server keeps refusing. */
export const selectFailingTaskIds = createSelector(
  [(state: ListState) => state.queue],
  (queue): ReadonlySet<string> => {
    const failingEntries = queue.filter((entry) => entry.attempts >= FAILING_ATTEMPT_COUNT);
    return new Set(failingEntries.map((entry) => entry.op.taskId));
  },
);

export function selectHasPendingProfile(state: ListState): boolean {
  return Object.keys(state.session.pendingProfile).length > 0;
}

/** Selects whether the server has every local change, apart from those that it keeps refusing. */
export function selectIsSynced(state: ListState): boolean {
  if (state.session.member === null || selectHasPendingProfile(state)) return false;
  const failingTaskIds = selectFailingTaskIds(state);
  return state.queue.every((entry) => failingTaskIds.has(entry.op.taskId));
}
