import type {
  Category,
  DealGroup,
  DealList,
  ExchangeRates,
  Listing,
  PriceHistory,
  SearchPage,
  Store,
  Suggestions,
} from '../domain/catalog';

/** The resource does not exist (404). Any other rejection means that the request failed. */
export class NotFoundError extends Error {
  override name = 'NotFoundError';
}

export interface CatalogApi {
  listStores(): Promise<Store[]>;
  listCategories(): Promise<Category[]>;
  getRates(): Promise<ExchangeRates>;
  listDeals(group: DealGroup): Promise<DealList>;
  getProductByBarcode(barcode: string): Promise<Listing>;
  getProductOffers(productId: string): Promise<Listing>;
  getPriceHistory(productId: string): Promise<PriceHistory>;
  searchProducts(query: string, page: number, signal?: AbortSignal): Promise<SearchPage>;
  suggestQueries(query: string, signal?: AbortSignal): Promise<Suggestions>;
}
