export type Language = 'en' | 'de' | 'fr' | 'it' | 'es' | 'pl' | 'nl';
export type StoreCurrency = 'EUR' | 'GBP' | 'PLN' | 'SEK';

export interface DemoStore {
  id: string;
  countryCode: string;
  currency: StoreCurrency;
  language: Language;
}

export interface DemoProduct {
  barcode: string;
  brand: string;
  titles: Record<Language, string>;
  imageFileName: string;
  googleCategory: string;
  /** The usual price in euro cents, around which the stores' prices vary. */
  typicalPrice: number;
}

export interface PriceDrop {
  /** No earlier price of the offer is lower than this one. */
  previousPrice: number;
  daysAgo: number;
  /** The feed lists previousPrice as `price`, and the current price as `sale_price`. */
  isSale?: boolean;
}

/** Prices are in minor units of the store's currency. */
export interface OfferTerms {
  price: number;
  isOutOfStock?: boolean;
  /** Listed today, so the offer has no price history. */
  isNew?: boolean;
  drop?: PriceDrop;
  /** The feed's delivery cost by country code. */
  shipping?: Record<string, number>;
}

export type TermsByStoreId = Partial<Record<string, OfferTerms>>;

export interface DemoOffer extends OfferTerms {
  product: DemoProduct;
  store: DemoStore;
}
