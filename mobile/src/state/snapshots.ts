import type { ProductReference, ReceivedListing } from '../domain/catalog';
import { createSnapshot, type Snapshot } from '../domain/snapshot';
import { updateRecords, type Collection } from './collection';
import type { UserData } from './userData';

/** Copies newer prices into the bookmarks and scans of the received products. */
export function refreshSnapshots(userData: UserData, listings: ReceivedListing[]): void {
  refreshCollection(userData.bookmarks, listings, ({ listing }) => listing.product.id);
  refreshCollection(userData.scans, listings, ({ listing }) => listing.product.barcode ?? '');
}

export function findSnapshot(userData: UserData, reference: ProductReference): Snapshot | null {
  const record =
    'barcode' in reference
      ? userData.scans.getState().get(reference.barcode)
      : userData.bookmarks.getState().get(reference.productId);
  return record?.snapshot ?? null;
}

function refreshCollection<T extends { snapshot: Snapshot | null }>(
  collection: Collection<T>,
  listings: ReceivedListing[],
  getKey: (received: ReceivedListing) => string,
): void {
  const changes = listings.flatMap((received) => {
    const key = getKey(received);
    const record = collection.getState().get(key);
    if (!record || received.receivedAt <= (record.snapshot?.receivedAt ?? 0)) return [];
    return [{ key, record: { ...record, snapshot: createSnapshot(received) } }];
  });
  if (changes.length === 0) return;

  updateRecords(collection, (records) => {
    changes.forEach(({ key, record }) => records.set(key, record));
  });
}
