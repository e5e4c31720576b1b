import * as Notifications from 'expo-notifications';

import { DAY_MS, MINUTE_MS } from '../../domain/dates/time';
import { REMINDER_TEXT } from '../../domain/notifications/reminder';
import { deviceReminders } from './reminders';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../tests/support/jest/expoNotificationsMock'),
);

const system = jest.mocked(Notifications);
const PAST_MS = Date.parse('2027-01-13T09:00Z');
const FUTURE_MS = PAST_MS + DAY_MS;

function setPendingTimes(timesMs: number[]) {
  const requests = timesMs.map((timeMs) => ({ identifier: `reminder-${timeMs}` }));
  system.getAllScheduledNotificationsAsync.mockResolvedValue(requests);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: PAST_MS + MINUTE_MS });
  setPendingTimes([]);
});

test('schedules a local notification on the reminder channel', async () => {
  await deviceReminders.setReminders([FUTURE_MS]);

  expect(system.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: `reminder-${FUTURE_MS}`,
    content: { body: REMINDER_TEXT, sound: true, data: { kind: 'reminder' } },
    trigger: { type: 'date', date: FUTURE_MS, channelId: 'reminder' },
  });
});

test('schedules nothing for a past time', async () => {
  await deviceReminders.setReminders([PAST_MS]);

  expect(system.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('does not schedule a pending reminder again', async () => {
  setPendingTimes([FUTURE_MS]);

  await deviceReminders.setReminders([FUTURE_MS]);

  expect(system.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('cancels only the reminders that are no longer expected', async () => {
  setPendingTimes([FUTURE_MS, FUTURE_MS + DAY_MS]);

  await deviceReminders.setReminders([FUTURE_MS + DAY_MS]);

  expect(system.cancelScheduledNotificationAsync.mock.calls).toEqual([[`reminder-${FUTURE_MS}`]]);
});

test('keeps a reminder that the system has delayed', async () => {
  setPendingTimes([PAST_MS]);

  await deviceReminders.setReminders([PAST_MS]);

  expect(system.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
});
