import * as fc from 'fast-check';

import type { ExchangeRates, Listing, Offer, Store } from '../src/domain/catalog';
import type { PricingContext } from '../src/domain/comparison';
import type { PriceMode } from '../src/domain/settings';
import {
  buildContext,
  buildDestination,
  buildListing,
  buildOffer,
  buildRates,
  buildStore,
  STORE_IDS,
  type StoreId,
} from './builders';

/** Checks `property` with a fixed seed, so that every run sees the same inputs. */
export function assertProperty<Inputs>(property: fc.IProperty<Inputs>): void {
  fc.assert(property, { seed: 20270110, numRuns: 300 });
}

export const currencyArbitrary = fc.constantFrom('EUR', 'GBP', 'PLN', 'SEK', 'HUF');

/** The narrow range produces ties and totals that differ by less than a cent. */
export const priceArbitrary = fc.oneof(
  { weight: 1, arbitrary: fc.integer({ min: 1, max: 500_000 }) },
  { weight: 2, arbitrary: fc.integer({ min: 2998, max: 3002 }) },
);

export const ratesArbitrary: fc.Arbitrary<ExchangeRates> = fc
  .record({
    GBP: createRateArbitrary(0.7, 1),
    PLN: createRateArbitrary(4, 5),
    SEK: createRateArbitrary(10, 12),
    HUF: createRateArbitrary(350, 420),
  })
  .map((rates) => buildRates(rates));

export const listingArbitrary: fc.Arbitrary<Listing> = fc
  .subarray(STORE_IDS, { minLength: 1 })
  .chain((storeIds) => fc.tuple(...storeIds.map(createOfferArbitrary)))
  .map((offers) => buildListing(offers));

export function createContextArbitrary(...priceModes: PriceMode[]): fc.Arbitrary<PricingContext> {
  return fc
    .record({
      visibleStores: fc
        .tuple(...STORE_IDS.map(createStoreArbitrary))
        .chain((stores) => fc.shuffledSubarray(stores, { minLength: 1 })),
      homeStoreId: fc.constantFrom(...STORE_IDS),
      currency: currencyArbitrary,
      rates: ratesArbitrary,
      priceMode: fc.constantFrom(...priceModes),
      cardFeePercent: fc.constantFrom(0, 1.75),
    })
    .map(buildContext);
}

function createRateArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc.integer({ min: min * 10_000, max: max * 10_000 }).map((rate) => rate / 10_000);
}

function createOfferArbitrary(storeId: StoreId): fc.Arbitrary<Offer> {
  return fc
    .record({
      price: priceArbitrary,
      available: createMostlyTrueArbitrary(),
      shipping: fc.option(fc.record({ DE: fc.integer({ min: 0, max: 1500 }) }), {
        nil: undefined,
        freq: 2,
      }),
    })
    .map(({ price, ...overrides }) => buildOffer(storeId, price, overrides));
}

function createStoreArbitrary(storeId: StoreId): fc.Arbitrary<Store> {
  const customs = {
    threshold: { amount: 15_000, currency: 'EUR' },
    flatCharge: { amount: 300, currency: 'EUR' },
  };
  return fc
    .record({
      adjustsVat: fc.boolean(),
      delivers: createMostlyTrueArbitrary(),
      tariff: fc.constantFrom(undefined, { price: 499 }, { price: 499, freeFrom: 3000 }),
    })
    .map(({ adjustsVat, ...destination }) =>
      buildStore(storeId, {
        adjustsVat,
        destinations: [
          buildDestination({ ...destination, customs: storeId === 'uk' ? customs : undefined }),
        ],
      }),
    );
}

function createMostlyTrueArbitrary(): fc.Arbitrary<boolean> {
  return fc.constantFrom(true, true, true, false);
}
