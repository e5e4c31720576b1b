import { DAY_MS, SECOND_MS } from '../../domain/dates/time';
import type { Member } from '../../domain/members/member';
import type { ChangeEvent } from '../../domain/tasks/changeEvent';
import type { Task } from '../../domain/tasks/task';
import type { TimeoutHandle, Unsubscribe } from '../../services/platform';
import type { Observer, Scope } from '../../services/server';
import {
  HISTORY_MS,
  receiveEvents,
  receiveTasks,
  replaceRecords,
} from '../../store/cacheTransitions';
import type { Cursors, ListState } from '../../store/listState';
import { receiveMember, receivePartner } from '../../store/sessionTransitions';
import { applyTimeout } from '../timeout';
import { createBackoff } from './backoff';
import { startRequestWorker } from './requestWorker';
import { recordFailure, setServerReachable, type SyncContext, type SyncWorker } from './syncWorker';

/** Listeners resume this long before their cursor, to cover writes that commit out of order. */
const CURSOR_OVERLAP_MS = 60 * SECOND_MS;
/** Below `CURSOR_OVERLAP_MS`, so that the listeners cover any write made during a load. */
const LOAD_TIMEOUT_MS = 45 * SECOND_MS;
/** Below the server's retention of deleted tasks, so that a listener misses no deletion. */
const MAX_CURSOR_AGE_MS = 25 * DAY_MS;
/** A reconnect also drops the connection, briefly. Only a longer drop counts as offline. */
export const DISCONNECT_GRACE_MS = 5 * SECOND_MS;

/** Drops cursors that are too old to resume from, which starts a full load. */
export function expireCursors(state: ListState, nowMs: number): ListState {
  if (state.cursors === null) return state;
  // A clock that was far ahead has evicted history that the cursors still cover.
  const isExpired = Math.abs(nowMs - state.cursors.lastSyncAt) > MAX_CURSOR_AGE_MS;
  return isExpired ? { ...state, cursors: null } : state;
}

/** Replaces the cache with a full load whenever it has no cursors. */
export function startLoadWorker(context: SyncContext, scope: Scope): SyncWorker {
  const { database, clock } = context.services;
  return startRequestWorker(context, {
    isRequired: (state) => state.cursors === null,
    async sendRequest({ confirmedTasks: staleTasks }) {
      const load = database.loadList(scope, clock.getNowMs() - HISTORY_MS);
      return { list: await applyTimeout(load, LOAD_TIMEOUT_MS), staleTasks };
    },
    applyResponse: (state, { list, staleTasks }) =>
      replaceRecords(receivePartner(state, list.partner), list, staleTasks, clock.getNowMs()),
  });
}

/** Keeps one subscription open, and subscribes again with backoff after an error. */
function startListener<Value>(
  context: SyncContext,
  subscribe: (observer: Observer<Value>) => Unsubscribe,
  applyValue: (state: ListState, value: Value) => ListState,
): SyncWorker {
  const backoff = createBackoff(renewSubscription);
  const observer: Observer<Value> = {
    onValue(value) {
      backoff.resetDelay();
      setServerReachable(context, true);
      context.store.setState((state) => applyValue(state, value));
    },
    onError(error) {
      backoff.scheduleRetry();
      recordFailure(context, error);
    },
  };
  let unsubscribe = subscribe(observer);

  function renewSubscription(): void {
    unsubscribe();
    unsubscribe = subscribe(observer);
  }

  return {
    retryNow() {
      if (!backoff.isWaiting()) return;
      backoff.resetDelay();
      renewSubscription();
    },
    stop() {
      unsubscribe();
      backoff.resetDelay();
    },
  };
}

interface ConnectionMonitor {
  recordDisconnect: () => void;
  cancelTimers: () => void;
}

/**
 * Marks a lasting disconnect as offline, and then reopens the connection with backoff. The SDK
 * retries a stream that fails, but waits indefinitely on one that is open and silent.
 */
function createConnectionMonitor(context: SyncContext): ConnectionMonitor {
  let graceTimer: TimeoutHandle | undefined;
  const backoff = createBackoff(() => {
    backoff.scheduleRetry();
    context.services.database.reconnect().catch((error: unknown) => recordFailure(context, error));
  });

  function markOffline(): void {
    setServerReachable(context, false);
    backoff.scheduleRetry();
  }

  return {
    recordDisconnect() {
      clearTimeout(graceTimer);
      graceTimer = setTimeout(markOffline, DISCONNECT_GRACE_MS);
    },
    cancelTimers() {
      clearTimeout(graceTimer);
      backoff.resetDelay();
    },
  };
}

/** Follows the member's own document, and through it the state of the connection. */
export function startMemberListener(context: SyncContext, scope: Scope): SyncWorker {
  function subscribeToMember(observer: Observer<Member | null>): Unsubscribe {
    const monitor = createConnectionMonitor(context);
    const unsubscribe = context.services.database.subscribeToMember(scope.memberId, {
      ...observer,
      onValue(member) {
        monitor.cancelTimers();
        observer.onValue(member);
      },
      onDisconnect: monitor.recordDisconnect,
    });
    return () => {
      monitor.cancelTimers();
      unsubscribe();
    };
  }

  // A missing document means that the account was deleted on another device.
  return startListener(context, subscribeToMember, (state, member) =>
    member === null ? { ...state, user: null } : receiveMember(state, member),
  );
}

/** Follows the partner, the tasks and the completion history, from the stored cursors. */
export function startListListeners(context: SyncContext, scope: Scope): SyncWorker[] {
  const { database, clock } = context.services;
  const { listId } = scope;

  function getResumeTime(cursorName: keyof Cursors): number {
    const cursor = context.store.getState().cursors?.[cursorName] ?? 0;
    return Math.max(0, cursor - CURSOR_OVERLAP_MS);
  }

  return [
    startListener<Member | null>(
      context,
      (observer) => database.subscribeToPartner(scope, observer),
      receivePartner,
    ),
    startListener<Task[]>(
      context,
      (observer) => database.subscribeToTasks(listId, getResumeTime('tasks'), observer),
      (state, tasks) => receiveTasks(state, tasks, clock.getNowMs()),
    ),
    startListener<ChangeEvent[]>(
      context,
      (observer) => database.subscribeToCompletionEvents(listId, getResumeTime('events'), observer),
      receiveEvents,
    ),
  ];
}
