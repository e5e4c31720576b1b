import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';

import {
  notificationPayloadSchema,
  WIDGET_REFRESH_KIND,
  type NotificationPayload,
} from '../../domain/notifications/notificationPayload';
import type { PushService, PushSubscription, ReceivedNotification } from '../notifications';
import type { Unsubscribe } from '../platform';
import { createChannels } from './notificationChannels';
import { getPermission, requestPermission } from './notificationPermission';

const WIDGET_REFRESH_TASK_NAME = 'widget-refresh';

/** The background task receives every FCM message that reaches the app, in this shape. */
const widgetRefreshMessageSchema = z.object({
  data: z.object({ kind: z.literal(WIDGET_REFRESH_KIND) }),
});

/** In the foreground the app shows its own message instead. */
const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: false,
  shouldShowList: false,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

function createSubscription(token: unknown): PushSubscription {
  return { id: z.string().parse(token), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}

function parsePayload({ request }: Notifications.Notification): NotificationPayload | undefined {
  return notificationPayloadSchema.safeParse(request.content.data).data;
}

async function registerDevice(): Promise<PushSubscription> {
  await createChannels();
  const token = await Notifications.getDevicePushTokenAsync();
  return createSubscription(token.data);
}

async function unregisterDevice(): Promise<void> {
  // Delivered notifications show the task titles of the member who is signing out.
  await Notifications.dismissAllNotificationsAsync();
  await Notifications.unregisterForNotificationsAsync();
}

function subscribeToToken(handler: (subscription: PushSubscription) => void): Unsubscribe {
  const listener = Notifications.addPushTokenListener((token) => {
    handler(createSubscription(token.data));
  });
  return () => listener.remove();
}

function subscribeToArrivals(handler: (notification: ReceivedNotification) => void): Unsubscribe {
  const listener = Notifications.addNotificationReceivedListener((notification) => {
    const payload = parsePayload(notification);
    const text = notification.request.content.body;
    if (payload && text) handler({ text, payload });
  });
  return () => listener.remove();
}

function subscribeToTaps(handler: (payload: NotificationPayload) => void): Unsubscribe {
  function emitTap({ notification }: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would receive this tap again as the launch response.
    Notifications.clearLastNotificationResponse();
    const payload = parsePayload(notification);
    if (payload) handler(payload);
  }

  const listener = Notifications.addNotificationResponseReceivedListener(emitTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) emitTap(launchResponse);
  return () => listener.remove();
}

async function registerWidgetTask(handler: () => Promise<void>): Promise<void> {
  defineTask(WIDGET_REFRESH_TASK_NAME, async ({ data }) => {
    if (widgetRefreshMessageSchema.safeParse(data).success) await handler();
  });
  await Notifications.registerTaskAsync(WIDGET_REFRESH_TASK_NAME);
}

export function createPushService(): PushService {
  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });
  return {
    register: registerDevice,
    unregister: unregisterDevice,
    onTokenChange: subscribeToToken,
    onReceive: subscribeToArrivals,
    onTap: subscribeToTaps,
    onWidgetRefresh: registerWidgetTask,
    getPermission,
    requestPermission,
    openSystemSettings: () => Linking.openSettings(),
  };
}
