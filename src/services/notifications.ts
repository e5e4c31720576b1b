import type { MemberProfile } from '../domain/members/member';
import type { NotificationPayload } from '../domain/notifications/notificationPayload';
import type { Unsubscribe } from './platform';

/** `undetermined` means that the system dialog has not been shown. */
export type PermissionState = 'undetermined' | 'granted' | 'denied';

export interface PushSubscription {
  /** The FCM or APNs token. */
  id: string;
  platform: NonNullable<MemberProfile['pushPlatform']>;
}

export interface ReceivedNotification {
  text: string;
  payload: NotificationPayload;
}

export interface PushService {
  /** Resolves to this phone's subscription. It needs no permission and shows no dialog. */
  register(): Promise<PushSubscription>;
  /**
   * Invalidates this phone's subscription, which on Android needs the network. iOS can return the
   * same token from the next `register`, so the caller also clears it from the member's profile.
   */
  unregister(): Promise<void>;
  /** Calls `handler` when the system issues a token. */
  onTokenChange(handler: (subscription: PushSubscription) => void): Unsubscribe;
  /** Calls `handler` for a notification that arrives in the foreground, where no banner shows. */
  onReceive(handler: (notification: ReceivedNotification) => void): Unsubscribe;
  /** Calls `handler` once for each tapped notification, including one that launched the app. */
  onTap(handler: (payload: NotificationPayload) => void): Unsubscribe;
  /**
   * Runs `handler` for each data-only widget push, also with the app closed. Call it once, while
   * the entry module loads, on Android only. Resolves when the system has registered the task.
   */
  onWidgetRefresh(handler: () => Promise<void>): Promise<void>;
  getPermission(): Promise<PermissionState>;
  /** Shows the system dialog, and resolves to the resulting state. */
  requestPermission(): Promise<PermissionState>;
  openSystemSettings(): Promise<void>;
}

export interface ReminderScheduler {
  /** Leaves exactly the reminders at `timesMs` pending. A past time is not newly scheduled. */
  setReminders(timesMs: readonly number[]): Promise<void>;
}

export interface NotificationServices {
  push: PushService;
  reminders: ReminderScheduler;
}
