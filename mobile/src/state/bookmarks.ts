import { useStore } from 'zustand';

import type { ReceivedListing } from '../domain/catalog';
import type { CompactPrice } from '../domain/snapshot';
import { putRecord, updateRecords, type Collection } from './collection';
import { getNextId } from './recencyList';
import type { Bookmark } from './recordSchemas';
import { createStoredSnapshot } from './snapshots';
import { useUserData } from './userData';

export function addBookmark(bookmarks: Collection<Bookmark>, received: ReceivedListing): void {
  const snapshot = createStoredSnapshot(received);
  const productId = snapshot.product.id;
  putRecord(bookmarks, productId, {
    id: getNextId(bookmarks),
    productId,
    createdAt: new Date().toISOString(),
    savedPrices: snapshot.prices.map(omitExpiryAndShipping),
    snapshot,
  });
}

/** A price change compares store prices only, so the other fields would be wasted storage. */
function omitExpiryAndShipping([storeId, price, currency]: CompactPrice): CompactPrice {
  return [storeId, price, currency, 0, {}];
}

/** Follows a product whose id changed because its feed row gained a GTIN. */
export function moveBookmark(
  bookmarks: Collection<Bookmark>,
  oldProductId: string,
  productId: string,
): void {
  const bookmark = bookmarks.getState().get(oldProductId);
  if (!bookmark || oldProductId === productId) return;

  updateRecords(bookmarks, (records) => {
    records.delete(oldProductId);
    records.set(productId, { ...bookmark, productId });
  });
}

export function useIsBookmarked(productId: string): boolean {
  return useStore(useUserData().bookmarks, (records) => records.has(productId));
}
