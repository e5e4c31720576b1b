import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { connectAdmin } from '../../../dev/adminConnection';
import {
  createPurgeFunction,
  deleteIfUnchanged,
  purgeExpiredData,
} from '../../../functions/src/retention/purge';
import { DAY_MS } from '../../../src/domain/dates/time';

jest.mock('firebase-functions/logger');

const NOW_MS = Date.UTC(2027, 5, 1);
const TASK_PATH = 'lists/list/tasks/task';

let app;
let firestore;

// A purge reads the whole database, so each test has a project of its own.
beforeEach(() => {
  connectAdmin();
  const projectId = `demo-purge-${randomUUID().slice(0, 8)}`;
  app = initializeApp({ projectId }, projectId);
  firestore = getFirestore(app);
});

afterEach(async () => {
  await firestore.terminate();
  await deleteApp(app);
});

function createSyncedAt(ageDays) {
  return Timestamp.fromMillis(NOW_MS - ageDays * DAY_MS);
}

function runScheduledPurge() {
  return createPurgeFunction({ firestore, getNowMs: () => NOW_MS }).run({ scheduleTime: '' });
}

async function isStored(path) {
  return (await firestore.doc(path).get()).exists;
}

test.each([
  ['deleted', 31, false],
  ['deleted', 29, true],
  ['open', 400, true],
  ['done', 400, true],
])('keeps a %s task synced %d days ago: %s', async (status, ageDays, isExpected) => {
  await firestore.doc(TASK_PATH).set({ status, deletedAt: 0, syncedAt: createSyncedAt(ageDays) });

  await runScheduledPurge();

  expect(await isStored(TASK_PATH)).toBe(isExpected);
});

test.each([
  [61, false],
  [59, true],
])('keeps an event synced %d days ago: %s', async (ageDays, isExpected) => {
  await firestore.doc('lists/list/events/event').set({ syncedAt: createSyncedAt(ageDays) });

  await runScheduledPurge();

  expect(await isStored('lists/list/events/event')).toBe(isExpected);
});

test.each(['invites', 'rateLimits', 'emailCodes', 'deliveries', 'quietWindows'])(
  'deletes only the expired %s',
  async (collectionId) => {
    await firestore.doc(`${collectionId}/expired`).set({ purgeAt: NOW_MS });
    await firestore.doc(`${collectionId}/live`).set({ purgeAt: NOW_MS + 1 });

    await runScheduledPurge();

    const { docs } = await firestore.collection(collectionId).get();
    expect(docs.map(({ id }) => id)).toEqual(['live']);
  },
);

test('deletes the tasks of a list that its last member left', async () => {
  await firestore.doc('lists/list').set({ memberIds: [], purgeAt: NOW_MS });
  await firestore.doc(TASK_PATH).set({ status: 'done', syncedAt: createSyncedAt(1) });

  await runScheduledPurge();

  expect(await isStored(TASK_PATH)).toBe(false);
});

test('keeps a task that is restored after the purge has read it', async () => {
  await firestore.doc(TASK_PATH).set({ status: 'deleted' });
  const snapshot = await firestore.doc(TASK_PATH).get();
  await firestore.doc(TASK_PATH).set({ status: 'open' });

  await deleteIfUnchanged(snapshot);

  expect(await isStored(TASK_PATH)).toBe(true);
});

test('stops with a warning after its maximum number of pages', async () => {
  const invites = firestore.collection('invites');
  await Promise.all(Array.from({ length: 7 }, () => invites.add({ purgeAt: NOW_MS })));

  await purgeExpiredData({ firestore, getNowMs: () => NOW_MS }, { pageSize: 2, maxPageCount: 3 });

  expect((await invites.get()).size).toBe(1);
  expect(logger.warn).toHaveBeenCalledWith('Purge stopped at maxPageCount 3 with pageSize 2');
});
