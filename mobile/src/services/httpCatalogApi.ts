import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import * as v from 'valibot';

import { NotFoundError, type CatalogApi } from './catalogApi';
import {
  categoriesSchema,
  dealListSchema,
  listingSchema,
  priceHistorySchema,
  ratesSchema,
  searchPageSchema,
  storesSchema,
  suggestionsSchema,
  type Schema,
} from './catalogSchemas';

const REQUEST_TIMEOUT_MS = 10_000;

/** A 404 from a proxy or a captive portal has no such body, and is a failed request. */
const notFoundBodySchema = v.object({
  code: v.picklist(['PRODUCT_NOT_FOUND', 'RATES_NOT_FOUND', 'PRICE_HISTORY_DISABLED']),
});

export function createHttpCatalogApi(baseUrl: string): CatalogApi {
  const client = create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });

  async function getJson<T>(
    path: string,
    schema: Schema<T>,
    config?: AxiosRequestConfig,
  ): Promise<T> {
    try {
      const response = await client.get<unknown>(path, config);
      return v.parse(schema, response.data, { abortEarly: true });
    } catch (error) {
      if (isAxiosError(error) && v.is(notFoundBodySchema, error.response?.data)) {
        throw new NotFoundError(`GET ${path} responded with 404`);
      }
      throw error;
    }
  }

  return {
    listStores: () => getJson('/stores', storesSchema),
    listCategories: () => getJson('/categories', categoriesSchema),
    getRates: () => getJson('/rates', ratesSchema),
    listDeals: (group) => getJson('/deals', dealListSchema, { params: { group } }),
    getProductByBarcode: (barcode) =>
      getJson(`/products/by-barcode/${encodeURIComponent(barcode)}`, listingSchema),
    getProductOffers: (productId) =>
      getJson(`/products/${encodeURIComponent(productId)}/offers`, listingSchema),
    getPriceHistory: (productId) =>
      getJson(`/products/${encodeURIComponent(productId)}/price-history`, priceHistorySchema),
    searchProducts: (query, page, signal) =>
      getJson('/search', searchPageSchema, { params: { q: query, page }, signal }),
    suggestQueries: (query, signal) =>
      getJson('/suggest', suggestionsSchema, { params: { q: query }, signal }),
  };
}
