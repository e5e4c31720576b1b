import { getServerErrorCode } from '../../domain/serverError';
import type { Operation } from '../../domain/tasks/operation';
import type { SyncServices } from '../../services/services';
import type { ListStore } from '../../store/listState';
import type { Persistence } from '../../store/persistence/persistence';

export interface SyncContext {
  store: ListStore;
  services: SyncServices;
  persistence: Persistence;
  /** The operations that no commit has been started for. Undo may drop only these. */
  unsentOperations: WeakSet<Operation>;
  /** The text of each error that `recordFailure` has reported since launch. */
  reportedFailures: Set<string>;
}

/** One background activity of the sync engine. After `stop` it no longer touches the store. */
export interface SyncWorker {
  /** Skips any backoff delay. */
  retryNow(): void;
  stop(): void;
}

export function setServerReachable({ store }: SyncContext, isServerReachable: boolean): void {
  if (store.getState().isServerReachable !== isServerReachable) {
    store.setState({ isServerReachable });
  }
}

/** Shows the offline indicator for an unreachable server, and reports an unexpected `error` once. */
export function recordFailure(context: SyncContext, error: unknown): void {
  const code = getServerErrorCode(error);
  if (code === 'unreachable') setServerReachable(context, false);
  // After `notMember`, the member listener delivers the new list.
  const isExpected = code === 'unreachable' || code === 'notMember';
  if (isExpected || context.reportedFailures.has(String(error))) return;
  context.reportedFailures.add(String(error));
  context.services.crashReporter.reportError(error);
}
