import { createHash } from 'node:crypto';

import { Notification, Provider, type ProviderOptions } from '@parse/node-apn';

import { SECOND_MS } from '../../../src/domain/dates/time';
import { PUSH_TTL_MS, type PushContent, type PushTransport } from './notifier';

/** The reasons of a 410 response, and of a 400 for a malformed or other-environment token. */
const INVALID_TOKEN_REASONS = ['Unregistered', 'ExpiredToken', 'BadDeviceToken'];

export interface ApnsSettings {
  bundleId: string;
  providerOptions: ProviderOptions;
}

function createNotification(content: PushContent, bundleId: string, nowMs: number): Notification {
  const notification = new Notification();
  notification.topic = bundleId;
  notification.pushType = 'alert';
  notification.expiry = Math.floor((nowMs + PUSH_TTL_MS) / SECOND_MS);
  // A client chooses the task id, and APNs refuses a collapse id above 64 bytes.
  notification.collapseId = createHash('sha256').update(content.payload.taskId).digest('hex');
  notification.alert = { body: content.text };
  // expo-notifications passes only the `body` key on as `content.data`.
  notification.payload = { body: content.payload };
  if (content.isSilent) notification.aps['interruption-level'] = 'passive';
  else notification.sound = 'default';
  return notification;
}

/** Calls `getSettings` only to send, because secrets have no value while the module loads. */
export function createApnsTransport(
  getSettings: () => ApnsSettings,
  getNowMs: () => number,
): PushTransport {
  let provider: Provider | undefined;

  return {
    async sendNotification(token, content) {
      // A client writes the token, and it becomes part of the request path.
      if (!/^[0-9a-f]+$/i.test(token)) return 'invalidToken';
      const { bundleId, providerOptions } = getSettings();
      provider ??= new Provider(providerOptions);
      const notification = createNotification(content, bundleId, getNowMs());
      const [failure] = (await provider.send(notification, token)).failed;
      if (failure === undefined) return 'sent';

      const reason = failure.response?.reason ?? failure.error?.message ?? 'unknown';
      if (INVALID_TOKEN_REASONS.includes(reason)) return 'invalidToken';
      throw new Error(`APNs request failed with status ${failure.status ?? 'none'}: ${reason}`);
    },
  };
}
