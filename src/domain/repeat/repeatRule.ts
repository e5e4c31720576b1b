import { z } from 'zod';

import { MAX_REPEAT_INTERVAL } from '../limits';

export const repeatUnitSchema = z.enum(['day', 'week', 'month']);
export const repeatIntervalSchema = z.int().min(1).max(MAX_REPEAT_INTERVAL);
/** Sorted ascending, with Sunday = 0. */
export const weekdaysSchema = z.array(z.int().min(0).max(6)).min(1).max(7);
export const monthDaySchema = z.int().min(1).max(31);

export const repeatRuleSchema = z.object({
  mode: z.enum(['calendar', 'afterDone']),
  unit: repeatUnitSchema,
  interval: repeatIntervalSchema,
  /** Non-null only for a weekly calendar rule. */
  weekdays: weekdaysSchema.nullable(),
  /** Present only for a monthly calendar rule. */
  monthDay: monthDaySchema.optional(),
});

export type RepeatUnit = z.infer<typeof repeatUnitSchema>;
export type RepeatRule = z.infer<typeof repeatRuleSchema>;
