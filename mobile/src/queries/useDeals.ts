import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { DealGroup, DealList } from '../domain/catalog';
import { useServices } from '../services/ServicesContext';
import { createOfferFreshness } from './freshnessOptions';
import { queryKeys } from './queryKeys';

/** A hidden screen keeps its deals, and refetches stale ones when it is focused again. */
export function useDeals(group: DealGroup): UseQueryResult<DealList> {
  const isFocused = useIsFocused();
  const { catalogApi } = useServices();
  return useQuery({
    queryKey: queryKeys.deals(group),
    queryFn: () => catalogApi.listDeals(group),
    enabled: isFocused,
    ...createOfferFreshness(({ items }: DealList) => items.flatMap(({ offers }) => offers)),
  });
}
