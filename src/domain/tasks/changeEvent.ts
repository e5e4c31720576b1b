import { z } from 'zod';

import { timestampSchema } from '../dates/time';
import { taskSchema } from './task';

/** The task fields that a completion overwrites and an uncomplete restores. */
const completionSnapshotSchema = taskSchema.pick({
  assignee: true,
  nextDueAt: true,
  postponedUntil: true,
  completionId: true,
  completedOccurrenceDate: true,
  lastDoneBy: true,
  lastDoneAt: true,
});

export const changeEventSchema = z.object({
  /** The id of the operation that the event records. */
  id: z.string().min(1),
  listId: z.string().min(1),
  taskId: z.string().min(1),
  actor: z.string().min(1),
  kind: z.enum([
    'added',
    'assigned',
    'completed',
    'uncompleted',
    'deleted',
    'restored',
    'edited',
    'skipped',
    'unskipped',
    'postponed',
  ]),
  at: timestampSchema,
  /** The task's title and assignee after the event. */
  title: z.string().min(1),
  assignee: z.string().min(1),
  /** The completion that this event reverts (`uncompleted`) or supersedes (`completed`). */
  cancelsEventId: z.string().nullable(),
  /** On `uncompleted`: the superseded completion that is in effect again. */
  reinstatesEventId: z.string().nullable(),
  /** On `completed`: the task before anyone completed this occurrence. */
  previous: completionSnapshotSchema.nullable(),
  /** On `completed` with `cancelsEventId`: the task as the superseded completion left it. */
  superseded: completionSnapshotSchema.nullable(),
  /** True on a copy that the server made for a join or a leave. It notifies nobody. */
  isImported: z.boolean(),
  /** The server time of the write: a Timestamp in Firestore, and 0 until the device has read it. */
  syncedAt: timestampSchema,
});

export type CompletionSnapshot = z.infer<typeof completionSnapshotSchema>;
export type ChangeEvent = z.infer<typeof changeEventSchema>;
export type ChangeEventKind = ChangeEvent['kind'];

/** The kinds of event that Done is derived from. The device caches no others. */
export const COMPLETION_EVENT_KINDS: ChangeEventKind[] = ['completed', 'uncompleted'];
