import type { QueryState } from '@tanstack/react-query';

import type { ComparableOffer } from '../domain/catalog';
import { getOfferLifetime } from '../domain/freshness';
import { MINUTE_MS, SECOND_MS } from '../domain/time';
import { NotFoundError } from '../services/catalogApi';

const RECOVERY_INTERVAL_MS = 20 * SECOND_MS;
const NOT_FOUND_INTERVAL_MS = 30 * MINUTE_MS;
const MIN_REFETCH_INTERVAL_MS = MINUTE_MS;

interface FreshnessOptions<Data> {
  staleTime: (query: { state: QueryState<Data> }) => number;
  refetchInterval: (query: { state: QueryState<Data> }) => number | false;
}

/** Query options that refetch data once it has outlived `getLifetime`, and poll after a failure. */
export function createFreshness<Data>(
  getLifetime: (state: QueryState<Data>) => number,
): FreshnessOptions<Data> {
  return {
    staleTime: ({ state }) => getLifetime(state),
    refetchInterval: ({ state }) => {
      if (state.error instanceof NotFoundError) return NOT_FOUND_INTERVAL_MS;
      if (state.error) return RECOVERY_INTERVAL_MS;

      const remainingLifetime = state.dataUpdatedAt + getLifetime(state) - Date.now();
      return Math.max(MIN_REFETCH_INTERVAL_MS, remainingLifetime);
    },
  };
}

export function createOfferFreshness<Data>(
  listOffers: (data: Data) => ComparableOffer[],
): FreshnessOptions<Data> {
  return createFreshness(({ data, dataUpdatedAt }) =>
    data === undefined ? 0 : getOfferLifetime(listOffers(data), dataUpdatedAt),
  );
}
