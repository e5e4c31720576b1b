import AsyncStorage from '@react-native-async-storage/async-storage';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import { getPermission, requestPermission } from './notificationPermission';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../tests/support/jest/expoNotificationsMock'),
);

beforeEach(() => AsyncStorage.clear());

test.each([
  ['iOS before the dialog', 'undetermined', { status: 'undetermined', canAskAgain: true }],
  ['Android 13 before the dialog', 'undetermined', { status: 'denied', canAskAgain: true }],
  ['a permission', 'granted', { status: 'granted', canAskAgain: true }],
  ['a block in the system settings', 'denied', { status: 'denied', canAskAgain: false }],
])('reads %s as %s', async (_description, expected, response) => {
  jest.mocked(getPermissionsAsync).mockResolvedValue(response);

  expect(await getPermission()).toBe(expected);
});

test('reads a first refusal on Android 13 as denied', async () => {
  jest.mocked(getPermissionsAsync).mockResolvedValue({ status: 'denied', canAskAgain: true });

  expect(await requestPermission()).toBe('denied');
});

test('asks for no badge permission', async () => {
  jest.mocked(getPermissionsAsync).mockResolvedValue({ status: 'granted' });

  await requestPermission();

  expect(requestPermissionsAsync).toHaveBeenLastCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});
