import { z } from 'zod';

import { timestampSchema } from '../../domain/dates/time';
import { changeEventSchema } from '../../domain/tasks/changeEvent';
import { taskSchema } from '../../domain/tasks/task';
import type { Cache } from '../listState';
import {
  deserializeValue,
  readText,
  reportUnreadableValue,
  serializeValue,
  type StorageServices,
} from './storedValue';

const CACHE_PREFIX = 'eitherway/cache/';

const cursorsSchema = z.object({
  tasks: timestampSchema,
  events: timestampSchema,
  lastSyncAt: timestampSchema,
});

type Collection = 'tasks' | 'events';

interface CacheRecord {
  id: string;
  listId: string;
}

type CacheRecords = ReadonlyMap<string, CacheRecord>;

export interface StoredCache extends Cache {
  listId: string;
}

function getListPrefix(listId: string): string {
  return `${CACHE_PREFIX}${listId}/`;
}

function getCursorsKey(listId: string): string {
  return `${getListPrefix(listId)}cursors`;
}

export function getRecordKey(collection: Collection, { listId, id }: CacheRecord): string {
  return `${getListPrefix(listId)}${collection}/${id}`;
}

async function readRecords<Value extends CacheRecord>(
  { storage }: StorageServices,
  keys: string[],
  schema: z.ZodType<Value>,
): Promise<{ records: Map<string, Value>; unreadableKeys: string[] }> {
  // Parsing the records is most of a launch's JavaScript time.
  const compiledSchema = z.compile(schema);
  const records = new Map<string, Value>();
  const unreadableKeys: string[] = [];
  for (const [key, text] of await storage.multiGet(keys)) {
    const record = deserializeValue(text, compiledSchema);
    if (record) records.set(record.id, record);
    else unreadableKeys.push(key);
  }
  return { records, unreadableKeys };
}

/** Reads the cache of `listId`, and removes unreadable records and those of any other list. */
export async function readCache(services: StorageServices, listId: string): Promise<Cache> {
  const prefix = getListPrefix(listId);
  const cursorsKey = getCursorsKey(listId);
  const keys = (await services.storage.getAllKeys()).filter((key) => key.startsWith(CACHE_PREFIX));
  const taskKeys = keys.filter((key) => key.startsWith(`${prefix}tasks/`));
  const eventKeys = keys.filter((key) => key.startsWith(`${prefix}events/`));
  const [tasks, events, cursorsText] = await Promise.all([
    readRecords(services, taskKeys, taskSchema),
    readRecords(services, eventKeys, changeEventSchema),
    readText(services, cursorsKey),
  ]);

  const unreadableKeys = [...tasks.unreadableKeys, ...events.unreadableKeys];
  for (const key of unreadableKeys) reportUnreadableValue(services, key);
  // Without cursors the next sync is a full load, which restores the unreadable records.
  const isComplete = unreadableKeys.length === 0;
  const staleKeys = keys.filter((key) => !key.startsWith(prefix));
  if (!isComplete) staleKeys.push(cursorsKey, ...unreadableKeys);
  if (staleKeys.length > 0) await services.storage.multiRemove(staleKeys);

  const cursors = isComplete ? deserializeValue(cursorsText, cursorsSchema) : null;
  return { confirmedTasks: tasks.records, confirmedEvents: events.records, cursors };
}

function diffRecords(
  collection: Collection,
  previous: CacheRecords,
  next: CacheRecords,
): { changedEntries: [string, string][]; removedKeys: string[] } {
  if (previous === next) return { changedEntries: [], removedKeys: [] };
  return {
    changedEntries: [...next.values()]
      .filter((record) => record !== previous.get(record.id))
      .map((record) => [getRecordKey(collection, record), serializeValue(record)]),
    removedKeys: [...previous.values()]
      .filter((record) => record.listId !== next.get(record.id)?.listId)
      .map((record) => getRecordKey(collection, record)),
  };
}

/**
 * Writes the difference between two caches. The cursors are removed first and written last, so
 * stored cursors never cover a record that is not stored.
 */
export async function writeCache(
  { storage }: StorageServices,
  previous: StoredCache,
  next: StoredCache,
): Promise<void> {
  const tasks = diffRecords('tasks', previous.confirmedTasks, next.confirmedTasks);
  const events = diffRecords('events', previous.confirmedEvents, next.confirmedEvents);
  const removedKeys = [...tasks.removedKeys, ...events.removedKeys];
  const changedEntries = [...tasks.changedEntries, ...events.changedEntries];
  const isReset = next.cursors === null || next.listId !== previous.listId;
  if (previous.cursors !== null && isReset) removedKeys.unshift(getCursorsKey(previous.listId));

  // AsyncStorage rejects an empty array.
  if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
  if (changedEntries.length > 0) await storage.multiSet(changedEntries);
  if (next.cursors !== null && next.cursors !== previous.cursors) {
    await storage.multiSet([[getCursorsKey(next.listId), serializeValue(next.cursors)]]);
  }
}
