import type { KeyValueStorage } from '../../src/services/platform';

/** AsyncStorage over `entries`. */
export function createFakeStorage(entries: Map<string, string>): KeyValueStorage {
  return {
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null] as const),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => entries.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}
