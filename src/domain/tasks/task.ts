import { z } from 'zod';

import { localDateSchema, timestampSchema, type LocalDate } from '../dates/time';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../limits';
import {
  monthDaySchema,
  repeatIntervalSchema,
  repeatUnitSchema,
  weekdaysSchema,
  type RepeatRule,
} from '../repeat/repeatRule';
import { collapseWhitespace } from '../text/whitespace';

export const titleInputSchema = z
  .string()
  .overwrite(collapseWhitespace)
  .min(1, 'Give the task a title.')
  .refine(
    (title) => title.length <= MAX_TITLE_LENGTH,
    `A title can have up to ${MAX_TITLE_LENGTH} characters.`,
  );

/** Validates typed notes. Blank notes become null. */
export const notesInputSchema = z
  .string()
  .trim()
  .refine(
    (notes) => notes.length <= MAX_NOTES_LENGTH,
    `Notes can have up to ${MAX_NOTES_LENGTH.toLocaleString('en')} characters.`,
  )
  .transform((notes) => notes || null);

/** The time of the last write to each last-writer-wins value. */
const fieldUpdatedAtSchema = z.object({
  title: timestampSchema,
  notes: timestampSchema,
  assignee: timestampSchema,
  repeat: timestampSchema,
  isAlternating: timestampSchema,
  postponedUntil: timestampSchema,
  /** The last delete or restore. */
  deletion: timestampSchema,
  /** The last uncomplete. */
  uncompletion: timestampSchema,
});

export const taskSchema = z.object({
  id: z.string().min(1),
  listId: z.string().min(1),
  title: z.string().min(1),
  notes: z.string().nullable(),
  /** A member id, or `EITHER`. */
  assignee: z.string().min(1),
  status: z.enum(['open', 'done', 'deleted']),
  /** `completedBy` and `completedAt` are set only on a one-off task. */
  completedBy: z.string().nullable(),
  completedAt: timestampSchema.nullable(),
  /** The id of the latest completion's event. `lastDoneBy` and `lastDoneAt` describe it. */
  completionId: z.string().nullable(),
  completedOccurrenceDate: localDateSchema.nullable(),
  lastDoneBy: z.string().nullable(),
  lastDoneAt: timestampSchema.nullable(),
  repeatMode: z.enum(['none', 'calendar', 'afterDone']),
  repeatUnit: repeatUnitSchema.nullable(),
  repeatInterval: repeatIntervalSchema.nullable(),
  repeatWeekdays: weekdaysSchema.nullable(),
  repeatMonthDay: monthDaySchema.nullable(),
  repeatAnchorDate: localDateSchema.nullable(),
  /** The date that identifies the current occurrence. Postponing does not change it. */
  nextDueAt: localDateSchema.nullable(),
  postponedUntil: localDateSchema.nullable(),
  /** The occurrence before `nextDueAt`, if it was skipped. */
  skippedOccurrenceDate: localDateSchema.nullable(),
  isAlternating: z.boolean(),
  createdBy: z.string().min(1),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
  fieldUpdatedAt: fieldUpdatedAtSchema,
  version: z.int().min(1),
  lastEventId: z.string().min(1),
  /** The server time of the last write: a Timestamp in Firestore, and 0 before the first commit. */
  syncedAt: timestampSchema,
});

export type Task = z.infer<typeof taskSchema>;
export type TimestampedField = keyof Task['fieldUpdatedAt'];

export interface Schedule {
  repeat: RepeatRule;
  anchorDate: LocalDate;
  /** The current occurrence. */
  dueDate: LocalDate;
}

export function getRepeatRule(task: Task): RepeatRule | null {
  const { repeatMode: mode, repeatUnit: unit, repeatInterval: interval } = task;
  if (mode === 'none' || unit === null || interval === null) return null;
  const rule: RepeatRule = { mode, unit, interval, weekdays: task.repeatWeekdays };
  return task.repeatMonthDay === null ? rule : { ...rule, monthDay: task.repeatMonthDay };
}

/** Returns the rule and dates of a recurring `task`, or null for a one-off task. */
export function getSchedule(task: Task): Schedule | null {
  const repeat = getRepeatRule(task);
  if (repeat === null || task.repeatAnchorDate === null || task.nextDueAt === null) return null;
  return { repeat, anchorDate: task.repeatAnchorDate, dueDate: task.nextDueAt };
}

export function isRecurring(task: Task): boolean {
  return task.repeatMode !== 'none';
}

/** Returns the date on which a recurring `task` appears on the List, or null for a one-off task. */
export function getEffectiveDueDate(task: Task): LocalDate | null {
  return task.postponedUntil ?? task.nextDueAt;
}

/** Returns whether `task` belongs on the List: it is open, and one-off or due by `today`. */
export function isReady(task: Task, today: LocalDate): boolean {
  return task.status === 'open' && (getEffectiveDueDate(task) ?? today) <= today;
}

/** Returns whether `task` has left the List because its latest change is a completion. */
export function isJustCompleted(task: Task, today: LocalDate): boolean {
  return task.lastEventId === task.completionId && !isReady(task, today);
}
