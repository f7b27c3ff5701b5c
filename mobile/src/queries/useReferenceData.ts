import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Category, ExchangeRates, Store } from '../domain/catalog';
import { HOUR_MS } from '../domain/time';
import { useServices } from '../services/ServicesContext';
import { createFreshness } from './freshnessOptions';
import { queryKeys } from './queryKeys';

export function useStoresQuery(): UseQueryResult<Store[]> {
  return useReferenceQuery(queryKeys.stores, useServices().catalogApi.listStores);
}

export function useCategoriesQuery(): UseQueryResult<Category[]> {
  return useReferenceQuery(queryKeys.categories, useServices().catalogApi.listCategories);
}

export function useRatesQuery(): UseQueryResult<ExchangeRates> {
  return useReferenceQuery(queryKeys.rates, useServices().catalogApi.getRates);
}

/** `MarketProvider` mounts these queries once, so they refetch at launch and then hourly. */
function useReferenceQuery<Data>(
  queryKey: readonly string[],
  fetchData: () => Promise<Data>,
): UseQueryResult<Data> {
  return useQuery({
    queryKey,
    queryFn: () => fetchData(),
    refetchOnMount: 'always',
    ...createFreshness<Data>(() => HOUR_MS),
  });
}
