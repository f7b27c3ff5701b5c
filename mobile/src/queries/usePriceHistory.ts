import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PriceHistory } from '../domain/catalog';
import { OFFER_CACHE_LIFETIME_MS } from '../domain/freshness';
import { useServices } from '../services/ServicesContext';
import { createFreshness } from './freshnessOptions';
import { queryKeys } from './queryKeys';

export function usePriceHistory(productId: string): UseQueryResult<PriceHistory> {
  const { catalogApi } = useServices();
  return useQuery({
    queryKey: queryKeys.priceHistory(productId),
    queryFn: () => catalogApi.getPriceHistory(productId),
    ...createFreshness<PriceHistory>(() => OFFER_CACHE_LIFETIME_MS),
  });
}
