import { useMemo, type ReactElement } from 'react';

import { ActionButton } from '../../components/ActionButton';
import type { Note } from '../../components/IconNote';
import { ProductRow } from '../../components/ProductRow';
import { RowList } from '../../components/RowList';
import { ScrollBody } from '../../components/ScrollBody';
import { StateView } from '../../components/StateView';
import { useRemoveBookmark } from '../../components/useBookmarkToggle';
import { computePriceChange, expandSnapshot } from '../../domain/snapshot';
import { useLocale } from '../../i18n/useLocale';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useMarket } from '../../queries/MarketProvider';
import { useNewestFirst } from '../../state/recencyList';
import type { Bookmark } from '../../state/recordSchemas';
import { useUserData } from '../../state/userData';
import { StoredLocallyNote } from './StoredLocallyNote';
import { SwipeToDelete } from './SwipeToDelete';

export function BookmarkList(): ReactElement {
  const { t } = useLocale();
  const openTab = useOpenTab();
  const bookmarks = useNewestFirst(useUserData().bookmarks);

  if (bookmarks.length === 0) {
    return (
      <ScrollBody>
        <StateView
          icon="bookmark-outline"
          title={t('saved.noBookmarksTitle')}
          message={t('saved.noBookmarksMessage')}
        >
          <ActionButton
            icon="tag-outline"
            label={t('saved.noBookmarksAction')}
            onPress={() => openTab('Deals')}
          />
        </StateView>
      </ScrollBody>
    );
  }

  return (
    <RowList
      data={bookmarks}
      keyExtractor={({ productId }) => productId}
      renderItem={renderRow}
      ListFooterComponent={StoredLocallyNote}
    />
  );
}

function renderRow({ item }: { item: Bookmark }): ReactElement {
  return <BookmarkRow bookmark={item} />;
}

function BookmarkRow({ bookmark }: { bookmark: Bookmark }): ReactElement {
  const removeBookmark = useRemoveBookmark();
  const received = useMemo(() => expandSnapshot(bookmark.snapshot), [bookmark.snapshot]);
  const note = usePriceChangeNote(bookmark);
  const deleteRow = (): void => removeBookmark(bookmark.productId);
  return (
    <SwipeToDelete itemId={bookmark.productId} onDelete={deleteRow}>
      <ProductRow received={received} note={note} onDelete={deleteRow} />
    </SwipeToDelete>
  );
}

function usePriceChangeNote({ savedPrices, snapshot }: Bookmark): Note | null {
  const { t, formatMoney } = useLocale();
  const change = computePriceChange(savedPrices, snapshot, useMarket().pricing);
  if (!change) return null;

  const amount = formatMoney({ ...change, amount: Math.abs(change.amount) });
  return change.amount < 0
    ? { icon: 'trending-down', text: t('saved.priceDown', { amount }), isPositive: true }
    : { icon: 'trending-up', text: t('saved.priceUp', { amount }) };
}
