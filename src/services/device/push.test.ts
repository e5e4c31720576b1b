import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { createPushService } from './push';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../tests/support/jest/expoNotificationsMock'),
);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const system = jest.mocked(Notifications);
const PAYLOAD = { kind: 'added', taskId: 'task-1', taskVersion: 2 };
/** FCM sends strings, and a tap adds the extras of the launch intent. */
const FCM_DATA = { ...PAYLOAD, taskVersion: '2', tag: 'task-1', 'google.message_id': '0:1' };

function createNotification(data: unknown, body: string | null = 'Sam added Buy milk') {
  return { request: { content: { body, data } } };
}

beforeEach(() => {
  jest.clearAllMocks();
  system.getLastNotificationResponse.mockReturnValue(null);
  system.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token-1' });
});

test('registers with the native token', async () => {
  const subscription = await createPushService().register();

  expect(subscription).toEqual({ id: 'token-1', platform: Platform.OS });
});

test('registers without asking for permission', async () => {
  await createPushService().register();

  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('emits a rotated token without fetching it again', () => {
  const handler = jest.fn();
  createPushService().onTokenChange(handler);

  system.addPushTokenListener.mock.lastCall[0]({ type: Platform.OS, data: 'token-2' });

  expect(handler).toHaveBeenCalledWith({ id: 'token-2', platform: Platform.OS });
  expect(system.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test.each(['unregisterForNotificationsAsync', 'dismissAllNotificationsAsync'] as const)(
  'calls %s to unregister',
  async (functionName) => {
    await createPushService().unregister();

    expect(system[functionName]).toHaveBeenCalledTimes(1);
  },
);

test('suppresses the system banner in the foreground', async () => {
  createPushService();
  const [{ handleNotification }] = system.setNotificationHandler.mock.lastCall;

  expect(await handleNotification(createNotification(PAYLOAD))).toEqual({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  });
});

test.each([
  { transport: 'APNs', data: PAYLOAD },
  { transport: 'FCM', data: FCM_DATA },
])('emits a foreground notification from $transport', ({ data }) => {
  const handler = jest.fn();
  createPushService().onReceive(handler);

  system.addNotificationReceivedListener.mock.lastCall[0](createNotification(data));

  expect(handler).toHaveBeenCalledWith({ text: 'Sam added Buy milk', payload: PAYLOAD });
});

test.each([
  ['a widget refresh', createNotification({ kind: 'widgetRefresh' }, null)],
  ['an unknown kind', createNotification({ ...PAYLOAD, kind: 'renamed' })],
  ['a notification without data', createNotification(null)],
])('emits nothing for %s', (_description, notification) => {
  const handler = jest.fn();
  createPushService().onReceive(handler);

  system.addNotificationReceivedListener.mock.lastCall[0](notification);

  expect(handler).not.toHaveBeenCalled();
});

describe('taps', () => {
  const response = { notification: createNotification(FCM_DATA, null) };

  test('emits a tap while the app is running', () => {
    const handler = jest.fn();
    createPushService().onTap(handler);

    system.addNotificationResponseReceivedListener.mock.lastCall[0](response);

    expect(handler.mock.calls).toEqual([[PAYLOAD]]);
  });

  test('emits the tap that launched the app', () => {
    system.getLastNotificationResponse.mockReturnValue(response);
    const handler = jest.fn();

    createPushService().onTap(handler);

    expect(handler.mock.calls).toEqual([[PAYLOAD]]);
  });

  test('clears the launch tap once it is emitted', () => {
    system.getLastNotificationResponse.mockReturnValue(response);

    createPushService().onTap(jest.fn());

    expect(system.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe('widget refresh', () => {
  test('registers the background task that it defines', () => {
    void createPushService().onWidgetRefresh(jest.fn());

    expect(system.registerTaskAsync).toHaveBeenCalledWith(jest.mocked(defineTask).mock.lastCall[0]);
  });

  test.each([
    { data: { kind: 'widgetRefresh', dataString: null }, expectedCount: 1 },
    { data: FCM_DATA, expectedCount: 0 },
  ])('runs the handler $expectedCount times for $data.kind', async ({ data, expectedCount }) => {
    const handler = jest.fn();
    await createPushService().onWidgetRefresh(handler);
    const [, executeTask] = jest.mocked(defineTask).mock.lastCall;

    await executeTask({ data: { data } });

    expect(handler).toHaveBeenCalledTimes(expectedCount);
  });
});

test('opens the system settings of the app', async () => {
  await createPushService().openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
