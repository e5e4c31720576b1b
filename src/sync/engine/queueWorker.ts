import { SECOND_MS } from '../../domain/dates/time';
import { getServerErrorCode } from '../../domain/serverError';
import type { PendingOp } from '../../domain/tasks/operation';
import type { CommitResult, Scope } from '../../services/server';
import { acknowledgeOperation, countFailedAttempt } from '../../store/queueTransitions';
import { FAILING_ATTEMPT_COUNT } from '../../store/syncSelectors';
import { applyTimeout } from '../timeout';
import { createBackoff, type Backoff } from './backoff';
import { setServerReachable, type SyncContext, type SyncWorker } from './syncWorker';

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
  const { store, services, persistence, unsentOperations } = context;
  const committingTaskIds = new Set<string>();
  const backoffsByOperationId = new Map<string, Backoff>();
  let isStopped = false;

  function recordCommit({ op: operation }: PendingOp, result: CommitResult): void {
    setServerReachable(context, true);
    store.setState((state) => acknowledgeOperation(state, operation, result));
  }

  function recordFailedCommit(entry: PendingOp, error: unknown): void {
    const isDiscarded = !store.getState().queue.some(({ id }) => id === entry.id);
    if (isDiscarded) return;
    const backoff = backoffsByOperationId.get(entry.id) ?? createBackoff(drainQueue);
    backoffsByOperationId.set(entry.id, backoff);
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
    unsentOperations.delete(entry.op);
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
    const headEntries = getHeadEntries(queue);
    retainBackoffs(headEntries);
    const readyEntries = headEntries.filter(
      ({ id, op }) =>
        !committingTaskIds.has(op.taskId) && !backoffsByOperationId.get(id)?.isWaiting(),
    );
    const freeSlotCount = MAX_CONCURRENT_COMMITS - committingTaskIds.size;
    for (const entry of readyEntries.slice(0, freeSlotCount)) void commitEntry(entry);
  }

  /** Cancels the backoff of every operation that is not in `entries`. */
  function retainBackoffs(entries: PendingOp[]): void {
    const retainedIds = new Set(entries.map((entry) => entry.id));
    for (const [operationId, backoff] of backoffsByOperationId) {
      if (retainedIds.has(operationId)) continue;
      backoff.resetDelay();
      backoffsByOperationId.delete(operationId);
    }
  }

  const unsubscribe = store.subscribe((state, previousState) => {
    if (state.queue !== previousState.queue) drainQueue();
  });
  drainQueue();

  return {
    retryNow() {
      retainBackoffs([]);
      drainQueue();
    },
    stop() {
      isStopped = true;
      unsubscribe();
      retainBackoffs([]);
    },
  };
}
