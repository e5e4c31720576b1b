import type { CollectionReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { taskDocumentSchema } from '../../../src/domain/documents';
import { MAX_OPEN_TASK_COUNT } from '../../../src/domain/limits';
import { ServerError } from '../../../src/domain/serverError';
import type { Task } from '../../../src/domain/tasks/task';
import type { ListRecords } from '../../../src/services/server';
import { getEventCollection, getTaskCollection } from '../references';
import type { TransactionContext } from '../transactionContext';
import { parseSnapshots } from './recordTransfer';

/** Returns the documents of `collection` that have the id of one of `records`. */
async function readDuplicates(
  transaction: Transaction,
  collection: CollectionReference,
  records: { id: string }[],
): Promise<DocumentSnapshot[]> {
  if (records.length === 0) return [];
  const snapshots = await transaction.getAll(...records.map(({ id }) => collection.doc(id)));
  return snapshots.filter((snapshot) => snapshot.exists);
}

/** Of two copies of a task, the later-changed one wins, and continues from the higher `version`. */
function resolveDuplicates(tasks: Task[], duplicateTasks: Task[]): Task[] {
  const duplicatesById = new Map(duplicateTasks.map((task) => [task.id, task]));
  return tasks.flatMap((task) => {
    const duplicate = duplicatesById.get(task.id);
    if (duplicate === undefined) return [task];
    if (duplicate.updatedAt >= task.updatedAt) return [];
    return [{ ...task, version: Math.max(task.version, duplicate.version) }];
  });
}

function countOpenTasks(tasks: Task[]): number {
  return tasks.filter((task) => task.status === 'open').length;
}

function assertOpenTaskLimit(openTaskCount: number, tasks: Task[], duplicateTasks: Task[]): void {
  const taskIds = new Set(tasks.map((task) => task.id));
  const replacedTasks = duplicateTasks.filter((task) => taskIds.has(task.id));
  const addedCount = countOpenTasks(tasks) - countOpenTasks(replacedTasks);
  if (addedCount <= 0 || openTaskCount + addedCount <= MAX_OPEN_TASK_COUNT) return;
  const message = `Merging ${addedCount} open tasks exceeds the limit of ${MAX_OPEN_TASK_COUNT}`;
  throw new ServerError({ code: 'taskLimitExceeded' }, message);
}

/**
 * Returns the part of `records` to import into the list `listId`. That list already has some of
 * their ids if the joiner once left it with a copy.
 */
export async function planMerge(
  { firestore, transaction }: TransactionContext,
  listId: string,
  records: ListRecords,
): Promise<ListRecords> {
  const taskCollection = getTaskCollection(firestore, listId);
  const taskSnapshots = await readDuplicates(transaction, taskCollection, records.tasks);
  const duplicateTasks = parseSnapshots(taskSnapshots, taskDocumentSchema);
  const tasks = resolveDuplicates(records.tasks, duplicateTasks);
  const countSnapshot = await transaction.get(taskCollection.where('status', '==', 'open').count());
  assertOpenTaskLimit(countSnapshot.data().count, tasks, duplicateTasks);

  const eventCollection = getEventCollection(firestore, listId);
  const eventSnapshots = await readDuplicates(transaction, eventCollection, records.events);
  const duplicateEventIds = new Set(eventSnapshots.map((snapshot) => snapshot.id));
  return { tasks, events: records.events.filter((event) => !duplicateEventIds.has(event.id)) };
}
