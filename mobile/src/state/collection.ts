import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Schema } from '../services/catalogSchemas';
import type { KeyValueStorage } from '../services/services';
import { readRecords } from '../services/storedRecords';

const CORRUPT_KEY_PREFIX = 'corrupt/';

export type Records<T> = ReadonlyMap<string, T>;

/** A zustand store of records by id. Each record is persisted under its own storage key. */
export type Collection<T> = StoreApi<Records<T>>;

export type StorageFailure = 'read' | 'write';

interface CollectionOptions<T> {
  storage: KeyValueStorage;
  /** Includes the format version, so a release never reads or overwrites a newer format. */
  prefix: string;
  schema: Schema<T>;
  onFailure: (failure: StorageFailure) => void;
}

/** After a failed read the collection lives in memory only, so it cannot overwrite stored data. */
export async function openCollection<T>(options: CollectionOptions<T>): Promise<Collection<T>> {
  try {
    const records = await loadRecords(options);
    const collection = createStore<Records<T>>(() => records);
    persistChanges(collection, options);
    return collection;
  } catch {
    options.onFailure('read');
    return createStore<Records<T>>(() => new Map());
  }
}

export function updateRecords<T>(
  collection: Collection<T>,
  update: (records: Map<string, T>) => void,
): void {
  const records = new Map(collection.getState());
  update(records);
  collection.setState(records, true);
}

export function putRecord<T>(collection: Collection<T>, id: string, record: T): void {
  updateRecords(collection, (records) => records.set(id, record));
}

export function deleteRecord<T>(collection: Collection<T>, id: string): void {
  updateRecords(collection, (records) => records.delete(id));
}

export function clearRecords<T>(collection: Collection<T>): void {
  collection.setState(new Map(), true);
}

/** A corrupt record is copied aside first, because a later write can reuse its key. */
async function loadRecords<T>({
  storage,
  prefix,
  schema,
  onFailure,
}: CollectionOptions<T>): Promise<Records<T>> {
  const records = new Map<string, T>();
  for (const { id, json, value } of await readRecords(storage, prefix, schema)) {
    if (value !== undefined) {
      records.set(id, value);
      continue;
    }
    await storage
      .multiSet([[CORRUPT_KEY_PREFIX + prefix + id, json]])
      .then(() => storage.multiRemove([prefix + id]))
      .catch(() => onFailure('write'));
  }
  return records;
}

/** Writes run one at a time. The changes of a failed write are included in the next one. */
function persistChanges<T>(
  collection: Collection<T>,
  { storage, prefix, onFailure }: CollectionOptions<T>,
): void {
  const persisted = new Map(collection.getState());
  let writeQueue = Promise.resolve();

  async function writeChanges(): Promise<void> {
    const current = collection.getState();
    const changed = [...current].filter(([id, record]) => persisted.get(id) !== record);
    const deletedIds = [...persisted.keys()].filter((id) => !current.has(id));
    try {
      if (changed.length > 0) {
        await storage.multiSet(
          changed.map(([id, record]) => [prefix + id, JSON.stringify(record)]),
        );
        changed.forEach(([id, record]) => persisted.set(id, record));
      }
      if (deletedIds.length > 0) {
        await storage.multiRemove(deletedIds.map((id) => prefix + id));
        deletedIds.forEach((id) => persisted.delete(id));
      }
    } catch {
      onFailure('write');
    }
  }

  collection.subscribe(() => {
    writeQueue = writeQueue.then(writeChanges);
  });
}
