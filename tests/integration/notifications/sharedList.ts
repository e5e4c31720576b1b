import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { connectAdmin } from '../../../dev/adminConnection';
import { writeMember } from '../../../dev/sampleData/serverRecords';
import { deliverEvent } from '../../../functions/src/notifications/deliverEvent';
import { RETRY_DELAYS_MS } from '../../../functions/src/notifications/sendWithRetry';
import type { AssigneeRole } from '../../../src/domain/members/assignee';
import type { Member } from '../../../src/domain/members/member';
import type { ChangeEvent } from '../../../src/domain/tasks/changeEvent';
import type { Operation, TaskFields } from '../../../src/domain/tasks/operation';
import { createFakeServer } from '../../support/fakes/fakeServer';
import { TASK_ID, TODAY } from '../../support/fixtures/factories';

export const { firestore } = connectAdmin();

afterAll(() => firestore.terminate());

/**
 * Creates a list in the emulator on which Sam acts and Maya has `recipientFields`. Each action writes
 * the task and returns its event unwritten, so that a test decides when the handler runs.
 */
export async function createSharedList(recipientFields: Partial<Member> = {}) {
  const listId = randomUUID();
  const clock = { nowMs: Date.now() };
  const notifier = { send: jest.fn(), sendWidgetRefresh: jest.fn() };
  const reducerServer = createFakeServer();
  let lastActionAt = clock.nowMs;

  async function addMember(displayName: string, fields: Partial<Member> = {}) {
    const subscription = { pushSubscriptionId: randomUUID(), pushPlatform: 'android' } as const;
    const member = await writeMember(firestore, {
      listId,
      displayName,
      ...subscription,
      ...fields,
    });
    return reducerServer.writeMember(member.id, member);
  }

  async function writeRecord(collection: string, record: { id: string; syncedAt: number }) {
    const data = { ...record, syncedAt: Timestamp.fromMillis(record.syncedAt) };
    await firestore.doc(`lists/${listId}/${collection}/${record.id}`).set(data);
  }

  await firestore.doc(`lists/${listId}`).set({ id: listId, memberIds: [], createdAt: clock.nowMs });
  const actor = await addMember('Sam');
  const recipient = await addMember('Maya', recipientFields);

  async function runOperation(fields: Partial<Operation>, member = actor) {
    lastActionAt += 10;
    const header = { id: randomUUID(), taskId: TASK_ID, at: lastActionAt, localDate: TODAY };
    const scope = { listId, memberId: member.id };
    const { task, event } = reducerServer.commitOperation(scope, { ...header, ...fields });
    await writeRecord('tasks', task);
    return { ...event, syncedAt: Date.now() };
  }

  function addTask(changes: Partial<TaskFields> = {}, taskId = TASK_ID) {
    const defaults = { title: 'Buy milk', notes: null, repeat: null, isAlternating: false };
    return runOperation({
      kind: 'add',
      taskId,
      fields: { ...defaults, assignee: 'either', ...changes },
    });
  }

  function runHandler(event: ChangeEvent) {
    const retryDelaysMs = RETRY_DELAYS_MS.map(() => 0);
    return deliverEvent({ firestore, notifier, getNowMs: () => clock.nowMs, retryDelaysMs }, event);
  }

  return {
    actor,
    recipient,
    clock,
    notifier,
    addMember,
    removeMember: ({ id }: Member) =>
      firestore.doc(`members/${id}`).update({ listId: randomUUID() }),
    runOperation,
    addTask,
    assignTask: (assignee: AssigneeRole) => runOperation({ kind: 'edit', changes: { assignee } }),
    completeTask: (fields = {}, member = actor) =>
      runOperation({ kind: 'complete', occurrenceDate: null, ...fields }, member),
    writeEvent: (event: ChangeEvent) => writeRecord('events', event),
    runHandler,
  };
}

export type SharedList = Awaited<ReturnType<typeof createSharedList>>;

/** Adds the task, and resolves to an event of `kind` on it. */
export async function createEvent(list: SharedList, kind: string) {
  const addition = await list.addTask();
  switch (kind) {
    case 'assigned':
      return list.assignTask('partner');
    case 'completed':
      return list.completeTask();
    case 'edited':
      return list.runOperation({ kind: 'edit', changes: { notes: 'Oat' } });
    case 'deleted':
      return list.runOperation({ kind: 'delete' });
    default:
      return addition;
  }
}
