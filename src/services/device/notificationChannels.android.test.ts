import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';

import { createChannels } from './notificationChannels';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../tests/support/jest/expoNotificationsMock'),
);

beforeAll(createChannels);

test.each(['added', 'assigned', 'completed', 'reminder'])('channel %s alerts', (channelId) => {
  expect(setNotificationChannelAsync).toHaveBeenCalledWith(channelId, {
    name: expect.any(String),
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
  });
});

test.each(['added-silent', 'assigned-silent', 'completed-silent'])(
  'channel %s has no sound or vibration',
  (channelId) => {
    expect(setNotificationChannelAsync).toHaveBeenCalledWith(
      channelId,
      expect.objectContaining({
        importance: AndroidImportance.LOW,
        sound: null,
        enableVibrate: false,
      }),
    );
  },
);
