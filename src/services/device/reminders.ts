import * as Notifications from 'expo-notifications';

import type { NotificationPayload } from '../../domain/notifications/notificationPayload';
import { REMINDER_TEXT } from '../../domain/notifications/reminder';
import type { ReminderScheduler } from '../notifications';
import { createChannels, REMINDER_CHANNEL_ID } from './notificationChannels';

function getReminderId(timeMs: number): string {
  return `reminder-${timeMs}`;
}

async function scheduleReminder(timeMs: number): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: getReminderId(timeMs),
    content: {
      body: REMINDER_TEXT,
      sound: true,
      data: { kind: 'reminder' } satisfies NotificationPayload,
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: timeMs,
      channelId: REMINDER_CHANNEL_ID,
    },
  });
}

/** Reminders are the only notifications that the app schedules, so it owns every pending one. */
export const deviceReminders: ReminderScheduler = {
  async setReminders(timesMs) {
    const pendingRequests = await Notifications.getAllScheduledNotificationsAsync();
    const pendingIds = pendingRequests.map((request) => request.identifier);
    // Android's inexact alarms can fire late, so a pending reminder is kept after its time.
    const expectedIds = timesMs.map(getReminderId);
    const obsoleteIds = pendingIds.filter((id) => !expectedIds.includes(id));
    await Promise.all(obsoleteIds.map((id) => Notifications.cancelScheduledNotificationAsync(id)));

    const missingTimesMs = timesMs.filter(
      (timeMs) => timeMs > Date.now() && !pendingIds.includes(getReminderId(timeMs)),
    );
    if (missingTimesMs.length === 0) return;
    await createChannels();
    await Promise.all(missingTimesMs.map(scheduleReminder));
  },
};
