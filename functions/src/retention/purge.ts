import {
  GrpcStatus,
  Timestamp,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import { DAY_MS } from '../../../src/domain/dates/time';
import { deleteEmptyList } from '../membership/memberRemoval';
import type { DatabaseDependencies } from '../transactionContext';

export const DELETED_TASK_RETENTION_DAYS = 30;
export const EVENT_RETENTION_DAYS = 60;

/** The server-only collections. Each of their documents has a `purgeAt` time. */
const EXPIRING_COLLECTIONS = ['invites', 'rateLimits', 'emailCodes', 'deliveries', 'quietWindows'];

/** Bounds the work on one query in one run. The next run continues with what is left. */
interface PageLimits {
  pageSize: number;
  maxPageCount: number;
}

const DEFAULT_PAGE_LIMITS: PageLimits = { pageSize: 500, maxPageCount: 200 };

type DeleteDocument = (snapshot: QueryDocumentSnapshot) => Promise<void>;

/** Deletes a document unless it has changed since `snapshot`, as a task does when it is restored. */
export async function deleteIfUnchanged({ ref, updateTime }: QueryDocumentSnapshot): Promise<void> {
  try {
    await ref.delete({ lastUpdateTime: updateTime });
  } catch (error) {
    const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
    if (code !== GrpcStatus.FAILED_PRECONDITION) throw error;
  }
}

async function deleteInPages(
  query: Query,
  deleteDocument: DeleteDocument,
  { pageSize, maxPageCount }: PageLimits,
): Promise<void> {
  for (let pageIndex = 0; pageIndex < maxPageCount; pageIndex++) {
    const page = await query.select().limit(pageSize).get();
    await Promise.all(page.docs.map(deleteDocument));
    if (page.size < pageSize) return;
  }
  logger.warn(`Purge stopped at maxPageCount ${maxPageCount} with pageSize ${pageSize}`);
}

/** Deletes the deleted tasks, events and server records that are past their retention. */
export async function purgeExpiredData(
  { firestore, getNowMs }: DatabaseDependencies,
  limits = DEFAULT_PAGE_LIMITS,
): Promise<void> {
  const nowMs = getNowMs();

  function querySyncedBefore(collectionId: string, dayCount: number): Query {
    const cutoff = Timestamp.fromMillis(nowMs - dayCount * DAY_MS);
    return firestore.collectionGroup(collectionId).where('syncedAt', '<', cutoff);
  }

  function queryExpired(collectionId: string): Query {
    return firestore.collection(collectionId).where('purgeAt', '<=', nowMs);
  }

  const queries = [
    querySyncedBefore('tasks', DELETED_TASK_RETENTION_DAYS).where('status', '==', 'deleted'),
    querySyncedBefore('events', EVENT_RETENTION_DAYS),
    ...EXPIRING_COLLECTIONS.map(queryExpired),
  ];
  await Promise.all(queries.map((query) => deleteInPages(query, deleteIfUnchanged, limits)));
  // A list has a `purgeAt` only if deleting it failed after its last member left.
  await deleteInPages(queryExpired('lists'), ({ id }) => deleteEmptyList(firestore, id), limits);
}

export function createPurgeFunction(dependencies: DatabaseDependencies): ScheduleFunction {
  return onSchedule({ schedule: 'every 60 minutes', timeoutSeconds: 540 }, () =>
    purgeExpiredData(dependencies),
  );
}
