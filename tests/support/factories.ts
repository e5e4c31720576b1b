import { DEFAULT_PROFILE, type Member } from '../../src/domain/members/member';
import { applyOperation } from '../../src/domain/reducer/applyOperation';
import type { OperationContext } from '../../src/domain/reducer/taskChange';
import type { RepeatRule } from '../../src/domain/repeat/repeatRule';
import type { ChangeEvent } from '../../src/domain/tasks/changeEvent';
import {
  operationSchema,
  type Operation,
  type OperationOf,
  type TaskFields,
} from '../../src/domain/tasks/operation';
import type { Task } from '../../src/domain/tasks/task';
import { mergeRecords } from '../../src/store/cacheTransitions';
import { createInitialListState, type ListState } from '../../src/store/listState';
import { enqueueOperations } from '../../src/store/queueTransitions';
import { updateSession } from '../../src/store/sessionTransitions';

/** Wednesday 13 January 2027, 9:41 UTC. */
export const NOW_MS = Date.UTC(2027, 0, 13, 9, 41);
export const TODAY = '2027-01-13';
export const LIST_ID = 'list';
export const MEMBER_ID = 'maya';
export const PARTNER_ID = 'sam';
export const MEMBER_IDS = { memberId: MEMBER_ID, partnerId: PARTNER_ID };
export const TASK_ID = 'task';

export function createTaskFields(overrides: Partial<TaskFields> = {}): TaskFields {
  return {
    title: 'Buy milk',
    notes: null,
    assignee: 'either',
    repeat: null,
    isAlternating: false,
    ...overrides,
  };
}

const OPERATION_DEFAULTS = {
  add: { fields: createTaskFields() },
  edit: { changes: {}, lastDoneDate: null },
  complete: { occurrenceDate: null },
  uncomplete: { completionId: 'complete', isRetraction: false },
  delete: {},
  restore: {},
  skip: { occurrenceDate: TODAY },
  unskip: { occurrenceDate: TODAY, postponedUntil: null },
  postpone: { occurrenceDate: TODAY, postponedUntil: '2027-01-14' },
};

/** Returns an operation on `TASK_ID` at `NOW_MS`. Its id defaults to `kind`. */
export function createOperation<Kind extends Operation['kind']>(
  kind: Kind,
  overrides: Partial<OperationOf<Kind>> = {},
) {
  const header = { kind, id: kind, taskId: TASK_ID, at: NOW_MS, localDate: TODAY };
  const operation = { ...header, ...OPERATION_DEFAULTS[kind], ...overrides };
  return operationSchema.parse(operation) as OperationOf<Kind>;
}

export function createOperationContext(
  overrides: Partial<OperationContext> = {},
): OperationContext {
  return { ...MEMBER_IDS, listId: LIST_ID, completionEvent: null, ...overrides };
}

function applyAdd(repeat: RepeatRule | null) {
  const operation = createOperation('add', { fields: createTaskFields({ repeat }) });
  return applyOperation(null, operation, createOperationContext())!;
}

/** Returns an open Either task that Maya added at `NOW_MS`. With `repeat`, it is due `TODAY`. */
export function createTask({
  repeat = null,
  ...overrides
}: Partial<Task> & { repeat?: RepeatRule | null } = {}): Task {
  return { ...applyAdd(repeat).task, syncedAt: NOW_MS, ...overrides };
}

/** Returns Maya's completion of the one-off task `TASK_ID` at `NOW_MS`. */
export function createEvent(overrides: Partial<ChangeEvent> = {}): ChangeEvent {
  const operation = createOperation('complete');
  const { event } = applyOperation(createTask(), operation, createOperationContext())!;
  return { ...event, syncedAt: NOW_MS, ...overrides };
}

export function createMember(overrides: Partial<Member> = {}): Member {
  const membership = { id: MEMBER_ID, accountId: null, listId: LIST_ID, joinedAt: NOW_MS };
  return { ...DEFAULT_PROFILE, ...membership, displayName: 'Maya', ...overrides };
}

interface ListContent {
  tasks?: Task[];
  events?: ChangeEvent[];
  operations?: Operation[];
}

/** Returns Maya's state on a loaded list with Sam: confirmed records, and queued `operations`. */
export function createListState(content: ListContent = {}): ListState {
  const { tasks = [], events = [], operations = [] } = content;
  const clock = { getNowMs: () => NOW_MS, getTimeZone: () => 'UTC', is24HourFormat: () => true };
  const state: ListState = {
    ...updateSession(createInitialListState(clock), {
      member: createMember(),
      partner: { id: PARTNER_ID, displayName: 'Sam', joinedAt: NOW_MS },
    }),
    user: { id: MEMBER_ID, account: null },
    cursors: { tasks: 0, events: 0, lastSyncAt: NOW_MS },
  };
  return enqueueOperations(mergeRecords(state, { tasks, events }), operations);
}
