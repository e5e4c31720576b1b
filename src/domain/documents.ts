import { z } from 'zod';

import { SECOND_MS, timestampSchema } from './dates/time';
import { changeEventSchema } from './tasks/changeEvent';
import { taskSchema } from './tasks/task';

const NANOSECONDS_PER_MS = 1_000_000;

/** Converts a Timestamp of either Firestore SDK, client or Admin, to milliseconds. */
const serverTimeSchema = z
  .object({ seconds: z.number(), nanoseconds: z.number() })
  .transform(
    (time) => time.seconds * SECOND_MS + Math.floor(time.nanoseconds / NANOSECONDS_PER_MS),
  );

export const taskDocumentSchema = taskSchema.extend({ syncedAt: serverTimeSchema });
export const eventDocumentSchema = changeEventSchema.extend({ syncedAt: serverTimeSchema });

export const listDocumentSchema = z.object({
  id: z.string().min(1),
  memberIds: z.array(z.string()).max(2),
  createdAt: timestampSchema,
});

export type ListDocument = z.infer<typeof listDocumentSchema>;

export function getPartnerId(list: ListDocument, memberId: string): string | null {
  return list.memberIds.find((id) => id !== memberId) ?? null;
}
