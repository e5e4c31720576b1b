import {
  FirebaseMessagingError,
  type Messaging,
  type TokenMessage,
} from 'firebase-admin/messaging';

import {
  getChannelId,
  WIDGET_REFRESH_KIND,
} from '../../../src/domain/notifications/notificationPayload';
import { PUSH_TTL_MS, type AndroidTransport, type PushContent, type SendResult } from './notifier';

function isInvalidTokenError(error: unknown): boolean {
  if (!(error instanceof FirebaseMessagingError)) return false;
  // A malformed token and a malformed payload share this code, and differ only in the message.
  if (error.code === 'messaging/invalid-argument') return /registration token/i.test(error.message);
  return error.code === 'messaging/registration-token-not-registered';
}

function createVisibleMessage(token: string, content: PushContent): TokenMessage {
  const { text, isSilent } = content;
  const { kind, taskId, taskVersion } = content.payload;
  return {
    token,
    notification: { body: text },
    // expo-notifications reads `data.tag` when it draws the notification, with the app paused.
    data: { kind, taskId, taskVersion: String(taskVersion), tag: taskId },
    android: {
      priority: 'high',
      ttl: PUSH_TTL_MS,
      notification: {
        // A notification replaces the one with the same tag.
        tag: taskId,
        channelId: getChannelId(kind, isSilent),
        // Android 7 has no channels, and reads these instead.
        defaultSound: !isSilent,
        defaultVibrateTimings: !isSilent,
      },
    },
  };
}

/** Android demotes an app whose high-priority messages show nothing, so this one is normal. */
function createWidgetMessage(token: string): TokenMessage {
  return {
    token,
    data: { kind: WIDGET_REFRESH_KIND },
    android: { priority: 'normal', ttl: PUSH_TTL_MS, collapseKey: WIDGET_REFRESH_KIND },
  };
}

export function createFcmTransport(messaging: Pick<Messaging, 'send'>): AndroidTransport {
  async function sendMessage(message: TokenMessage): Promise<SendResult> {
    try {
      await messaging.send(message);
      return 'sent';
    } catch (error) {
      if (isInvalidTokenError(error)) return 'invalidToken';
      throw error;
    }
  }

  return {
    sendNotification: (token, content) => sendMessage(createVisibleMessage(token, content)),
    sendWidgetRefresh: (token) => sendMessage(createWidgetMessage(token)),
  };
}
