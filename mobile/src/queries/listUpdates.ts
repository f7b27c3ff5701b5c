import type { Query, QueryClient } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';

import type { DealList, Listing } from '../domain/catalog';
import { subscribeToResponses } from './responseEvents';
import type { SearchResults } from './useSearch';

/** Copies a detail's offers into the older cached lists, so that a card agrees with its detail. */
export function syncLists(queryClient: QueryClient): void {
  subscribeToResponses(queryClient, ({ queryKey, state }) => {
    if (queryKey[0] !== 'listing') return;

    for (const query of queryClient.getQueryCache().getAll()) {
      const { data, dataUpdatedAt } = query.state;
      if (data === undefined) continue;

      const updatedData = replaceOffers(query, state.data as Listing, state.dataUpdatedAt);
      // The list keeps its age, because its other items are no newer than before.
      if (!isEqual(updatedData, data)) {
        queryClient.setQueryData(query.queryKey, updatedData, { updatedAt: dataUpdatedAt });
      }
    }
  });
}

/** Returns the data of `query`, with the offers of `listing` where the query's are older. */
function replaceOffers({ queryKey, state }: Query, listing: Listing, receivedAt: number): unknown {
  if (queryKey[0] === 'deals' && state.dataUpdatedAt <= receivedAt) {
    return replaceDealOffers(state.data as DealList, listing);
  }
  if (queryKey[0] === 'search') {
    return replaceResultOffers(state.data as SearchResults, listing, receivedAt);
  }
  return state.data;
}

function replaceDealOffers(list: DealList, { product, offers }: Listing): DealList {
  const items = list.items.map((item) =>
    item.product.id === product.id ? { ...item, offers } : item,
  );
  return { ...list, items };
}

function replaceResultOffers(
  results: SearchResults,
  listing: Listing,
  receivedAt: number,
): SearchResults {
  const pages = results.pages.map((page) => ({
    ...page,
    items: page.items.map((item) =>
      item.listing.product.id === listing.product.id && item.receivedAt <= receivedAt
        ? { listing, receivedAt }
        : item,
    ),
  }));
  return { ...results, pages };
}
