import type { ListState } from '../../store/listState';
import { createBackoff } from './backoff';
import { recordFailure, setServerReachable, type SyncContext, type SyncWorker } from './syncWorker';

interface RequestDefinition<Response> {
  isRequired(state: ListState): boolean;
  sendRequest(state: ListState): Promise<Response>;
  applyResponse(state: ListState, response: Response): ListState;
}

/** Sends one request at a time, with backoff, for as long as the state requires it. */
export function startRequestWorker<Response>(
  context: SyncContext,
  definition: RequestDefinition<Response>,
): SyncWorker {
  const { store } = context;
  const backoff = createBackoff(sendIfRequired);
  let isSending = false;
  let isStopped = false;

  async function sendRequest(): Promise<void> {
    isSending = true;
    try {
      const response = await definition.sendRequest(store.getState());
      if (isStopped) return;
      backoff.resetDelay();
      setServerReachable(context, true);
      store.setState((state) => definition.applyResponse(state, response));
    } catch (error) {
      if (isStopped) return;
      backoff.scheduleRetry();
      recordFailure(context, error);
    }
    isSending = false;
    sendIfRequired();
  }

  function sendIfRequired(): void {
    const state = store.getState();
    const isIdle = !isStopped && !isSending && !backoff.isWaiting();
    if (isIdle && state.isNetworkConnected && definition.isRequired(state)) void sendRequest();
  }

  const unsubscribe = store.subscribe(sendIfRequired);
  sendIfRequired();

  return {
    retryNow() {
      backoff.resetDelay();
      sendIfRequired();
    },
    stop() {
      isStopped = true;
      unsubscribe();
      backoff.resetDelay();
    },
  };
}
