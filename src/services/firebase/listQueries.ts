import {
  collection,
  query,
  Timestamp,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';

import { COMPLETION_EVENT_KINDS } from '../../domain/tasks/changeEvent';

export function queryMembers(firestore: Firestore, listId: string): Query {
  return query(collection(firestore, 'members'), where('listId', '==', listId));
}

export function queryOpenTasks(firestore: Firestore, listId: string): Query {
  return query(collection(firestore, 'lists', listId, 'tasks'), where('status', '==', 'open'));
}

export function queryRecentTasks(firestore: Firestore, listId: string, sinceMs: number): Query {
  return query(
    collection(firestore, 'lists', listId, 'tasks'),
    where('syncedAt', '>', Timestamp.fromMillis(sinceMs)),
  );
}

export function queryRecentClosedTasks(
  firestore: Firestore,
  listId: string,
  sinceMs: number,
): Query {
  const isClosed = where('status', 'in', ['done', 'deleted']);
  return query(queryRecentTasks(firestore, listId, sinceMs), isClosed);
}

export function queryRecentEvents(firestore: Firestore, listId: string, sinceMs: number): Query {
  return query(
    collection(firestore, 'lists', listId, 'events'),
    where('kind', 'in', COMPLETION_EVENT_KINDS),
    where('syncedAt', '>', Timestamp.fromMillis(sinceMs)),
  );
}
