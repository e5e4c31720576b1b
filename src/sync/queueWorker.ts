import type { PendingOp } from '../domain/operation';
import { getServerErrorCode } from '../domain/serverError';
import { SECOND_MS } from '../domain/time';
import type { CommitResult, Scope } from '../services/server';
import { acknowledgeOperation, countFailedAttempt } from '../store/queueTransitions';
import { FAILING_ATTEMPT_COUNT } from '../store/syncSelectors';
import { createBackoff, type Backoff } from './backoff';
import { setServerReachable, type SyncContext, type SyncWorker } from './syncWorker';
import { applyTimeout } from './timeout';

export const COMMIT_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_CONCURRENT_COMMITS = 8;

/** Returns the oldest entry of each task in `queue`. */
function getHeadEntries(queue: readonly PendingOp[]): PendingOp[] {
  const entriesByTaskId = new Map<string, PendingOp>();
  for (const entry of queue) {
    if (!entriesByTaskId.has(entry.op.taskId)) entriesByTaskId.set(entry.op.taskId, entry);
  }
  return [...entriesByTaskId.values()];
}

/** Commits the queue: in order within a task, and concurrently across tasks. */
export function startQueueWorker(context: SyncContext, scope: Scope): SyncWorker {
  const { store, services, persistence, unsentOperationIds } = context;
  const committingTaskIds = new Set<string>();
  const backoffsByTaskId = new Map<string, Backoff>();
  let isStopped = false;

  function recordCommit({ op: operation }: PendingOp, result: CommitResult): void {
    backoffsByTaskId.delete(operation.taskId);
    store.setState((state) => acknowledgeOperation(state, operation, result));
    setServerReachable(context, true);
  }

  function recordFailedCommit(entry: PendingOp, error: unknown): void {
    const backoff = backoffsByTaskId.get(entry.op.taskId) ?? createBackoff(drainQueue);
    backoffsByTaskId.set(entry.op.taskId, backoff);
    backoff.scheduleRetry();
    if (getServerErrorCode(error) === 'unreachable') {
      setServerReachable(context, false);
      return;
    }
    store.setState((state) => countFailedAttempt(state, entry.id));
    if (entry.attempts + 1 === FAILING_ATTEMPT_COUNT) services.crashReporter.reportError(error);
  }

  async function commitEntry(entry: PendingOp): Promise<void> {
    committingTaskIds.add(entry.op.taskId);
    unsentOperationIds.delete(entry.id);
    try {
      await persistence.waitForWrites();
      if (isStopped) return;
      const commit = services.database.commitOperation(scope, entry.op);
      const result = await applyTimeout(commit, COMMIT_TIMEOUT_MS);
      if (!isStopped) recordCommit(entry, result);
    } catch (error) {
      if (!isStopped) recordFailedCommit(entry, error);
    }
    committingTaskIds.delete(entry.op.taskId);
    drainQueue();
  }

  function drainQueue(): void {
    const { queue, isNetworkConnected } = store.getState();
    if (isStopped || !isNetworkConnected) return;
    const readyEntries = getHeadEntries(queue).filter(
      ({ op: { taskId } }) =>
        !committingTaskIds.has(taskId) && !backoffsByTaskId.get(taskId)?.isWaiting(),
    );
    const freeSlotCount = MAX_CONCURRENT_COMMITS - committingTaskIds.size;
    for (const entry of readyEntries.slice(0, freeSlotCount)) void commitEntry(entry);
  }

  function resetBackoffs(): void {
    for (const backoff of backoffsByTaskId.values()) backoff.resetDelay();
    backoffsByTaskId.clear();
  }

  const unsubscribe = store.subscribe((state, previousState) => {
    if (state.queue !== previousState.queue) drainQueue();
  });
  drainQueue();

  return {
    retryNow() {
      resetBackoffs();
      drainQueue();
    },
    stop() {
      isStopped = true;
      unsubscribe();
      resetBackoffs();
    },
  };
}
