import { createContext, useMemo, type PropsWithChildren, type ReactElement } from 'react';

import type { Category, Store } from '../domain/catalog';
import type { PricingContext } from '../domain/comparison';
import { selectVisibleStores } from '../domain/settings';
import { useRequiredContext } from '../services/useRequiredContext';
import { useSetting } from '../state/settings';
import { useNow } from './useNow';
import { useCategoriesQuery, useRatesQuery, useStoresQuery } from './useReferenceData';

/** The reference data and settings that every price on screen depends on. */
export interface Market {
  activeStores: Store[];
  homeStore: Store | null;
  categories: Category[];
  pricing: PricingContext;
  storesStatus: 'pending' | 'error' | 'success';
  /** The last request for rates failed. `pricing.rates` can still hold cached ones. */
  hasRatesFailed: boolean;
}

export const MarketContext = createContext<Market | null>(null);
MarketContext.displayName = 'MarketContext';

export function MarketProvider({ children }: PropsWithChildren): ReactElement {
  const { data: stores, status: storesStatus } = useStoresQuery();
  const { data: categories } = useCategoriesQuery();
  const { data: rates, errorUpdatedAt, dataUpdatedAt } = useRatesQuery();
  const hasRatesFailed = errorUpdatedAt > dataUpdatedAt;
  const homeStoreId = useSetting('homeStoreId');
  const hiddenStoreIds = useSetting('hiddenStoreIds');
  const currency = useSetting('currency');
  const priceMode = useSetting('priceMode');
  const deliveryCountryCode = useSetting('deliveryCountryCode');
  const cardFeePercent = useSetting('cardFeePercent');
  const now = useNow();

  const market = useMemo((): Market => {
    const activeStores = stores?.filter((store) => store.active) ?? [];
    const homeStore = stores?.find((store) => store.id === homeStoreId) ?? null;
    return {
      activeStores,
      homeStore,
      categories: categories ?? [],
      storesStatus: stores ? 'success' : storesStatus,
      hasRatesFailed,
      pricing: {
        visibleStores: selectVisibleStores(activeStores, hiddenStoreIds),
        homeStoreId,
        currency,
        rates: rates ?? null,
        priceMode,
        deliveryCountryCode: deliveryCountryCode ?? homeStore?.countryCode ?? '',
        cardFeePercent,
        reducedVatCategoryIds:
          categories?.flatMap((item) => (item.reducedVat ? item.id : [])) ?? null,
        now,
      },
    };
  }, [
    stores,
    storesStatus,
    categories,
    rates,
    hasRatesFailed,
    homeStoreId,
    hiddenStoreIds,
    currency,
    priceMode,
    deliveryCountryCode,
    cardFeePercent,
    now,
  ]);

  return <MarketContext value={market}>{children}</MarketContext>;
}

export function useMarket(): Market {
  return useRequiredContext(MarketContext);
}
