import { Platform } from 'react-native';

import type { NotificationServices } from '../../src/services/notifications';
import { createBrowserNotificationServices } from './browserNotificationServices';
import { loadPhoneModule } from './loadPhoneModule';

/** Returns services that receive the fake Notifier's pushes from the emulator at `host`. */
export function createDevNotificationServices(host: string): NotificationServices {
  if (Platform.OS === 'web') return createBrowserNotificationServices(host);
  return loadPhoneModule().createPhoneNotificationServices(host);
}
