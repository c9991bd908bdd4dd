import type { KeyValueStore } from '@/api/storage/key-value-store';

export function createMemoryStore(values = new Map<string, string>()): KeyValueStore {
  return {
    readAll: async () => [...values],
    write: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    remove: async (keys) => keys.forEach((key) => values.delete(key)),
    clear: async () => values.clear(),
  };
}
