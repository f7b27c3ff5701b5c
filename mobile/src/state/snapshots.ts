import maxBy from 'lodash/maxBy';

import {
  isReferencedProduct,
  type ProductReference,
  type ReceivedListing,
} from '../domain/catalog';
import { createSnapshot, type Snapshot } from '../domain/snapshot';
import { updateRecords, type Collection } from './collection';
import type { UserData } from './userData';

/** Copies newer prices into the bookmarks and scans of the received products. */
export function refreshSnapshots(userData: UserData, listings: ReceivedListing[]): void {
  refreshCollection(userData.bookmarks, listings, ({ listing }) => listing.product.id);
  refreshCollection(userData.scans, listings, ({ listing }) => listing.product.barcode ?? '');
}

/** Returns the newest snapshot that a bookmark or a scan has of the product. */
export function findSnapshot(
  { bookmarks, scans }: UserData,
  reference: ProductReference,
): Snapshot | null {
  const snapshots = [...bookmarks.getState().values(), ...scans.getState().values()]
    .flatMap(({ snapshot }) => snapshot ?? [])
    .filter(({ product }) => isReferencedProduct(product, reference));
  return maxBy(snapshots, ({ receivedAt }) => receivedAt) ?? null;
}

function refreshCollection<T extends { snapshot: Snapshot | null }>(
  collection: Collection<T>,
  listings: ReceivedListing[],
  getKey: (received: ReceivedListing) => string,
): void {
  const changes = listings.flatMap((received) => {
    const key = getKey(received);
    const record = collection.getState().get(key);
    if (!record || !isNewer(received, record.snapshot)) return [];
    return [{ key, record: { ...record, snapshot: createSnapshot(received) } }];
  });
  if (changes.length === 0) return;

  updateRecords(collection, (records) => {
    changes.forEach(({ key, record }) => records.set(key, record));
  });
}

/** A snapshot from the future dates from before the clock was set back. */
function isNewer({ receivedAt }: ReceivedListing, snapshot: Snapshot | null): boolean {
  return !snapshot || receivedAt > snapshot.receivedAt || snapshot.receivedAt > Date.now();
}
