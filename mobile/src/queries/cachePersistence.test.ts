import type { QueryClient } from '@tanstack/react-query';

import { createKettleListing, createListing } from '../../../dev/fakes/catalogFixtures';
import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { createRates } from '../../../dev/fakes/storeFixtures';
import { measureStorage } from '../../benchmarks/measureStorage';
import { flushPromises } from '../../test/flushPromises';
import { persistQueryCache } from './cachePersistence';
import { createQueryClient } from './queryClient';
import { queryKeys } from './queryKeys';

const queryClients: QueryClient[] = [];

// Clearing stops the garbage collection timers.
afterEach(() => queryClients.splice(0).forEach((queryClient) => queryClient.clear()));

async function openCache(storage = createMemoryStorage()) {
  const queryClient = createQueryClient();
  queryClients.push(queryClient);
  await persistQueryCache(queryClient, storage);
  return { queryClient, storage };
}

/** The default title makes three listings fit in their budget of 200 KB, and not four. */
async function receiveListing(
  queryClient: QueryClient,
  productId: string,
  updatedAt: number,
  title = 'x'.repeat(60_000),
) {
  const listing = createListing({ id: productId, title }, {});
  queryClient.setQueryData(queryKeys.listing({ productId }), listing, { updatedAt });
  await flushPromises();
}

function listStoredProductIds(storage: ReturnType<typeof createMemoryStorage>) {
  return storage.listKeys('cache/v1/listing/').map((key) => /"productId":"(\w+)"/.exec(key)?.[1]);
}

test('a response is restored with its age', async () => {
  const { queryClient, storage } = await openCache();
  const queryKey = queryKeys.listing({ productId: 'kettle' });
  queryClient.setQueryData(queryKey, createKettleListing(), { updatedAt: 1000 });
  await flushPromises();

  const restored = await openCache(storage);

  expect(restored.queryClient.getQueryState(queryKey)).toMatchObject({
    data: createKettleListing(),
    dataUpdatedAt: 1000,
  });
});

test('search results, suggestions and price histories are never persisted', async () => {
  const { queryClient, storage } = await openCache();

  queryClient.setQueryData(queryKeys.search('kettle'), { pages: [], pageParams: [] });
  queryClient.setQueryData(queryKeys.suggestions('ke'), { suggestions: [] });
  queryClient.setQueryData(queryKeys.priceHistory('kettle'), { productId: 'kettle', series: [] });
  await flushPromises();

  expect(storage.listKeys('')).toEqual([]);
});

test('the oldest listing is evicted when the budget is exceeded', async () => {
  const { queryClient, storage } = await openCache();

  await receiveListing(queryClient, 'a', 2000);
  await receiveListing(queryClient, 'b', 1000);
  await receiveListing(queryClient, 'c', 3000);
  await receiveListing(queryClient, 'd', 4000);

  expect(listStoredProductIds(storage)).toEqual(['a', 'c', 'd']);
});

test('the budget includes the entries of earlier launches', async () => {
  const storage = createMemoryStorage();

  for (const [index, productId] of ['a', 'b', 'c', 'd'].entries()) {
    await receiveListing((await openCache(storage)).queryClient, productId, index + 1);
  }

  expect(listStoredProductIds(storage)).toEqual(['b', 'c', 'd']);
});

test('the budget counts bytes, not characters', async () => {
  const { queryClient, storage } = await openCache();

  await receiveListing(queryClient, 'a', 1000, 'ż'.repeat(60_000));
  await receiveListing(queryClient, 'b', 2000, 'ż'.repeat(60_000));

  expect(listStoredProductIds(storage)).toEqual(['b']);
});

test('eviction touches neither the rates nor the user’s data', async () => {
  const { queryClient, storage } = await openCache(createMemoryStorage({ 'bookmarks/v1/a': '{}' }));
  queryClient.setQueryData(queryKeys.rates, createRates(), { updatedAt: 1 });

  for (const productId of ['a', 'b', 'c', 'd']) await receiveListing(queryClient, productId, 1000);

  expect(storage.listKeys('bookmarks/')).toHaveLength(1);
  expect(storage.listKeys('cache/v1/rates/')).toHaveLength(1);
});

test('a response larger than the budget is not stored and evicts nothing', async () => {
  const { queryClient, storage } = await openCache();
  await receiveListing(queryClient, 'a', 1000);

  await receiveListing(queryClient, 'b', 2000, 'x'.repeat(250_000));

  expect(listStoredProductIds(storage)).toEqual(['a']);
});

test('a stored response that fails its schema is not restored', async () => {
  const entry = { queryKey: ['rates'], updatedAt: 1000, data: { base: 'EUR', rates: null } };
  const storage = createMemoryStorage({ 'cache/v1/rates/["rates"]': JSON.stringify(entry) });

  const { queryClient } = await openCache(storage);

  expect(queryClient.getQueryData(queryKeys.rates)).toBeUndefined();
});

test('a failed write does not stop later ones', async () => {
  const { queryClient, storage } = await openCache();
  storage.writeMode = 'full';
  await receiveListing(queryClient, 'a', 1000);

  storage.writeMode = 'working';
  await receiveListing(queryClient, 'b', 2000);

  expect(listStoredProductIds(storage)).toEqual(['b']);
});

test('500 scans, 1,000 bookmarks and full caches take under 4 MB, and no value 1 MB', async () => {
  const { totalBytes, largestValueBytes } = await measureStorage([105, 105]);

  expect(totalBytes).toBeLessThan(4_000_000);
  expect(largestValueBytes).toBeLessThan(1_000_000);
});
