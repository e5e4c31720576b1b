import { FieldValue, Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';

import { DAY_MS } from '../../../src/domain/dates/time';
import { eventDocumentSchema, taskDocumentSchema } from '../../../src/domain/documents';
import { getCompletions } from '../../../src/domain/history/completionHistory';
import { HISTORY_DAY_COUNT } from '../../../src/domain/limits';
import { COMPLETION_EVENT_KINDS } from '../../../src/domain/tasks/changeEvent';
import type { ListRecords } from '../../../src/services/server';
import { getEventCollection, getTaskCollection } from '../references';
import type { TransactionContext } from '../transactionContext';

/** Logs and omits a document that fails to parse, so that it cannot block a join or a leave. */
export function parseSnapshots<Value>(
  snapshots: DocumentSnapshot[],
  schema: z.ZodType<Value>,
): Value[] {
  return snapshots.flatMap((snapshot) => {
    const result = schema.safeParse(snapshot.data());
    if (!result.success) logger.error(`Document ${snapshot.ref.path} failed to parse`);
    return result.success ? [result.data] : [];
  });
}

/** Reads what a member can take to another list: the open tasks and the history that Done lists. */
export async function readTransferableRecords(
  { firestore, transaction, nowMs }: TransactionContext,
  listId: string,
): Promise<ListRecords> {
  const historyStart = Timestamp.fromMillis(nowMs - HISTORY_DAY_COUNT * DAY_MS);
  const taskCollection = getTaskCollection(firestore, listId);
  const recentTasks = taskCollection.where('syncedAt', '>', historyStart);
  const recentEvents = getEventCollection(firestore, listId).where('syncedAt', '>', historyStart);
  const openTasks = await transaction.get(taskCollection.where('status', '==', 'open'));
  const closedTasks = await transaction.get(recentTasks.where('status', 'in', ['done', 'deleted']));
  const completionEvents = await transaction.get(
    recentEvents.where('kind', 'in', COMPLETION_EVENT_KINDS),
  );

  const tasks = parseSnapshots([...openTasks.docs, ...closedTasks.docs], taskDocumentSchema);
  const events = parseSnapshots(completionEvents.docs, eventDocumentSchema);
  const completions = getCompletions(events, new Map(tasks.map((task) => [task.id, task])));
  const taskIds = new Set([
    ...tasks.filter((task) => task.status === 'open').map((task) => task.id),
    ...completions.map(({ task }) => task.id),
  ]);
  return {
    tasks: tasks.filter((task) => taskIds.has(task.id)),
    events: events.filter((event) => taskIds.has(event.taskId)),
  };
}

/** Writes `records` to the list `listId` under their own ids. The events notify nobody. */
export function importRecords(
  { firestore, transaction }: TransactionContext,
  listId: string,
  { tasks, events }: ListRecords,
): void {
  const syncedAt = FieldValue.serverTimestamp();
  for (const task of tasks) {
    const reference = getTaskCollection(firestore, listId).doc(task.id);
    transaction.set(reference, { ...task, listId, version: task.version + 1, syncedAt });
  }
  for (const event of events) {
    const reference = getEventCollection(firestore, listId).doc(event.id);
    transaction.set(reference, { ...event, listId, isImported: true, syncedAt });
  }
}
