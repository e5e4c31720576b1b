import type {
  NotificationServices,
  PermissionState,
  ReceivedNotification,
} from '../../src/services/notifications';
import { createFakeRegistration } from './fakeRegistration';
import { PREVIEW_PERMISSION_KEY } from './pushRecord';

function readPermission(): PermissionState {
  const value = localStorage.getItem(PREVIEW_PERMISSION_KEY);
  return value === 'granted' || value === 'denied' ? value : 'undetermined';
}

function grantPermission(): Promise<PermissionState> {
  localStorage.setItem(PREVIEW_PERMISSION_KEY, 'granted');
  return Promise.resolve('granted');
}

/** The preview is always in the foreground, so it has no system notifications, taps or reminders. */
export function createBrowserNotificationServices(host: string): NotificationServices {
  const handlers = new Set<(notification: ReceivedNotification) => void>();

  function emitNotification(notification: ReceivedNotification): void {
    if (readPermission() === 'granted') handlers.forEach((handler) => handler(notification));
  }

  return {
    push: {
      ...createFakeRegistration(host, emitNotification),
      onReceive(handler) {
        handlers.add(handler);
        return () => handlers.delete(handler);
      },
      onTap: () => () => {},
      getPermission: () => Promise.resolve(readPermission()),
      requestPermission: grantPermission,
      // Acts as a user who turns notifications on in the system settings and returns to the app.
      async openSystemSettings() {
        await grantPermission();
        document.dispatchEvent(new Event('visibilitychange'));
      },
    },
    reminders: { setReminders: () => Promise.resolve() },
  };
}
