import { deleteRecord, type Collection } from './collection';
import { getNextId, putCappedRecord } from './recencyList';
import type { RecentSearch } from './recordSchemas';

const MAX_RECENT_SEARCH_COUNT = 10;

export function recordSearch(searches: Collection<RecentSearch>, query: string): void {
  const search = { id: getNextId(searches), query, usedAt: new Date().toISOString() };
  putCappedRecord(searches, query.toLowerCase(), search, MAX_RECENT_SEARCH_COUNT);
}

export function deleteSearch(searches: Collection<RecentSearch>, query: string): void {
  deleteRecord(searches, query.toLowerCase());
}
