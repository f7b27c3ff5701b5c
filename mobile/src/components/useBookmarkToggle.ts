import type { ReceivedListing } from '../domain/catalog';
import { useLocale } from '../i18n/useLocale';
import { useServices } from '../services/ServicesContext';
import { addBookmark, useIsBookmarked } from '../state/bookmarks';
import { deleteRecord, putRecord } from '../state/collection';
import { useUserData } from '../state/userData';
import type { Action } from './ActionButton';
import { useProductTitle } from './useProductTitle';
import { useToast } from './useToast';

interface BookmarkToggle extends Required<Action> {
  isBookmarked: boolean;
}

export function useBookmarkToggle(received: ReceivedListing): BookmarkToggle {
  const { t } = useLocale();
  const { haptics } = useServices();
  const { bookmarks } = useUserData();
  const removeBookmark = useRemoveBookmark();
  const { product } = received.listing;
  const title = useProductTitle(product);
  const isBookmarked = useIsBookmarked(product.id);

  function toggleBookmark(): void {
    haptics.signalSelection();
    if (isBookmarked) {
      removeBookmark(product.id);
    } else {
      addBookmark(bookmarks, received);
    }
  }

  return {
    isBookmarked,
    icon: isBookmarked ? 'bookmark' : 'bookmark-outline',
    label: t(isBookmarked ? 'bookmark.remove' : 'bookmark.add', { title }),
    onPress: toggleBookmark,
  };
}

export function useRemoveBookmark(): (productId: string) => void {
  const { t } = useLocale();
  const { bookmarks } = useUserData();
  const showToast = useToast();

  return (productId) => {
    const bookmark = bookmarks.getState().get(productId);
    if (!bookmark) return;

    deleteRecord(bookmarks, productId);
    showToast({
      message: t('bookmark.removed'),
      action: { label: t('common.undo'), onPress: () => putRecord(bookmarks, productId, bookmark) },
    });
  };
}
