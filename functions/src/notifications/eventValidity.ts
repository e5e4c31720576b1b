import { Filter, type Firestore } from 'firebase-admin/firestore';

import { eventDocumentSchema } from '../../../src/domain/documents';
import { getCompletions } from '../../../src/domain/history/completionHistory';
import type { Member } from '../../../src/domain/members/member';
import type { ChangeEvent } from '../../../src/domain/tasks/changeEvent';
import type { Task } from '../../../src/domain/tasks/task';
import { getEventCollection } from '../references';

/** Resolves to whether Done lists `event`: it is neither superseded nor undone. */
async function isCompletionInEffect(
  firestore: Firestore,
  event: ChangeEvent,
  task: Task,
): Promise<boolean> {
  const isReferringToEvent = Filter.or(
    Filter.where('cancelsEventId', '==', event.id),
    Filter.where('reinstatesEventId', '==', event.id),
  );
  const { docs } = await getEventCollection(firestore, event.listId)
    .where(isReferringToEvent)
    .get();
  const laterEvents = docs.map((snapshot) => eventDocumentSchema.parse(snapshot.data()));
  const completions = getCompletions([event, ...laterEvents], new Map([[task.id, task]]));
  return completions.some((completion) => completion.event.id === event.id);
}

/**
 * Resolves to whether a notification of `event` still describes the current `task`. Triggers run in
 * any order, so an outdated one could replace the notification of a later event on the phone.
 */
export async function isEventCurrent(
  firestore: Firestore,
  event: ChangeEvent,
  task: Task,
  recipient: Member,
): Promise<boolean> {
  if (event.kind === 'completed') return isCompletionInEffect(firestore, event, task);
  if (task.status === 'deleted') return false;
  if (event.kind === 'assigned' && task.assignee !== event.assignee) return false;
  const isCompletedSince = task.lastDoneBy === event.actor && (task.lastDoneAt ?? 0) >= event.at;
  return !(isCompletedSince && recipient.notify.completed);
}
