import uniqBy from 'lodash/uniqBy';
import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProductRow } from '../../components/ProductRow';
import { RatesBanner } from '../../components/RatesBanner';
import { RowList } from '../../components/RowList';
import { RowSkeleton } from '../../components/RowSkeleton';
import { ScrollBody } from '../../components/ScrollBody';
import type { ReceivedListing } from '../../domain/catalog';
import type { SearchInput } from '../../domain/searchInput';
import { useOpenProduct } from '../../navigation/useOpenProduct';
import { useSearchResults } from '../../queries/useSearch';
import { GUTTER, spacing } from '../../theme/geometry';
import { NoResultsView } from './NoResultsView';
import { SearchErrorRow } from './SearchErrorRow';

export function SearchResults({ input }: { input: SearchInput }): ReactElement {
  const openProduct = useOpenProduct();
  const query = useSearchResults(input.query);
  const { data, isError, isFetching, isFetchingNextPage, isFetchNextPageError } = query;
  // An import between two pages can move a product onto both.
  const items = useMemo(
    () =>
      uniqBy(
        data?.pages.flatMap((page) => page.items),
        getId,
      ),
    [data],
  );

  const [firstItem] = items;
  const isUniqueLinkMatch = input.kind === 'link' && firstItem && items.length === 1;
  const linkedProductId = isUniqueLinkMatch ? getId(firstItem) : null;
  useEffect(() => {
    if (linkedProductId) openProduct({ productId: linkedProductId });
  }, [linkedProductId, openProduct]);

  function loadNextPage(): void {
    if (query.hasNextPage && !isFetching) void query.fetchNextPage();
  }

  if (!data) {
    return <ScrollBody>{isError ? <SearchErrorRow /> : <RowSkeleton rowCount={6} />}</ScrollBody>;
  }
  if (items.length === 0) return <NoResultsView input={input} />;

  return (
    <>
      <View style={styles.banners}>
        {isError && !isFetchNextPageError && <SearchErrorRow />}
        <RatesBanner />
        {/* Gives the banners a gap below them, and takes no space when there is none. */}
        <View />
      </View>
      <RowList
        data={items}
        keyExtractor={getId}
        renderItem={renderRow}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        ListFooterComponent={
          <View style={styles.footer}>
            {isFetchingNextPage && <RowSkeleton rowCount={1} />}
            {isFetchNextPageError && !isFetching && <SearchErrorRow onRetry={loadNextPage} />}
          </View>
        }
      />
    </>
  );
}

function getId({ listing }: ReceivedListing): string {
  return listing.product.id;
}

function renderRow({ item }: { item: ReceivedListing }): ReactElement {
  return <ProductRow received={item} />;
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm, paddingHorizontal: GUTTER },
  footer: { paddingTop: spacing.md },
});
