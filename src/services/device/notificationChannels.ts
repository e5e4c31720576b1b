import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import {
  getChannelId,
  NOTIFICATION_KIND_LABELS,
  notificationKindSchema,
} from '../../domain/notifications/notificationPayload';

export const REMINDER_CHANNEL_ID = 'reminder';

const ALERT_SETTINGS = { importance: AndroidImportance.HIGH, enableVibrate: true };
const SILENT_SETTINGS = {
  importance: AndroidImportance.LOW,
  enableVibrate: false,
  sound: null,
  description: 'Further changes within a minute of an alert',
};

/** Creates the Android channels. For one that exists, the system keeps the user's settings. */
export async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const kind of notificationKindSchema.options) {
    const name = NOTIFICATION_KIND_LABELS[kind];
    await setNotificationChannelAsync(getChannelId(kind, false), { ...ALERT_SETTINGS, name });
    await setNotificationChannelAsync(getChannelId(kind, true), {
      ...SILENT_SETTINGS,
      name: `${name} (quiet)`,
    });
  }
  await setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    ...ALERT_SETTINGS,
    name: 'Daily reminder',
  });
}
