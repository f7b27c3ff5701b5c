import type { ExchangeRates, Store } from './catalog';
import { BASE_CURRENCY } from './conversion';

export const LANGUAGES = ['en', 'de', 'fr', 'it', 'es', 'pl', 'nl'] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const PRICE_MODES = ['store', 'delivered'] as const;
export const CURRENCIES = [
  'EUR',
  'GBP',
  'PLN',
  'SEK',
  'CHF',
  'CZK',
  'DKK',
  'HUF',
  'ISK',
  'NOK',
  'RON',
  'TRY',
  'USD',
] as const;
export const MAX_CARD_FEE_PERCENT = 10;

export type Language = (typeof LANGUAGES)[number];
export type ThemePreference = (typeof THEME_PREFERENCES)[number];
export type PriceMode = (typeof PRICE_MODES)[number];
export type Currency = (typeof CURRENCIES)[number];

export interface Settings {
  currency: Currency;
  language: Language;
  homeStoreId: string;
  hiddenStoreIds: string[];
  theme: ThemePreference;
  onboarded: boolean;
  priceMode: PriceMode;
  /** Null follows the home market. */
  deliveryCountryCode: string | null;
  cardFeePercent: number;
}

/** `deviceLanguages` are ISO 639-1 codes in the user's order of preference. */
export function createDefaultSettings(deviceLanguages: string[]): Settings {
  return {
    currency: BASE_CURRENCY,
    language: deviceLanguages.find(isLanguage) ?? 'en',
    homeStoreId: '',
    hiddenStoreIds: [],
    theme: 'system',
    onboarded: false,
    priceMode: 'store',
    deliveryCountryCode: null,
    cardFeePercent: 0,
  };
}

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export function getDefaultCurrency(countryCode: string): Currency {
  if (countryCode === 'GB') return 'GBP';
  if (countryCode === 'PL') return 'PLN';
  return BASE_CURRENCY;
}

export function listSelectableCurrencies(rates: ExchangeRates | null): Currency[] {
  return CURRENCIES.filter((currency) => rates === null || currency in rates.rates);
}

/** When the last visible store has become inactive, all active stores are visible. */
export function selectVisibleStores(activeStores: Store[], hiddenStoreIds: string[]): Store[] {
  const visibleStores = activeStores.filter((store) => !hiddenStoreIds.includes(store.id));
  return visibleStores.length > 0 ? visibleStores : activeStores;
}

/** Accepts a decimal point or comma. Returns null outside 0 to `MAX_CARD_FEE_PERCENT`. */
export function parseCardFeePercent(text: string): number | null {
  const decimal = text.trim().replace(',', '.');
  if (!/^(\d+\.?|\d*\.\d{1,2})?$/.test(decimal)) return null;
  return Number(decimal) <= MAX_CARD_FEE_PERCENT ? Number(decimal) : null;
}
