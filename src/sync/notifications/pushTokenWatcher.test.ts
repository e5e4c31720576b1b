import { createNotificationDevice } from '../../../tests/support/devices/notificationDevice';
import { createTaskFields } from '../../../tests/support/fixtures/factories';
import { clearSession } from '../../store/sessionTransitions';
import { watchPushToken } from './pushTokenWatcher';

const NEW_SUBSCRIPTION = { id: 'token-2', platform: 'android' } as const;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function launchApp(environment = createNotificationDevice()) {
  await environment.controller.start();
  watchPushToken(environment);
  await jest.advanceTimersByTimeAsync(0);

  async function getServerToken(memberId = 'maya') {
    await jest.advanceTimersByTimeAsync(0);
    return environment.server.members.get(memberId)?.pushSubscriptionId;
  }

  return { ...environment, getServerToken };
}

async function launchWithFailedRegistration() {
  const environment = createNotificationDevice();
  const { push } = environment.services;
  push.getPermission.mockResolvedValue('undetermined');
  push.register.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));
  const app = await launchApp(environment);
  push.register.mockResolvedValue(NEW_SUBSCRIPTION);
  return app;
}

test('uploads the subscription at launch', async () => {
  const { server } = await launchApp();

  expect(server.members.get('maya')).toMatchObject({
    pushSubscriptionId: 'token-1',
    pushPlatform: 'android',
  });
});

test('uploads nothing when the server has the token', async () => {
  const environment = createNotificationDevice();
  environment.server.writeMember('maya', {
    pushSubscriptionId: 'token-1',
    pushPlatform: 'android',
  });
  const updateProfile = jest.spyOn(environment.services.database, 'updateProfile');

  await launchApp(environment);

  expect(updateProfile).not.toHaveBeenCalled();
});

test('uploads a rotated token', async () => {
  const { services, getServerToken } = await launchApp();

  services.push.emitToken(NEW_SUBSCRIPTION);

  expect(await getServerToken()).toBe('token-2');
});

test('uploads the token for the member who follows a sign-out', async () => {
  const { client, services, getServerToken } = await launchApp();

  await client.sync.runWhileStopped(async () => {
    await services.auth.signOut();
    client.listStore.setState(clearSession);
  });

  expect(await getServerToken('maya2')).toBe('token-1');
});

test('leaves the token that another phone of the member uploads', async () => {
  const { server, getServerToken } = await launchApp();

  server.writeMember('maya', { pushSubscriptionId: 'other-token' });

  expect(await getServerToken()).toBe('other-token');
});

test('reports a failed registration', async () => {
  const { device } = await launchWithFailedRegistration();

  expect(device.reportedErrors).toEqual([new Error('SERVICE_NOT_AVAILABLE')]);
});

test('keeps syncing after a failed registration', async () => {
  const { client, server } = await launchWithFailedRegistration();

  client.commands.addTasks([createTaskFields()]);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getList('list-of-maya').tasks.size).toBe(1);
});

test('registers again on return to the app', async () => {
  const { device, getServerToken } = await launchWithFailedRegistration();

  device.enterForeground();

  expect(await getServerToken()).toBe('token-2');
});

test('registers again when the permission is granted', async () => {
  const { controller, getServerToken } = await launchWithFailedRegistration();

  await controller.requestPermission();

  expect(await getServerToken()).toBe('token-2');
});
