import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { deleteApp, getApps } from 'firebase/app';
import { connectAuthEmulator, inMemoryPersistence } from 'firebase/auth';

import { connectEmulators } from '../../../dev/connectEmulators';
import { LOOPBACK_HOST } from '../../../dev/endpoints';
import { createAuthService } from '../../../src/services/firebase/authService';
import { connectFirebase } from '../../../src/services/firebase/connection';

const respondUnavailable = jest.fn((_request: IncomingMessage, response: ServerResponse) => {
  response.writeHead(503, { 'Content-Type': 'application/json', Connection: 'close' });
  response.end(JSON.stringify({ error: { code: 503, message: 'UNAVAILABLE' } }));
});
const unavailableServer = createServer(respondUnavailable);

beforeAll(() => once(unavailableServer.listen(0, LOOPBACK_HOST), 'listening'));
afterAll(async () => {
  await Promise.all(getApps().map((app) => deleteApp(app)));
  await once(unavailableServer.close(), 'close');
});

// Version 12 of the SDK erases the stored user here, which loses an unsaved account for good.
test('keeps the stored user when Auth answers 503 at launch', async () => {
  // Apps of the same name share the in-memory persistence, as two launches share AsyncStorage.
  const settings = { appName: randomUUID(), persistence: inMemoryPersistence };
  const firstLaunch = connectEmulators({ ...settings, host: LOOPBACK_HOST });
  const { options } = firstLaunch.app;
  const user = await createAuthService(firstLaunch.auth).signInAnonymously();
  await deleteApp(firstLaunch.app);
  const { port } = unavailableServer.address() as AddressInfo;

  const { auth } = connectFirebase({ ...settings, options });
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${port}`, { disableWarnings: true });
  const restoredUser = await new Promise(createAuthService(auth).subscribeToUser);

  expect(respondUnavailable).toHaveBeenCalled();
  expect(restoredUser).toEqual(user);
});
