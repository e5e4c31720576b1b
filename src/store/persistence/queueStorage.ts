import { z } from 'zod';

import { pendingOpSchema, type PendingOp } from '../../domain/tasks/operation';
import type { ListState } from '../listState';
import { EMPTY_SESSION, sessionSchema } from '../session';
import {
  deserializeValue,
  readText,
  reportUnreadableValue,
  serializeValue,
  type StorageServices,
} from './storedValue';

/** The session shares the queue's key, so that one write changes the scope and its queue. */
export const QUEUE_KEY = 'eitherway/queue';

const storedQueueSchema = z.object({ session: z.unknown(), entries: z.array(z.unknown()) });

export type StoredQueue = Pick<ListState, 'session' | 'queue' | 'unreadableQueueEntries'>;

export async function readQueue(services: StorageServices): Promise<StoredQueue> {
  const text = await readText(services, QUEUE_KEY);
  if (text === null) return { session: EMPTY_SESSION, queue: [], unreadableQueueEntries: [] };

  const stored = deserializeValue(text, storedQueueSchema);
  if (stored === null) {
    reportUnreadableValue(services, QUEUE_KEY);
    return { session: EMPTY_SESSION, queue: [], unreadableQueueEntries: [text] };
  }

  const session = sessionSchema.safeParse(stored.session).data;
  if (session === undefined) reportUnreadableValue(services, `${QUEUE_KEY}.session`);

  const queue: PendingOp[] = [];
  const unreadableQueueEntries: unknown[] = [];
  for (const entry of stored.entries) {
    const result = pendingOpSchema.safeParse(entry);
    if (result.success) queue.push(result.data);
    else unreadableQueueEntries.push(entry);
  }
  if (unreadableQueueEntries.length > 0) reportUnreadableValue(services, `${QUEUE_KEY}.entries`);
  return { session: session ?? EMPTY_SESSION, queue, unreadableQueueEntries };
}

export async function writeQueue({ storage }: StorageServices, state: StoredQueue): Promise<void> {
  const entries = [...state.unreadableQueueEntries, ...state.queue];
  await storage.multiSet([[QUEUE_KEY, serializeValue({ session: state.session, entries })]]);
}
