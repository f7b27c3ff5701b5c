import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RequestFailedView } from '../../components/RequestFailedView';
import { useRefreshControl } from '../../components/useRefreshControl';
import type { DealGroup, DealList } from '../../domain/catalog';
import { rankDeals, type RankedDeal } from '../../domain/dealRanking';
import { useMarket } from '../../queries/MarketProvider';
import { TAB_CONTENT_PADDING } from '../../theme/geometry';
import { useIsShortWindow } from '../../theme/windowSize';
import { CategoryChips } from './CategoryChips';
import { DealCard } from './DealCard';
import { DealGridSkeleton } from './DealGridSkeleton';
import { CELL_PADDING, GRID_PADDING } from './gridGeometry';
import { NoDealsView } from './NoDealsView';

interface DealGridProps {
  group: DealGroup;
  query: UseQueryResult<DealList>;
}

export function DealGrid({ group, query }: DealGridProps): ReactElement {
  const { pricing } = useMarket();
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const isShortWindow = useIsShortWindow();
  const listRef = useRef<FlashListRef<RankedDeal>>(null);
  const refreshControl = useRefreshControl(query.refetch);
  const { data, dataUpdatedAt, isError } = query;

  const deals = useMemo(() => {
    const listings = (data?.items ?? []).filter(
      ({ deal }) => categoryId === null || deal.categoryId === categoryId,
    );
    return rankDeals(listings, group, pricing);
  }, [data, categoryId, group, pricing]);

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<RankedDeal>) => (
      <DealCard deal={item} receivedAt={dataUpdatedAt} />
    ),
    [dataUpdatedAt],
  );

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [group]);

  function renderEmptyState(): ReactElement {
    if (!data && !isError) return <DealGridSkeleton />;
    return (
      <View style={[styles.state, !isShortWindow && styles.loweredState]}>
        {data ? (
          <NoDealsView isFiltered={categoryId !== null} onShowAll={() => setCategoryId(null)} />
        ) : (
          <RequestFailedView />
        )}
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={deals}
      numColumns={2}
      renderItem={renderItem}
      keyExtractor={({ listing }) => listing.product.id}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<CategoryChips selectedId={categoryId} onSelect={setCategoryId} />}
      ListEmptyComponent={renderEmptyState()}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GRID_PADDING, paddingBottom: TAB_CONTENT_PADDING },
  state: { paddingHorizontal: CELL_PADDING },
  loweredState: { paddingTop: '16%' },
});
