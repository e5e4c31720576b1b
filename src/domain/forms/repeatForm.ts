import { z } from 'zod';

import { createUtcMoment, getWeekday } from '../dates/localDate';
import type { LocalDate } from '../dates/time';
import { MAX_REPEAT_INTERVAL } from '../limits';
import {
  monthDaySchema,
  repeatIntervalSchema,
  repeatUnitSchema,
  type RepeatRule,
} from '../repeat/repeatRule';
import { taskSchema } from '../tasks/task';

const repeatControlsSchema = z.object({
  mode: taskSchema.shape.repeatMode,
  intervalText: z.string(),
  unit: repeatUnitSchema,
  weekdays: z.array(z.int()),
  monthDay: monthDaySchema,
});

/** The values of the repeat controls. A hidden control keeps its value for when it shows again. */
export type RepeatForm = z.infer<typeof repeatControlsSchema>;

export function hasWeekdays({ mode, unit }: RepeatForm): boolean {
  return mode === 'calendar' && unit === 'week';
}

export function hasMonthDay({ mode, unit }: RepeatForm): boolean {
  return mode === 'calendar' && unit === 'month';
}

/** Returns null unless `intervalText` is a whole number within the limits. */
export function parseInterval(intervalText: string): number | null {
  return repeatIntervalSchema.safeParse(Number(intervalText)).data ?? null;
}

/** Returns the typed interval plus `step`, within the limits. Text that is no number counts as 0. */
export function stepInterval(intervalText: string, step: number): number {
  const interval = Math.round(Number(intervalText)) || 0;
  return Math.min(Math.max(interval + step, 1), MAX_REPEAT_INTERVAL);
}

/** Returns the rule of a valid `form`, or null for a task that does not repeat. */
export function createRepeatRule(form: RepeatForm): RepeatRule | null {
  const { mode, unit, monthDay } = form;
  if (mode === 'none') return null;
  const weekdays = hasWeekdays(form) ? form.weekdays : null;
  const rule = { mode, unit, interval: Number(form.intervalText), weekdays };
  return hasMonthDay(form) ? { ...rule, monthDay } : rule;
}

export const repeatFormSchema = repeatControlsSchema
  .refine(
    (form) => form.mode === 'none' || parseInterval(form.intervalText) !== null,
    `Enter a whole number from 1 to ${MAX_REPEAT_INTERVAL}.`,
  )
  .refine((form) => !hasWeekdays(form) || form.weekdays.length > 0, 'Pick at least one day.')
  .transform(createRepeatRule);

/** A rule that names no weekday or day of the month gets those of `anchorDate`. */
export function createRepeatForm(repeat: RepeatRule | null, anchorDate: LocalDate): RepeatForm {
  return {
    mode: repeat?.mode ?? 'none',
    intervalText: String(repeat?.interval ?? 1),
    unit: repeat?.unit ?? 'week',
    weekdays: repeat?.weekdays ?? [getWeekday(anchorDate)],
    monthDay: repeat?.monthDay ?? createUtcMoment(anchorDate).date(),
  };
}

/** Returns `weekdays` with `weekday` added or removed, sorted ascending. */
export function toggleWeekday(weekdays: number[], weekday: number): number[] {
  if (weekdays.includes(weekday)) return weekdays.filter((entry) => entry !== weekday);
  return [...weekdays, weekday].sort((first, second) => first - second);
}
