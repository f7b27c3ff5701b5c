import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FadeInView } from '../../components/FadeInView';
import { RatesBanner } from '../../components/RatesBanner';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useRefreshControl } from '../../components/useRefreshControl';
import type { Listing, ReceivedListing } from '../../domain/catalog';
import { compareOffers } from '../../domain/comparison';
import { useMarket } from '../../queries/MarketProvider';
import { BestPriceCard } from './BestPriceCard';
import { HistoryCard } from './history/HistoryCard';
import { NoOffersCard } from './NoOffersCard';
import { OutdatedBanner } from './OutdatedBanner';
import { PriceModeSwitch } from './PriceModeSwitch';
import { ProductFooter } from './ProductFooter';
import { ProductHeader } from './ProductHeader';
import { HERO_IMAGE_SIZE, ProductHeading } from './ProductHeading';
import { PriceTable } from './table/PriceTable';

interface ProductDetailProps {
  /** The query's data, or a saved snapshot while the query has none. */
  received: ReceivedListing;
  query: UseQueryResult<Listing>;
}

export function ProductDetail({ received, query }: ProductDetailProps): ReactElement {
  const { pricing } = useMarket();
  const refreshControl = useRefreshControl(query.refetch);
  const [isHeadingHidden, setIsHeadingHidden] = useState(false);
  const { listing, receivedAt } = received;
  const comparison = useMemo(() => compareOffers(listing, pricing), [listing, pricing]);
  const [leadRow] = comparison.pricedRows;
  const hasHistory = pricing.visibleStores.some((store) => store.hasPriceHistory);

  return (
    <Screen>
      <ProductHeader received={received} leadRow={leadRow} showsTitle={isHeadingHidden} />
      <FadeInView style={styles.body}>
        <ScrollBody
          refreshControl={refreshControl}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) =>
            setIsHeadingHidden(nativeEvent.contentOffset.y > HERO_IMAGE_SIZE)
          }
        >
          <ProductHeading product={listing.product} />
          <OutdatedBanner receivedAt={receivedAt} hasFailed={query.isError} />
          <RatesBanner showsCachedDate />
          {leadRow ? (
            <>
              <BestPriceCard comparison={comparison} leadRow={leadRow} />
              <PriceModeSwitch listing={listing} comparison={comparison} />
            </>
          ) : (
            <NoOffersCard isOnlyInHiddenStores={comparison.isOnlyInHiddenStores} />
          )}
          <PriceTable comparison={comparison} />
          {hasHistory && query.data && <HistoryCard productId={listing.product.id} />}
          <ProductFooter
            offers={query.data?.offers ?? []}
            isDelivered={comparison.priceMode === 'delivered'}
          />
        </ScrollBody>
      </FadeInView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
