import Constants from 'expo-constants';

import type { Listing } from '../../mobile/src/domain/catalog';
import type { CatalogApi } from '../../mobile/src/services/catalogApi';
import { createHttpCatalogApi } from '../../mobile/src/services/httpCatalogApi';

// On a phone, localhost is the phone itself, so the API and the demo pictures use Expo's host.
const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

function replaceImageHost<T extends Listing>(listing: T): T {
  const imageUrl = listing.product.imageUrl.replace('//localhost:', `//${host}:`);
  return { ...listing, product: { ...listing.product, imageUrl } };
}

function replaceImageHosts<T extends { items: Listing[] }>(list: T): T {
  return { ...list, items: list.items.map(replaceImageHost) };
}

export function createDevCatalogApi(): CatalogApi {
  const api = createHttpCatalogApi(`http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`);
  return {
    ...api,
    listDeals: (group) => api.listDeals(group).then(replaceImageHosts),
    searchProducts: (...parameters) => api.searchProducts(...parameters).then(replaceImageHosts),
    getProductByBarcode: (barcode) => api.getProductByBarcode(barcode).then(replaceImageHost),
    getProductOffers: (productId) => api.getProductOffers(productId).then(replaceImageHost),
  };
}
