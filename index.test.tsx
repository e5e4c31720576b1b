import NetInfo from '@react-native-community/netinfo';
import * as Sentry from '@sentry/react-native';
import { render } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppRegistry } from 'react-native';

import './tests/support/fakes/fakeLauncher';
import { queryRow, submitDraft } from './tests/support/screens/listScreen';
import { advanceTime } from './tests/support/screens/renderApp';

// Only the native side is mocked: the adapters and the Firebase SDK are the production ones.
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('expo-notifications', () =>
  jest.requireActual('./tests/support/jest/expoNotificationsMock'),
);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Europe/Berlin' }] }));
jest.mock('expo-constants', () => ({
  expoConfig: {
    version: '1.0.0',
    extra: {
      firebaseOptions: { apiKey: 'key', projectId: 'demo-eitherway', appId: 'app' },
      sentryDsn: 'https://key@sentry.example/1',
      linkOrigin: 'https://eitherway.example',
      googleWebClientId: 'google',
      appleServicesId: 'apple',
    },
  },
}));

let RootComponent;
let sentryOptions;

beforeAll(() => {
  // Airplane mode. The rejected fetch keeps the SDK off the network even if the app were to call it.
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    listener({ isConnected: false });
    return () => {};
  });
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ status: 'undetermined' });
  jest.mocked(Notifications.getAllScheduledNotificationsAsync).mockResolvedValue([]);
  const subscription = { remove: jest.fn() };
  jest.mocked(Notifications.addPushTokenListener).mockReturnValue(subscription);
  jest.mocked(Notifications.addNotificationReceivedListener).mockReturnValue(subscription);
  jest.mocked(Notifications.addNotificationResponseReceivedListener).mockReturnValue(subscription);
  const registerSpy = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('./index');
  sentryOptions = jest.mocked(Sentry.init).mock.lastCall?.[0];
  RootComponent = registerSpy.mock.calls.find(([name]) => name === 'main')[1]();
});

test('starts Sentry at launch', () => {
  expect(sentryOptions).toMatchObject({ dsn: 'https://key@sentry.example/1' });
});

test('takes a task on a first launch in airplane mode', async () => {
  render(<RootComponent />);
  await advanceTime();
  await advanceTime();

  await submitDraft('Buy milk');

  expect(queryRow('Buy milk')).toBeOnTheScreen();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});
