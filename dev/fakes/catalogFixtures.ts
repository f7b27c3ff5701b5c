import type {
  Category,
  DealGroup,
  ExchangeRates,
  Listing,
  Offer,
  PriceSeries,
  Product,
  Store,
} from '../../mobile/src/domain/catalog';
import { createCategories, createRates, createStores } from './storeFixtures';

/** The time at which the fixtures are current: a Sunday, so the rates are Friday's. */
export const FIXTURE_TIME = '2027-01-10T12:00:00Z';
const OFFER_EXPIRY_TIME = '2027-01-13T10:00:00Z';

export const KETTLE_BARCODE = '4006381333931';
export const HEADPHONES_BARCODE = '0793002340662';
export const UNKNOWN_BARCODE = '4311501062449';

const STORE_CURRENCIES: Record<string, string> = { uk: 'GBP', pl: 'PLN', se: 'SEK' };

/** What the fake API serves. A test changes it to simulate an import. */
export interface Catalog {
  stores: Store[];
  categories: Category[];
  rates: ExchangeRates;
  listings: Listing[];
  /** Product ids in the order of their rank. */
  deals: Record<DealGroup, string[]>;
  priceSeries: Record<string, PriceSeries[]>;
  suggestions: string[];
  /** Current product ids by former id. */
  movedProductIds: Record<string, string>;
}

/** `prices` are in minor units of each store's currency, by store id. */
export function createListing(
  product: Pick<Product, 'id' | 'title'> & Partial<Product>,
  prices: Record<string, number>,
): Listing {
  return {
    product: {
      barcode: null,
      titles: {},
      imageUrl: `https://images.example/${product.id}.jpg`,
      categoryId: 'home',
      ...product,
    },
    offers: Object.entries(prices).map(([storeId, price]) => ({
      productId: product.id,
      storeId,
      price,
      currency: STORE_CURRENCIES[storeId] ?? 'EUR',
      available: true,
      url: `https://${storeId}.shop.example/p/${product.id}?tag=test-${storeId}-21`,
      fetchedAt: '2027-01-10T10:00:00Z',
      validUntil: OFFER_EXPIRY_TIME,
    })),
  };
}

export function createKettleListing(): Listing {
  return createListing(
    {
      id: 'kettle',
      title: 'Steel Kettle',
      titles: { en: 'Steel Kettle', pl: 'Czajnik stalowy' },
      barcode: KETTLE_BARCODE,
      categoryId: 'kitchen',
    },
    { de: 10000, fr: 8000, it: 9000, es: 9500, uk: 8800 },
  );
}

export function createCatalog(): Catalog {
  const headphones = {
    id: 'headphones',
    title: 'Wireless Headphones',
    barcode: HEADPHONES_BARCODE,
    categoryId: 'electronics',
  };
  return {
    stores: createStores(),
    categories: createCategories(),
    rates: createRates(),
    listings: [
      createKettleListing(),
      createListing(headphones, { de: 20000, pl: 40000 }),
      createListing({ id: 'lamp', title: 'Desk Lamp' }, { de: 5000, it: 4500 }),
      createListing({ id: 'puzzle', title: 'Wooden Puzzle', categoryId: 'toys' }, { es: 2000 }),
    ],
    deals: {
      hot: ['kettle', 'lamp', 'headphones'],
      savings: ['lamp', 'kettle', 'headphones'],
      gems: ['lamp'],
    },
    priceSeries: {},
    suggestions: ['kettle', 'kettle descaler', 'keyboard'],
    movedProductIds: {},
  };
}

export function getOffer(catalog: Catalog, productId: string, storeId: string): Offer {
  const offer = catalog.listings
    .flatMap(({ offers }) => offers)
    .find((candidate) => candidate.productId === productId && candidate.storeId === storeId);
  if (!offer) throw new Error(`Product ${productId} has no offer in store ${storeId}`);
  return offer;
}
