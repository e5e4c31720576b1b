import { z } from 'zod';

import { localDateSchema } from '../domain/dates/time';
import { APP_URL_PREFIX } from '../domain/links';

export const COMPLETE_ACTION = 'COMPLETE_TASK';

/** The `clickActionData` of `COMPLETE_ACTION`, as it was when the row was drawn. */
export const completionTapSchema = z.object({
  taskId: z.string(),
  occurrenceDate: localDateSchema.nullable(),
  rowIndex: z.int(),
});
export type CompletionTap = z.infer<typeof completionTapSchema>;

export const LIST_URL = `${APP_URL_PREFIX}list`;
export const ADD_FIELD_URL = `${LIST_URL}?draft=`;

export function getTaskUrl(taskId: string): string {
  return `${LIST_URL}?taskId=${encodeURIComponent(taskId)}`;
}
