import type { Category, Destination, ExchangeRates, Store } from '../../mobile/src/domain/catalog';

const GERMANY: Destination = { countryCode: 'DE', vatPercent: 19, delivers: true };
const AUSTRIA: Destination = { countryCode: 'AT', vatPercent: 20, delivers: true };

export function createStore(
  id: string,
  countryCode: string,
  currency: string,
  destinations: Destination[] = [],
): Store {
  return {
    id,
    countryCode,
    currency,
    nameKey: `stores.${id}`,
    affiliateTag: `test-${id}-21`,
    active: true,
    hasPriceHistory: true,
    adjustsVat: false,
    destinations,
  };
}

/** To Germany, Spain does not deliver and the duty from the United Kingdom is unknown. */
export function createStores(): Store[] {
  return [
    createStore('de', 'DE', 'EUR', [
      { ...GERMANY, tariff: { price: 0 } },
      { ...AUSTRIA, tariff: { price: 100 } },
    ]),
    createStore('fr', 'FR', 'EUR', [
      { ...GERMANY, tariff: { price: 1500 } },
      { ...AUSTRIA, tariff: { price: 300 } },
    ]),
    createStore('it', 'IT', 'EUR', [{ ...GERMANY, tariff: { price: 200 } }]),
    createStore('es', 'ES', 'EUR', [{ ...GERMANY, delivers: false }]),
    createStore('uk', 'GB', 'GBP', [{ ...GERMANY, tariff: { price: 800 }, customs: {} }]),
    createStore('pl', 'PL', 'PLN', [{ ...GERMANY, tariff: { price: 2000 } }]),
  ];
}

export function createCategories(): Category[] {
  return ['electronics', 'kitchen', 'home', 'toys', 'books'].map((id) => ({
    id,
    nameKey: `categories.${id}`,
    reducedVat: id === 'books',
  }));
}

/** The rates are round, so that a test can state a converted price without a calculator. */
export function createRates(): ExchangeRates {
  return {
    base: 'EUR',
    date: '2027-01-08',
    rates: { EUR: 1, GBP: 0.8, PLN: 4, SEK: 10, CHF: 0.9 },
    fetchedAt: '2027-01-08T16:00:00Z',
  };
}
