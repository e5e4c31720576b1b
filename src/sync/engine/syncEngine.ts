import type { Unsubscribe } from '../../services/platform';
import type { ListState } from '../../store/listState';
import { receiveUser } from '../../store/sessionTransitions';
import { selectAuthorizedScope, selectIsSynced } from '../../store/syncSelectors';
import { waitForState } from '../timeout';
import {
  expireCursors,
  startListListeners,
  startLoadWorker,
  startMemberListener,
} from './listenerWorkers';
import { startQueueWorker } from './queueWorker';
import { startMembershipWorker, startProfileWorker, startSignInWorker } from './sessionWorkers';
import { recordFailure, type SyncContext, type SyncWorker } from './syncWorker';
import { createWorkerGroup } from './workerGroup';

export interface SyncEngine {
  /** Does nothing while the engine is running. */
  start(): void;
  stop(): void;
  /** Reopens the connection, skips every backoff delay and repeats failed storage writes. */
  retryNow(): void;
  /** Resolves to true once the server has every local change, or to false after `timeoutMs`. */
  pushChanges(timeoutMs: number): Promise<boolean>;
  /** Resolves to true once the server's latest tasks have arrived, or to false after `timeoutMs`. */
  pullChanges(timeoutMs: number): Promise<boolean>;
  /** Runs `action`, which changes the user or the list, while every worker is stopped. */
  runWhileStopped<Result>(action: () => Promise<Result>): Promise<Result>;
}

export function createSyncEngine(context: SyncContext): SyncEngine {
  const { store, services } = context;
  const scopeWorkers = createWorkerGroup((scope) => [
    startMemberListener(context, scope),
    startLoadWorker(context, scope),
    startQueueWorker(context, scope),
    startProfileWorker(context, scope),
  ]);
  const listListeners = createWorkerGroup((scope) => startListListeners(context, scope));
  let sessionWorkers: SyncWorker[] = [];
  let subscriptions: Unsubscribe[] = [];
  let isStarted = false;
  /** The number of `runWhileStopped` actions in progress. */
  let pauseCount = 0;
  let isRunning = false;

  function updateWorkers(): void {
    const state = store.getState();
    const scope = isRunning ? selectAuthorizedScope(state) : null;
    scopeWorkers.setScope(scope);
    listListeners.setScope(state.cursors === null ? null : scope);
  }

  function retryWorkers(): void {
    for (const worker of [...sessionWorkers, scopeWorkers, listListeners]) worker.retryNow();
  }

  function retryNow(): void {
    if (!isRunning) return;
    context.persistence.retryWrites();
    store.setState((state) => expireCursors(state, services.clock.getNowMs()));
    services.database.reconnect().catch((error: unknown) => recordFailure(context, error));
    retryWorkers();
  }

  function respondToStateChange(state: ListState, previousState: ListState): void {
    updateWorkers();
    const hasNetworkReturned = state.isNetworkConnected && !previousState.isNetworkConnected;
    // After a Discard, no commit is left whose success would end the offline state.
    const isQueueDiscarded =
      !state.isServerReachable && state.queue.length === 0 && previousState.queue.length > 0;
    if (hasNetworkReturned || isQueueDiscarded) retryNow();
    else if (state.isServerReachable && !previousState.isServerReachable) retryWorkers();
  }

  function startEngine(): void {
    if (isRunning || !isStarted || pauseCount > 0) return;
    isRunning = true;
    store.setState((state) =>
      expireCursors({ ...state, user: undefined }, services.clock.getNowMs()),
    );
    sessionWorkers = [startSignInWorker(context), startMembershipWorker(context)];
    subscriptions = [
      services.lifecycle.subscribeToNetwork((isNetworkConnected) =>
        store.setState({ isNetworkConnected }),
      ),
      services.lifecycle.subscribeToForeground(retryNow),
      store.subscribe(respondToStateChange),
      services.auth.subscribeToUser((user) => store.setState((state) => receiveUser(state, user))),
    ];
  }

  function stopEngine(): void {
    isRunning = false;
    for (const unsubscribe of subscriptions) unsubscribe();
    for (const worker of sessionWorkers) worker.stop();
    subscriptions = [];
    sessionWorkers = [];
    updateWorkers();
  }

  return {
    start() {
      isStarted = true;
      startEngine();
    },
    stop() {
      isStarted = false;
      stopEngine();
    },
    retryNow,
    pushChanges(timeoutMs) {
      retryWorkers();
      return waitForState(store, selectIsSynced, timeoutMs);
    },
    pullChanges(timeoutMs) {
      const { taskBatchCount } = store.getState();
      retryNow();
      return waitForState(store, (state) => state.taskBatchCount > taskBatchCount, timeoutMs);
    },
    async runWhileStopped(action) {
      pauseCount += 1;
      stopEngine();
      try {
        return await action();
      } finally {
        await context.persistence.waitForWrites();
        pauseCount -= 1;
        startEngine();
      }
    },
  };
}
