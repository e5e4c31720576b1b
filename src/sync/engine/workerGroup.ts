import { shallow } from 'zustand/vanilla/shallow';

import type { Scope } from '../../services/server';
import type { SyncWorker } from './syncWorker';

export interface WorkerGroup {
  /** Restarts the workers if `scope` differs from the last one. Null stops them. */
  setScope(scope: Scope | null): void;
  retryNow(): void;
}

/** Groups the workers that belong to one scope, so that none outlives it. */
export function createWorkerGroup(startWorkers: (scope: Scope) => SyncWorker[]): WorkerGroup {
  let currentScope: Scope | null = null;
  let workers: SyncWorker[] = [];
  return {
    setScope(scope) {
      if (shallow(scope, currentScope)) return;
      for (const worker of workers) worker.stop();
      currentScope = scope;
      workers = scope ? startWorkers(scope) : [];
    },
    retryNow() {
      for (const worker of workers) worker.retryNow();
    },
  };
}
