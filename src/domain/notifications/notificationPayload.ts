import { z } from 'zod';

/** The kinds of event that notify the partner. Each has a switch in `Member['notify']`. */
export const notificationKindSchema = z.enum(['added', 'assigned', 'completed']);

export const taskPayloadSchema = z.object({
  kind: notificationKindSchema,
  taskId: z.string().min(1),
  /** A device with an older version of the task has not synced the change. FCM sends a string. */
  taskVersion: z.coerce.number().int(),
});

/** The data of a visible notification: a partner's change, or the daily reminder. */
export const notificationPayloadSchema = z.union([
  taskPayloadSchema,
  z.object({ kind: z.literal('reminder') }),
]);

/** The `kind` of the data-only push that refreshes the widget. */
export const WIDGET_REFRESH_KIND = 'widgetRefresh';

export type NotificationKind = z.infer<typeof notificationKindSchema>;
export type TaskPayload = z.infer<typeof taskPayloadSchema>;
export type NotificationPayload = z.infer<typeof notificationPayloadSchema>;

/** The name of each kind's switch in Settings, and of its Android channel. */
export const NOTIFICATION_KIND_LABELS: Record<NotificationKind, string> = {
  added: 'Added',
  assigned: 'Handed over',
  completed: 'Completed',
};

/** On Android 8 and later the channel decides sound and vibration, so each kind has a silent one. */
export function getChannelId(kind: NotificationKind, isSilent: boolean): string {
  return isSilent ? `${kind}-silent` : kind;
}
