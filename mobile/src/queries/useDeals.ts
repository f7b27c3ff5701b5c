import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { DealGroup, DealList } from '../domain/catalog';
import { useServices } from '../services/ServicesContext';
import { createOfferFreshness } from './freshnessOptions';
import { queryKeys } from './queryKeys';

export function useDeals(group: DealGroup): UseQueryResult<DealList> {
  const { catalogApi } = useServices();
  return useQuery({
    queryKey: queryKeys.deals(group),
    queryFn: () => catalogApi.listDeals(group),
    ...createOfferFreshness(({ items }: DealList) => items.flatMap(({ offers }) => offers)),
  });
}
