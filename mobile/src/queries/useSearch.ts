import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ComparableOffer, ReceivedListing, Suggestions } from '../domain/catalog';
import { MINUTE_MS } from '../domain/time';
import { useServices } from '../services/ServicesContext';
import { createOfferFreshness } from './freshnessOptions';
import { queryKeys } from './queryKeys';

const SUGGESTION_LIFETIME_MS = 5 * MINUTE_MS;

interface ReceivedSearchPage {
  items: ReceivedListing[];
  nextPage: number | null;
}

export type SearchResults = InfiniteData<ReceivedSearchPage>;

/** A hidden screen keeps its results, and refetches stale ones when it is focused again. */
export function useSearchResults(query: string): UseInfiniteQueryResult<SearchResults> {
  const isFocused = useIsFocused();
  const { catalogApi } = useServices();
  return useInfiniteQuery({
    queryKey: queryKeys.search(query),
    queryFn: async ({ pageParam, signal }): Promise<ReceivedSearchPage> => {
      const { items, nextPage } = await catalogApi.searchProducts(query, pageParam, signal);
      const receivedAt = Date.now();
      return { items: items.map((listing) => ({ listing, receivedAt })), nextPage };
    },
    enabled: isFocused,
    initialPageParam: 1,
    getNextPageParam: (lastPage) => lastPage.nextPage,
    ...createOfferFreshness(listResultOffers),
  });
}

/** Each query has its own cache entry, so a late response cannot replace a newer one. */
export function useSuggestions(query: string): UseQueryResult<Suggestions> {
  const { catalogApi } = useServices();
  return useQuery({
    queryKey: queryKeys.suggestions(query),
    queryFn: ({ signal }) => catalogApi.suggestQueries(query, signal),
    enabled: query !== '',
    placeholderData: keepPreviousData,
    staleTime: SUGGESTION_LIFETIME_MS,
  });
}

function listResultOffers({ pages }: SearchResults): ComparableOffer[] {
  return pages.flatMap((page) => page.items).flatMap(({ listing }) => listing.offers);
}
