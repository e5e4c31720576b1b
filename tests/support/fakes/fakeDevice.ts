import { ServerError } from '../../../src/domain/serverError';
import type { AuthUser } from '../../../src/services/server';
import type { SyncServices } from '../../../src/services/services';
import { createFakeDatabase } from './fakeDatabase';
import { createFakeNetwork } from './fakeNetwork';
import type { FakeServer } from './fakeServer';
import { createFakeStorage } from './fakeStorage';
import { createObservable } from './observable';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

function rejectAsUnreachable(): Promise<never> {
  return Promise.reject(
    new ServerError({ code: 'unreachable' }, 'The test gave this call no response'),
  );
}

/**
 * A phone that syncs with `server`, with handles to its network, storage, clock and user. Its first
 * anonymous user has the id `deviceName`. Its clock follows `Date.now`, so fake timers control it.
 */
export function createFakeDevice(server: FakeServer, deviceName: string) {
  const network = createFakeNetwork();
  const user = createObservable<AuthUser | null>(null);
  const storedEntries = new Map<string, string>();
  const reportedErrors: unknown[] = [];
  const foregroundHandlers = new Set<() => void>();
  const clockSettings = { skewMs: 0, timeZone: 'UTC', is24HourFormat: true };
  let idCount = 0;
  let userCount = 0;

  const services: SyncServices = {
    storage: createFakeStorage(storedEntries),
    clock: {
      getNowMs: () => Date.now() + clockSettings.skewMs,
      getTimeZone: () => clockSettings.timeZone,
      is24HourFormat: () => clockSettings.is24HourFormat,
    },
    lifecycle: {
      subscribeToNetwork: network.subscribeToNetwork,
      subscribeToForeground(handler) {
        foregroundHandlers.add(handler);
        return () => void foregroundHandlers.delete(handler);
      },
    },
    crashReporter: { reportError: (error) => void reportedErrors.push(error) },
    createId: () => `${deviceName}-${++idCount}`,
    auth: {
      subscribeToUser: user.subscribe,
      async signInAnonymously() {
        const id = await network.sendRequest(() =>
          userCount++ === 0 ? deviceName : `${deviceName}${userCount}`,
        );
        user.setValue({ id, account: null });
        return { id, account: null };
      },
      signOut: async () => user.setValue(null),
    },
    database: createFakeDatabase(server, network),
    membershipApi: {
      ensureMembership: () => network.sendRequest(() => server.writeMember(user.getValue()!.id)),
      createInvite: rejectAsUnreachable,
      getInvitePreview: rejectAsUnreachable,
      joinList: rejectAsUnreachable,
      leaveList: rejectAsUnreachable,
    },
  };

  function enterForeground() {
    for (const handler of [...foregroundHandlers]) handler();
  }

  return { services, network, user, storedEntries, reportedErrors, clockSettings, enterForeground };
}
