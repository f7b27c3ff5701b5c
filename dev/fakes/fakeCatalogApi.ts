import { NotFoundError, type CatalogApi } from '../../mobile/src/services/catalogApi';
import { createCatalog, type Catalog } from './catalogFixtures';
import { findListing, findListingById, listDeals, searchListings } from './catalogLookups';

type Operation = keyof CatalogApi;

interface Fault {
  delayMs?: number;
  error?: 'unreachable' | 'notFound';
}

interface RecordedRequest {
  operation: Operation;
  parameters: (string | number)[];
}

interface FakeCatalogApi extends CatalogApi {
  catalog: Catalog;
  requests: RecordedRequest[];
  /** Applies to later requests. An operation's own fault takes precedence over that of 'all'. */
  setFault(operation: Operation | 'all', fault: Fault): void;
  clearFaults(): void;
  /** Returns the parameters of each request for `operation`, oldest first. */
  listRequests(operation: Operation): RecordedRequest['parameters'][];
}

export function createFakeCatalogApi(catalog: Catalog = createCatalog()): FakeCatalogApi {
  const requests: RecordedRequest[] = [];
  const faults = new Map<Operation | 'all', Fault>();

  async function respond<Body>(
    operation: Operation,
    parameters: RecordedRequest['parameters'],
    createBody: () => Body,
  ): Promise<Body> {
    requests.push({ operation, parameters });
    const { delayMs, error } = faults.get(operation) ?? faults.get('all') ?? {};
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (error === 'notFound') throw new NotFoundError(`${operation} responded with 404`);
    if (error === 'unreachable') throw new Error(`${operation} received no response`);
    // A copy, so that a later change of the catalog cannot reach the app's cache.
    return JSON.parse(JSON.stringify(createBody())) as Body;
  }

  return {
    catalog,
    requests,
    setFault: (operation, fault) => void faults.set(operation, fault),
    clearFaults: () => faults.clear(),
    listRequests: (operation) =>
      requests
        .filter((request) => request.operation === operation)
        .map(({ parameters }) => parameters),

    listStores: () => respond('listStores', [], () => catalog.stores),
    listCategories: () => respond('listCategories', [], () => catalog.categories),
    getRates: () => respond('getRates', [], () => catalog.rates),
    listDeals: (group) => respond('listDeals', [group], () => listDeals(catalog, group)),
    getProductByBarcode: (barcode) =>
      respond('getProductByBarcode', [barcode], () =>
        findListing(catalog, (product) => product.barcode === barcode),
      ),
    getProductOffers: (productId) =>
      respond('getProductOffers', [productId], () => findListingById(catalog, productId)),
    getPriceHistory: (productId) =>
      respond('getPriceHistory', [productId], () => ({
        productId,
        series: catalog.priceSeries[productId] ?? [],
      })),
    searchProducts: (query, page) =>
      respond('searchProducts', [query, page], () => searchListings(catalog, query, page)),
    suggestQueries: (query) =>
      respond('suggestQueries', [query], () => ({
        suggestions: catalog.suggestions.filter((suggestion) => suggestion.startsWith(query)),
      })),
  };
}
