import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Listing, ProductReference } from '../domain/catalog';
import { NotFoundError } from '../services/catalogApi';
import { useServices } from '../services/ServicesContext';
import { moveBookmark } from '../state/bookmarks';
import { markScanUnknown } from '../state/scanHistory';
import { refreshSnapshots } from '../state/snapshots';
import { useUserData } from '../state/userData';
import { createOfferFreshness } from './freshnessOptions';
import { queryKeys } from './queryKeys';

export function useListing(reference: ProductReference): UseQueryResult<Listing> {
  const { catalogApi } = useServices();
  const userData = useUserData();
  const { bookmarks, scans } = userData;

  async function fetchByBarcode(barcode: string): Promise<Listing> {
    try {
      return await catalogApi.getProductByBarcode(barcode);
    } catch (error) {
      if (error instanceof NotFoundError) markScanUnknown(scans, barcode);
      throw error;
    }
  }

  async function fetchById(productId: string): Promise<Listing> {
    const listing = await catalogApi.getProductOffers(productId);
    moveBookmark(bookmarks, productId, listing.product.id);
    return listing;
  }

  const query = useQuery({
    queryKey: queryKeys.listing(reference),
    queryFn: () =>
      'barcode' in reference ? fetchByBarcode(reference.barcode) : fetchById(reference.productId),
    ...createOfferFreshness(({ offers }: Listing) => offers),
  });

  // A scan that the cache answers gets no response from which to take its snapshot.
  const { data: listing, dataUpdatedAt: receivedAt } = query;
  useEffect(() => {
    if (listing) refreshSnapshots(userData, [{ listing, receivedAt }]);
  }, [userData, listing, receivedAt]);

  return query;
}
