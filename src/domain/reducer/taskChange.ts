import type { MemberIds } from '../members/assignee';
import type { ChangeEvent, ChangeEventKind } from '../tasks/changeEvent';
import type { Task, TimestampedField } from '../tasks/task';

export interface OperationContext extends MemberIds {
  listId: string;
  /** The event that `getRequiredEventId` names, or null if it names none or the event is purged. */
  completionEvent: ChangeEvent | null;
}

/** The effect of one operation on an existing task. */
export interface TaskChange {
  kind: ChangeEventKind;
  fields: Partial<Task>;
  /** The entries of `fieldUpdatedAt` that advance to the operation's time. */
  timestampedFields?: TimestampedField[];
  eventFields?: Partial<ChangeEvent>;
}

export const NO_COMPLETION = {
  completionId: null,
  completedOccurrenceDate: null,
  lastDoneBy: null,
  lastDoneAt: null,
} satisfies Partial<Task>;
