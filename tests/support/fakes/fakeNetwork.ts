import { ServerError } from '../../../src/domain/serverError';
import { createObservable } from './observable';

export type FakeNetwork = ReturnType<typeof createFakeNetwork>;
export type ListenerName = 'tasks' | 'events';

/** What goes wrong with one request. A delay of `Infinity` never ends. */
export interface RequestFault {
  requestDelayMs?: number;
  responseDelayMs?: number;
  isResponseLost?: boolean;
}

function waitForDelay(delayMs: number) {
  return new Promise((resolve) => {
    if (delayMs !== Infinity) setTimeout(resolve, delayMs);
  });
}

/** One fake device's connection. */
export function createFakeNetwork() {
  const connection = createObservable(true);
  const reachability = createObservable(true);
  const pausedListeners = createObservable<ListenerName[]>([]);
  const faults: RequestFault[] = [];

  function canReachServer() {
    return connection.getValue() && reachability.getValue();
  }

  async function sendRequest<Response>(runOnServer: () => Response): Promise<Response> {
    const { requestDelayMs, responseDelayMs, isResponseLost } = faults.shift() ?? {};
    await (requestDelayMs ? waitForDelay(requestDelayMs) : Promise.resolve());
    if (!canReachServer()) throw new ServerError({ code: 'unreachable' }, 'The network is down');
    const response = runOnServer();
    if (responseDelayMs) await waitForDelay(responseDelayMs);
    if (isResponseLost) throw new ServerError({ code: 'unreachable' }, 'The response was lost');
    return response;
  }

  return {
    /** Switches airplane mode, which the device's network listener reports. */
    setConnected: connection.setValue,
    subscribeToNetwork: connection.subscribe,
    /** Switches an outage that the device's network listener does not report. */
    setServerReachable: reachability.setValue,
    subscribeToReachability: reachability.subscribe,
    /** The listeners whose batches are withheld. */
    pausedListeners,
    /** Applies `fault` to the next request that has none yet. */
    injectFault: (fault: RequestFault) => void faults.push(fault),
    clearFaults: () => void faults.splice(0),
    canReachServer,
    sendRequest,
  };
}
