import { z } from 'zod';

import { localDateSchema, timestampSchema } from '../dates/time';
import { assigneeRoleSchema } from '../members/assignee';
import { repeatRuleSchema } from '../repeat/repeatRule';

const taskFieldsSchema = z.object({
  title: z.string().min(1),
  notes: z.string().nullable(),
  assignee: assigneeRoleSchema,
  repeat: repeatRuleSchema.nullable(),
  isAlternating: z.boolean(),
});

const baseSchema = z.object({
  /** Becomes the event id, which makes a repeated commit detectable. */
  id: z.string().min(1),
  taskId: z.string().min(1),
  /** The time of the action, and the device's date at that time. */
  at: timestampSchema,
  localDate: localDateSchema,
});

export const operationSchema = z.discriminatedUnion('kind', [
  baseSchema.extend({
    kind: z.literal('add'),
    fields: taskFieldsSchema,
    /** The dates of a recurring task that is carried over from another list. */
    dates: z.object({ anchorDate: localDateSchema, dueDate: localDateSchema }).optional(),
  }),
  baseSchema.extend({
    kind: z.literal('edit'),
    changes: taskFieldsSchema.partial(),
    /** The local date of the task's `lastDoneAt`, from which a changed after-done rule counts. */
    lastDoneDate: localDateSchema.nullable(),
  }),
  baseSchema.extend({
    kind: z.literal('complete'),
    /** Null for a one-off task. */
    occurrenceDate: localDateSchema.nullable(),
    /** The task's `completionId` as the member saw it. Absent if it had none. */
    previousCompletionId: z.string().min(1).optional(),
  }),
  baseSchema.extend({
    kind: z.literal('uncomplete'),
    completionId: z.string().min(1),
    /**
     * True for an Undo, and for an Untick of a completion that is still queued. It withdraws only
     * the member's own completion, so one by the partner is left in effect.
     */
    isRetraction: z.boolean(),
  }),
  baseSchema.extend({ kind: z.literal('delete') }),
  baseSchema.extend({ kind: z.literal('restore') }),
  baseSchema.extend({ kind: z.literal('skip'), occurrenceDate: localDateSchema }),
  baseSchema.extend({
    kind: z.literal('unskip'),
    occurrenceDate: localDateSchema,
    postponedUntil: localDateSchema.nullable(),
  }),
  baseSchema.extend({
    kind: z.literal('postpone'),
    occurrenceDate: localDateSchema,
    /** Null removes the postponement. */
    postponedUntil: localDateSchema.nullable(),
  }),
]);

export const pendingOpSchema = z.object({
  id: z.string().min(1),
  op: operationSchema,
  /** The number of commits that failed although the server was reachable. */
  attempts: z.int().nonnegative(),
  createdAt: timestampSchema,
});

export type TaskFields = z.infer<typeof taskFieldsSchema>;
export type Operation = z.infer<typeof operationSchema>;
export type OperationOf<Kind extends Operation['kind']> = Extract<Operation, { kind: Kind }>;
export type PendingOp = z.infer<typeof pendingOpSchema>;
