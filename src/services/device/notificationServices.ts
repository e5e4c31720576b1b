import type { NotificationServices } from '../notifications';
import { createPushService } from './push';
import { deviceReminders } from './reminders';

export function createNotificationServices(): NotificationServices {
  return { push: createPushService(), reminders: deviceReminders };
}
