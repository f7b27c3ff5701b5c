import { useMemo } from 'react';
import { useStore } from 'zustand';

import { updateRecords, type Collection, type Records } from './collection';

interface SequencedRecord {
  id: number;
}

/** The clock can repeat or go back, so the id also exceeds every id in the collection. */
export function getNextId<T extends SequencedRecord>(collection: Collection<T>): number {
  const ids = [...collection.getState().values()].map(({ id }) => id + 1);
  return Math.max(Date.now(), ...ids);
}

/** Puts `record` under `key`, and drops the oldest records beyond `maxCount`. */
export function putCappedRecord<T extends SequencedRecord>(
  collection: Collection<T>,
  key: string,
  record: T,
  maxCount: number,
): void {
  updateRecords(collection, (records) => {
    records.set(key, record);
    sortNewestFirst(records)
      .slice(maxCount)
      .forEach(([oldKey]) => records.delete(oldKey));
  });
}

export function useNewestFirst<T extends SequencedRecord>(collection: Collection<T>): T[] {
  const records = useStore(collection);
  return useMemo(() => sortNewestFirst(records).map(([, record]) => record), [records]);
}

function sortNewestFirst<T extends SequencedRecord>(records: Records<T>): [string, T][] {
  return [...records].sort(([, first], [, second]) => second.id - first.id);
}
