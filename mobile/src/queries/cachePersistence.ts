import type { Query, QueryClient } from '@tanstack/react-query';
import noop from 'lodash/noop';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import * as v from 'valibot';

import {
  categoriesSchema,
  dealListSchema,
  listingSchema,
  ratesSchema,
  storesSchema,
  type Schema,
} from '../services/catalogSchemas';
import type { KeyValueStorage } from '../services/services';
import { readRecords } from '../services/storedRecords';
import { subscribeToResponses } from './responseEvents';

const MAX_VALUE_BYTES = 900_000;

/** Each query name has its own budget, so many product pages cannot evict the rates or the deals. */
const CACHE_POLICIES: Record<string, { schema: Schema<unknown>; budgetBytes: number }> = {
  stores: { schema: storesSchema, budgetBytes: 500_000 },
  categories: { schema: categoriesSchema, budgetBytes: 20_000 },
  rates: { schema: ratesSchema, budgetBytes: 20_000 },
  deals: { schema: dealListSchema, budgetBytes: 1_300_000 },
  listing: { schema: listingSchema, budgetBytes: 200_000 },
};

export const PERSISTED_QUERY_NAMES = Object.keys(CACHE_POLICIES);

interface IndexEntry {
  byteCount: number;
  updatedAt: number;
}

/**
 * Restores the persisted queries, then persists each new response. A storage failure
 * only costs a later request, so it is ignored.
 */
export async function persistQueryCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): Promise<void> {
  await Promise.all(
    Object.entries(CACHE_POLICIES).map(async ([name, { schema, budgetBytes }]) => {
      const prefix = `cache/v1/${name}/`;
      const index = new Map<string, IndexEntry>();
      await restoreQueries(queryClient, storage, prefix, schema, index).catch(noop);

      let writeQueue = Promise.resolve();
      subscribeToResponses(queryClient, (query) => {
        if (query.queryKey[0] !== name) return;
        writeQueue = writeQueue
          .then(() => writeQuery(query, storage, prefix + query.queryHash, index, budgetBytes))
          .catch(noop);
      });
    }),
  );
}

async function restoreQueries(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  prefix: string,
  dataSchema: Schema<unknown>,
  index: Map<string, IndexEntry>,
): Promise<void> {
  const schema = v.object({
    queryKey: v.array(v.unknown()),
    updatedAt: v.pipe(v.number(), v.minValue(0)),
    data: dataSchema,
  });
  for (const { id, json, value } of await readRecords(storage, prefix, schema)) {
    // A corrupt entry counts as the oldest, so it is evicted first.
    const updatedAt = Math.min(value?.updatedAt ?? 0, Date.now());
    index.set(prefix + id, { byteCount: countBytes(json), updatedAt });
    if (!value) continue;

    const { queryKey, data } = value;
    queryClient.setQueryData(queryKey, data, { updatedAt });
    // The clock has been set back since the response, so its age is unknown.
    if (value.updatedAt > updatedAt) void queryClient.invalidateQueries({ queryKey });
  }
}

async function writeQuery(
  { queryKey, state }: Query,
  storage: KeyValueStorage,
  storageKey: string,
  index: Map<string, IndexEntry>,
  budgetBytes: number,
): Promise<void> {
  const updatedAt = state.dataUpdatedAt;
  const json = JSON.stringify({ queryKey, updatedAt, data: state.data });
  const byteCount = countBytes(json);
  if (byteCount > Math.min(MAX_VALUE_BYTES, budgetBytes)) return;

  const evictedKeys = selectEvictedKeys(index, storageKey, budgetBytes - byteCount);
  if (evictedKeys.length > 0) {
    await storage.multiRemove(evictedKeys);
    evictedKeys.forEach((key) => index.delete(key));
  }
  await storage.multiSet([[storageKey, json]]);
  index.set(storageKey, { byteCount, updatedAt });
}

/** Returns the oldest keys that must go for the entries other than `keptKey` to fit in `maxBytes`. */
function selectEvictedKeys(
  index: Map<string, IndexEntry>,
  keptKey: string,
  maxBytes: number,
): string[] {
  const others = [...index].filter(([key]) => key !== keptKey);
  let totalBytes = sumBy(others, ([, entry]) => entry.byteCount);
  const evictedKeys: string[] = [];
  for (const [key, entry] of sortBy(others, ([, { updatedAt }]) => updatedAt)) {
    if (totalBytes <= maxBytes) break;
    evictedKeys.push(key);
    totalBytes -= entry.byteCount;
  }
  return evictedKeys;
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
