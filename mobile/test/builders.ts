import type {
  Deal,
  DealListing,
  Destination,
  ExchangeRates,
  Listing,
  Offer,
  Product,
  Store,
} from '../src/domain/catalog';
import type { PricingContext } from '../src/domain/comparison';

export const NOW = Date.parse('2027-01-10T12:00:00Z');

const STORE_DEFAULTS = {
  be: { countryCode: 'BE', currency: 'EUR', vatPercent: 21 },
  de: { countryCode: 'DE', currency: 'EUR', vatPercent: 19 },
  es: { countryCode: 'ES', currency: 'EUR', vatPercent: 21 },
  fr: { countryCode: 'FR', currency: 'EUR', vatPercent: 20 },
  it: { countryCode: 'IT', currency: 'EUR', vatPercent: 22 },
  nl: { countryCode: 'NL', currency: 'EUR', vatPercent: 21 },
  pl: { countryCode: 'PL', currency: 'PLN', vatPercent: 23 },
  se: { countryCode: 'SE', currency: 'SEK', vatPercent: 25 },
  uk: { countryCode: 'GB', currency: 'GBP', vatPercent: 20 },
};

export type StoreId = keyof typeof STORE_DEFAULTS;
export const STORE_IDS = Object.keys(STORE_DEFAULTS) as StoreId[];

/** By default the store delivers to Germany, at an unknown cost. */
export function buildStore(id: StoreId, overrides: Partial<Store> = {}): Store {
  return {
    ...STORE_DEFAULTS[id],
    id,
    nameKey: `countries.${STORE_DEFAULTS[id].countryCode}`,
    affiliateTag: `test-${id}`,
    active: true,
    hasPriceHistory: true,
    adjustsVat: false,
    destinations: [buildDestination()],
    ...overrides,
  };
}

export function buildStores(...ids: StoreId[]): Store[] {
  return ids.map((id) => buildStore(id));
}

export function buildDestination(overrides: Partial<Destination> = {}): Destination {
  return { countryCode: 'DE', vatPercent: 19, delivers: true, ...overrides };
}

/** `price` is in minor units of the store's currency. */
export function buildOffer(storeId: StoreId, price: number, overrides: Partial<Offer> = {}): Offer {
  return {
    productId: 'kettle',
    storeId,
    price,
    currency: STORE_DEFAULTS[storeId].currency,
    available: true,
    url: `https://${storeId}.shop.example/p/kettle`,
    fetchedAt: '2027-01-10T06:00:00.000Z',
    validUntil: '2027-01-13T06:00:00.000Z',
    ...overrides,
  };
}

export function buildProduct(overrides: Partial<Product> = {}): Product {
  return {
    id: 'kettle',
    barcode: '4006381333931',
    title: 'Kettle',
    titles: {},
    imageUrl: '',
    categoryId: 'kitchen',
    ...overrides,
  };
}

export function buildListing(offers: Offer[], product: Partial<Product> = {}): Listing {
  return { product: buildProduct(product), offers };
}

export function buildDealListing(
  productId: string,
  offers: Offer[],
  deal: Partial<Deal> = {},
): DealListing {
  return {
    ...buildListing(offers, { id: productId }),
    deal: { productId, group: 'hot', categoryId: 'kitchen', date: '2027-01-10', rank: 1, ...deal },
  };
}

/** The default rates are round, so that a reader can verify an expected amount. */
export function buildRates(
  rates: Record<string, number> = { GBP: 0.8, PLN: 4, SEK: 10 },
): ExchangeRates {
  return {
    base: 'EUR',
    date: '2027-01-08',
    rates: { EUR: 1, ...rates },
    fetchedAt: '2027-01-10T11:00:00.000Z',
  };
}

/** By default a shopper in Germany sees store prices of all nine stores, in euros. */
export function buildContext(overrides: Partial<PricingContext> = {}): PricingContext {
  return {
    visibleStores: buildStores(...STORE_IDS),
    homeStoreId: 'de',
    currency: 'EUR',
    rates: buildRates(),
    priceMode: 'store',
    deliveryCountryCode: 'DE',
    cardFeePercent: 0,
    reducedVatCategoryIds: ['books', 'food'],
    now: NOW,
    ...overrides,
  };
}
