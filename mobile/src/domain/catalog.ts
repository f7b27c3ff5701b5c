import { COUNTRY_LANGUAGES } from './countries';
import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type Category = Schemas['Category'];
export type Customs = Schemas['Customs'];
export type Deal = Schemas['Deal'];
export type DealGroup = Schemas['DealGroup'];
export type DealList = Schemas['DealList'];
export type DealListing = Schemas['DealListing'];
export type Destination = Schemas['Destination'];
export type ExchangeRates = Schemas['ExchangeRates'];
export type Listing = Schemas['Listing'];
export type Money = Schemas['Money'];
export type Offer = Schemas['Offer'];
export type PriceHistory = Schemas['PriceHistory'];
export type PriceSeries = Schemas['PriceSeries'];
export type Product = Schemas['Product'];
export type SearchPage = Schemas['SearchPage'];
export type Store = Schemas['Store'];
export type Suggestions = Schemas['Suggestions'];

/** The part of an offer that a comparison needs. An offer from a snapshot has no `url`. */
export type ComparableOffer = Omit<Offer, 'productId' | 'url' | 'fetchedAt'> & { url?: string };

export interface ComparableListing {
  product: Product;
  offers: ComparableOffer[];
}

export interface ReceivedListing {
  listing: ComparableListing;
  /** Epoch milliseconds at which the phone received the listing. */
  receivedAt: number;
}

export type ProductReference = { productId: string } | { barcode: string };

export function isReferencedProduct(product: Product, reference: ProductReference): boolean {
  return 'barcode' in reference
    ? product.barcode === reference.barcode
    : product.id === reference.productId;
}

/** Prefers `language`, then English, then the language of the home market. */
export function getProductTitle(
  { titles, title }: Product,
  language: string,
  homeCountryCode: string,
): string {
  const homeLanguage = COUNTRY_LANGUAGES[homeCountryCode] ?? language;
  return titles[language] ?? titles.en ?? titles[homeLanguage] ?? title;
}
