import type { Firestore } from 'firebase-admin/firestore';

import { DAY_MS } from '../../../src/domain/dates/time';
import { memberSchema, type Member } from '../../../src/domain/members/member';
import type {
  NotificationKind,
  TaskPayload,
} from '../../../src/domain/notifications/notificationPayload';
import { getMemberReference } from '../references';

/** How long FCM and APNs hold a push for a phone that is offline. */
export const PUSH_TTL_MS = DAY_MS;

interface NotificationMessage {
  text: string;
  /** True for a notification without sound or vibration. */
  isSilent: boolean;
  taskVersion: number;
}

/** Each method rejects if the send failed and may be retried. */
export interface Notifier {
  send(
    memberId: string,
    kind: NotificationKind,
    taskId: string,
    message: NotificationMessage,
  ): Promise<void>;
  sendWidgetRefresh(memberId: string): Promise<void>;
}

export interface PushContent {
  text: string;
  isSilent: boolean;
  payload: TaskPayload;
}

export type SendResult = 'sent' | 'invalidToken';

export interface PushTransport {
  sendNotification(token: string, content: PushContent): Promise<SendResult>;
}

export interface AndroidTransport extends PushTransport {
  sendWidgetRefresh(token: string): Promise<SendResult>;
}

export interface PushTransports {
  android: AndroidTransport;
  ios: PushTransport;
}

type PushPlatform = NonNullable<Member['pushPlatform']>;

/** Sends to a member's token through its platform's transport, and clears an invalid token. */
export function createNotifier(firestore: Firestore, transports: PushTransports): Notifier {
  async function sendToMember(
    memberId: string,
    sendPush: (token: string, platform: PushPlatform) => Promise<SendResult> | null,
  ): Promise<void> {
    const reference = getMemberReference(firestore, memberId);
    const member = memberSchema.optional().parse((await reference.get()).data());
    if (!member?.pushSubscriptionId || member.pushPlatform === null) return;
    const token = member.pushSubscriptionId;
    if ((await sendPush(token, member.pushPlatform)) !== 'invalidToken') return;

    await firestore.runTransaction(async (transaction) => {
      // The phone may have uploaded a newer token during the send.
      if ((await transaction.get(reference)).get('pushSubscriptionId') !== token) return;
      transaction.update(reference, { pushSubscriptionId: null, pushPlatform: null });
    });
  }

  return {
    send(memberId, kind, taskId, { text, isSilent, taskVersion }) {
      const content = { text, isSilent, payload: { kind, taskId, taskVersion } };
      return sendToMember(memberId, (token, platform) =>
        transports[platform].sendNotification(token, content),
      );
    },
    sendWidgetRefresh: (memberId) =>
      sendToMember(memberId, (token, platform) =>
        platform === 'android' ? transports.android.sendWidgetRefresh(token) : null,
      ),
  };
}
