import { scheduleNotificationAsync } from 'expo-notifications';

import { getChannelId } from '../../src/domain/notifications/notificationPayload';
import { createChannels } from '../../src/services/device/notificationChannels';
import { createNotificationServices } from '../../src/services/device/notificationServices';
import type { NotificationServices } from '../../src/services/notifications';
import { createFakeRegistration, type DeliveredContent } from './fakeRegistration';

/** The real adapters, with each push arriving as a local notification. */
export function createPhoneNotificationServices(host: string): NotificationServices {
  const { push, reminders } = createNotificationServices();

  async function presentNotification({ text, isSilent, payload }: DeliveredContent): Promise<void> {
    if ((await push.getPermission()) !== 'granted') return;
    await createChannels();
    await scheduleNotificationAsync({
      identifier: payload.taskId,
      content: { body: text, data: payload, sound: !isSilent },
      trigger: { channelId: getChannelId(payload.kind, isSilent) },
    });
  }

  const registration = createFakeRegistration(host, (content) => void presentNotification(content));
  return { push: { ...push, ...registration }, reminders };
}
