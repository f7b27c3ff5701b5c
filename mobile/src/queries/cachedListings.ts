import type { Query, QueryClient } from '@tanstack/react-query';
import maxBy from 'lodash/maxBy';

import {
  isReferencedProduct,
  type DealList,
  type Listing,
  type ProductReference,
  type ReceivedListing,
} from '../domain/catalog';
import { refreshSnapshots } from '../state/snapshots';
import type { UserData } from '../state/userData';
import { queryKeys } from './queryKeys';
import { subscribeToResponses } from './responseEvents';
import type { SearchResults } from './useSearch';

/** Bookmarks and scans get their prices from responses that the app loads anyway. */
export function syncSnapshots(queryClient: QueryClient, userData: UserData): void {
  subscribeToResponses(queryClient, (query) => refreshSnapshots(userData, extractListings(query)));
}

/** Gives a product's detail the newest listing that any cached response has, with its age. */
export function seedListing(queryClient: QueryClient, reference: ProductReference): void {
  const candidates = queryClient
    .getQueryCache()
    .getAll()
    .flatMap(extractListings)
    .filter(({ listing }) => isReferencedProduct(listing.product, reference));
  const newest = maxBy(candidates, ({ receivedAt }) => receivedAt);
  const queryKey = queryKeys.listing(reference);
  if (!newest || newest.receivedAt <= (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0)) {
    return;
  }
  const { product, offers } = newest.listing;
  queryClient.setQueryData(queryKey, { product, offers }, { updatedAt: newest.receivedAt });
}

function extractListings({ queryKey, state }: Query): ReceivedListing[] {
  const { data, dataUpdatedAt } = state;
  if (data === undefined) return [];

  switch (queryKey[0]) {
    case 'listing':
      return [{ listing: data as Listing, receivedAt: dataUpdatedAt }];
    case 'deals':
      return (data as DealList).items.map((listing) => ({ listing, receivedAt: dataUpdatedAt }));
    case 'search':
      return (data as SearchResults).pages.flatMap((page) => page.items);
    default:
      return [];
  }
}
