import { ServerError } from '../domain/serverError';
import type { ListState, ListStore } from '../store/listState';

/** Rejects as `unreachable` after `timeoutMs`. On a silent connection the SDK never rejects. */
export function applyTimeout<Value>(request: Promise<Value>, timeoutMs: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new ServerError({ code: 'unreachable' }, `Request timed out after ${timeoutMs} ms`));
    }, timeoutMs);
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Resolves to true once `predicate` holds for the state of `store`, or false after `timeoutMs`. */
export function waitForState(
  store: ListStore,
  predicate: (state: ListState) => boolean,
  timeoutMs: number,
): Promise<boolean> {
  if (predicate(store.getState())) return Promise.resolve(true);
  return new Promise((resolve) => {
    const timer = setTimeout(() => finishWaiting(false), timeoutMs);
    const unsubscribe = store.subscribe((state) => {
      if (predicate(state)) finishWaiting(true);
    });

    function finishWaiting(isSatisfied: boolean): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(isSatisfied);
    }
  });
}
