import { z } from 'zod';

import { taskPayloadSchema } from '../../src/domain/notifications/notificationPayload';

/** The emulator collection that stands in for FCM and APNs. firestore.rules denies it to clients. */
export const PUSH_RECORDS_COLLECTION = 'fakePushes';

/** Holds the preview's `PermissionState` in localStorage. Set it to `denied` to see that state. */
export const PREVIEW_PERMISSION_KEY = 'dev/notificationPermission';

export const FAKE_TOKEN_KEY = 'dev/pushToken';

export const pushRecordSchema = z.object({
  token: z.string(),
  /** Null for a widget refresh. */
  content: z
    .object({ text: z.string(), isSilent: z.boolean(), payload: taskPayloadSchema })
    .nullable(),
  sentAt: z.number(),
  isDelivered: z.boolean(),
});

export type PushRecord = z.infer<typeof pushRecordSchema>;
