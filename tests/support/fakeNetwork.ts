import { ServerError } from '../../src/domain/serverError';
import { createObservable } from './observable';

export type FakeNetwork = ReturnType<typeof createFakeNetwork>;

/** One fake device's connection. */
export function createFakeNetwork() {
  const connection = createObservable(true);
  return {
    /** Switches airplane mode, which the device's network listener reports. */
    setConnected: connection.setValue,
    subscribeToNetwork: connection.subscribe,
    canReachServer: connection.getValue,
    async sendRequest<Response>(runOnServer: () => Response): Promise<Response> {
      await Promise.resolve();
      if (!connection.getValue())
        throw new ServerError({ code: 'unreachable' }, 'The network is down');
      return runOnServer();
    },
  };
}
