import type { KeyValueStorage } from '../../../src/services/platform';

/**
 * AsyncStorage over `entries`. `beforeWrite` runs before each key is set or removed. If it throws,
 * the earlier keys of that call stay written, as on iOS.
 */
export function createFakeStorage(
  entries: Map<string, string>,
  beforeWrite: (key: string) => void = () => {},
): KeyValueStorage {
  async function writeEntries(pairs: (readonly [string, string | null])[]) {
    if (pairs.length === 0) throw new Error('AsyncStorage rejects an empty array');
    for (const [key, value] of pairs) {
      beforeWrite(key);
      if (value === null) entries.delete(key);
      else entries.set(key, value);
    }
  }

  return {
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null] as const),
    multiSet: writeEntries,
    multiRemove: (keys) => writeEntries(keys.map((key) => [key, null])),
  };
}
