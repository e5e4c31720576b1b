import { randomUUID } from 'node:crypto';

import { getDocFromServer, serverTimestamp, writeBatch } from 'firebase/firestore';

import { addDays } from '../../src/domain/dates/localDate';
import { eventDocumentSchema, taskDocumentSchema } from '../../src/domain/documents';
import { applyOperation, type OperationResult } from '../../src/domain/reducer/applyOperation';
import { getRequiredEventId } from '../../src/domain/reducer/completion';
import type { Operation, TaskFields } from '../../src/domain/tasks/operation';
import {
  createOperation,
  createTaskFields,
  LIST_ID,
  NOW_MS,
  TASK_ID,
  TODAY,
} from '../support/fixtures/factories';
import { createCalendarRule } from '../support/fixtures/repeatRules';
import { getFirestoreAs, getReferenceAs, type Caller } from './environment';

// A test takes the write that the reducer computes and overrides single fields of it. The write
// is allowed without the overrides, so they are the cause of a denial.

export const TASK_PATH = getTaskPath(TASK_ID);
export const TOMORROW = addDays(TODAY, 1);
export const DAILY = createCalendarRule(1, 'day');

/** The `kind` of an operation, with the fields that differ from the defaults. */
export type Action = Pick<Operation, 'kind'> & Partial<Operation>;

/** An `undefined` field is left out of the document, and a null document out of the write. */
export interface Overrides {
  task?: Record<string, unknown> | null;
  event?: Record<string, unknown> | null;
}

export const COMPLETE: Action = { kind: 'complete' };

let operationCount = 0;

export function createAdd(fields: Partial<TaskFields> = {}): Action {
  return { kind: 'add', fields: createTaskFields(fields) };
}

export function createEdit(changes: Partial<TaskFields>): Action {
  return { kind: 'edit', changes };
}

export function createUncomplete(completion: OperationResult, isRetraction = false): Action {
  return { kind: 'uncomplete', completionId: completion.event.id, isRetraction };
}

/** Unless `action` sets `at`, the operation is later than every previous one. */
export function toOperation(action: Action): Operation {
  operationCount += 1;
  return createOperation(action.kind, { id: randomUUID(), at: NOW_MS + operationCount, ...action });
}

function getTaskPath(taskId: string): string {
  return `lists/${LIST_ID}/tasks/${taskId}`;
}

export function getEventPath(eventId: string): string {
  return `lists/${LIST_ID}/events/${eventId}`;
}

async function readDocument(path: string) {
  return (await getDocFromServer(getReferenceAs('owner', path))).data() ?? null;
}

/** Returns the task and the event that the app would write for `action` by `actor`. */
export async function prepareWrite(actor: Caller, action: Action): Promise<OperationResult> {
  const operation = toOperation(action);
  const task = taskDocumentSchema
    .nullable()
    .parse(await readDocument(getTaskPath(operation.taskId)));
  const eventId = getRequiredEventId(task, operation);
  const completionEvent = eventId
    ? eventDocumentSchema.parse(await readDocument(getEventPath(eventId)))
    : null;
  const partnerId = actor === 'owner' ? 'partner' : 'owner';
  const context = { listId: LIST_ID, memberId: actor, partnerId, completionEvent };
  const write = applyOperation(task, operation, context);
  if (write === null) throw new Error(`Operation "${operation.kind}" has no effect`);
  return write;
}

export function sendWrite(caller: Caller, write: OperationResult, overrides: Overrides = {}) {
  const batch = writeBatch(getFirestoreAs(caller));
  const paths = { task: getTaskPath(write.task.id), event: getEventPath(write.event.id) };
  for (const name of ['task', 'event'] as const) {
    if (overrides[name] === null) continue;
    const fields = { ...write[name], syncedAt: serverTimestamp(), ...overrides[name] };
    const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
    batch.set(getReferenceAs(caller, paths[name]), Object.fromEntries(entries));
  }
  return batch.commit();
}

/** Writes `action` as `actor`. Rejects if the rules deny it. */
export async function writeAction(actor: Caller, action: Action, overrides?: Overrides) {
  const write = await prepareWrite(actor, action);
  await sendWrite(actor, write, overrides);
  return write;
}

export async function writeActions(actor: Caller, actions: Action[]) {
  for (const action of actions) await writeAction(actor, action);
}
