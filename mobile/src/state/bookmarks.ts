import { useStore } from 'zustand';

import type { ReceivedListing } from '../domain/catalog';
import { createSnapshot, listStorePrices } from '../domain/snapshot';
import { putRecord, updateRecords, type Collection } from './collection';
import { getNextId } from './recencyList';
import type { Bookmark } from './recordSchemas';
import { useUserData } from './userData';

export function addBookmark(bookmarks: Collection<Bookmark>, received: ReceivedListing): void {
  const snapshot = createSnapshot(received);
  const productId = snapshot.product.id;
  putRecord(bookmarks, productId, {
    id: getNextId(bookmarks),
    productId,
    createdAt: new Date().toISOString(),
    savedPrices: listStorePrices(snapshot),
    snapshot,
  });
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
