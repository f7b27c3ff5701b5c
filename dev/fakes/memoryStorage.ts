import type { KeyValueStorage } from '../../mobile/src/services/services';

export interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** A read that includes a key with this prefix rejects. */
  unreadablePrefix: string | null;
  /** 'full' rejects each write. 'stalled' never settles one, as when the process is killed. */
  writeMode: 'working' | 'full' | 'stalled';
  listKeys(prefix: string): string[];
}

export function createMemoryStorage(initialEntries: Record<string, string> = {}): MemoryStorage {
  const entries = new Map(Object.entries(initialEntries));

  const storage: MemoryStorage = {
    entries,
    unreadablePrefix: null,
    writeMode: 'working',
    listKeys: (prefix) => [...entries.keys()].filter((key) => key.startsWith(prefix)).sort(),

    getAllKeys: async () => [...entries.keys()],
    async multiGet(keys) {
      const { unreadablePrefix } = storage;
      if (unreadablePrefix !== null && keys.some((key) => key.startsWith(unreadablePrefix))) {
        throw new Error(`The keys with the prefix ${unreadablePrefix} are unreadable`);
      }
      return keys.map((key) => [key, entries.get(key) ?? null] as const);
    },
    async multiSet(newEntries) {
      if (storage.writeMode === 'stalled') await new Promise(() => undefined);
      if (storage.writeMode === 'full') throw new Error('The storage is full');
      newEntries.forEach(([key, value]) => entries.set(key, value));
    },
    async multiRemove(keys) {
      if (storage.writeMode === 'stalled') await new Promise(() => undefined);
      keys.forEach((key) => entries.delete(key));
    },
  };
  return storage;
}
