import * as fc from 'fast-check';

import { assertProperty, createContextArbitrary, listingArbitrary } from '../../test/arbitraries';
import { buildContext, buildListing, buildOffer, buildStores, NOW } from '../../test/builders';
import type { Listing, Offer } from './catalog';
import { compareOffers, type Comparison, type PricingContext } from './comparison';
import { computePriceChange, createSnapshot, expandSnapshot, listStorePrices } from './snapshot';

function buildSnapshot(listing: Listing) {
  return createSnapshot({ listing, receivedAt: NOW });
}

describe('createSnapshot', () => {
  it('keeps the available offers, without their URLs', () => {
    const listing = buildListing([
      buildOffer('de', 1000, { shipping: { AT: 499 }, validUntil: '2027-01-13T06:00:00Z' }),
      buildOffer('fr', 900, { available: false }),
    ]);

    expect(buildSnapshot(listing).offers).toEqual([
      ['de', 1000, 'EUR', 1_799_820_000, { AT: 499 }],
    ]);
  });

  it('truncates every title to 80 characters', () => {
    const listing = buildListing([], { title: 'a'.repeat(200), titles: { de: 'b'.repeat(200) } });

    expect(buildSnapshot(listing).product).toMatchObject({
      title: `${'a'.repeat(79)}…`,
      titles: { de: `${'b'.repeat(79)}…` },
    });
  });
});

describe('expandSnapshot', () => {
  function getTotals({ pricedRows }: Comparison) {
    return pricedRows.map(({ store, total, missingCosts }) => [store.id, total, missingCosts]);
  }

  it('restores the times of receipt and expiry', () => {
    const listing = buildListing([buildOffer('de', 1000, { validUntil: '2027-01-13T06:00:00Z' })]);

    expect(expandSnapshot(buildSnapshot(listing))).toMatchObject({
      receivedAt: NOW,
      listing: { offers: [{ validUntil: '2027-01-13T06:00:00.000Z' }] },
    });
  });

  it('gives the totals of the original listing after a JSON round trip', () => {
    assertProperty(
      fc.property(
        listingArbitrary,
        createContextArbitrary('store', 'delivered'),
        (listing, context) => {
          const restored = expandSnapshot(JSON.parse(JSON.stringify(buildSnapshot(listing))));

          expect(getTotals(compareOffers(restored.listing, context))).toEqual(
            getTotals(compareOffers(listing, context)),
          );
        },
      ),
    );
  });
});

describe('computePriceChange', () => {
  const savedOffers = [buildOffer('de', 10_000), buildOffer('fr', 9000)];

  function computeChangeTo(offers: Offer[], overrides: Partial<PricingContext> = {}) {
    const prices = listStorePrices(buildSnapshot(buildListing(savedOffers)));
    return computePriceChange(prices, buildSnapshot(buildListing(offers)), buildContext(overrides));
  }

  it('is negative when the best price has fallen, also in another store', () => {
    expect(computeChangeTo([buildOffer('de', 8500), buildOffer('fr', 9000)])).toEqual({
      amount: -500,
      currency: 'EUR',
    });
  });

  it('is positive when the best price has risen', () => {
    expect(computeChangeTo([buildOffer('de', 10_000)])).toEqual({ amount: 1000, currency: 'EUR' });
  });

  it('is in the display currency', () => {
    expect(computeChangeTo([buildOffer('fr', 8000)], { currency: 'PLN' })).toEqual({
      amount: -4000,
      currency: 'PLN',
    });
  });

  it('ignores a change in a hidden store', () => {
    const offers = [buildOffer('de', 10_000), buildOffer('fr', 5000)];

    expect(computeChangeTo(offers, { visibleStores: buildStores('de') })).toBeNull();
  });

  it('ignores delivery costs', () => {
    const offers = [buildOffer('fr', 9000, { shipping: { DE: 500 } })];

    expect(computeChangeTo(offers, { priceMode: 'delivered' })).toBeNull();
  });

  it('is null when the product is out of stock', () => {
    expect(computeChangeTo([])).toBeNull();
  });

  it('is null across currencies without rates', () => {
    expect(computeChangeTo([buildOffer('uk', 5000)], { rates: null })).toBeNull();
  });

  it('is null for unchanged prices under any settings and rates', () => {
    assertProperty(
      fc.property(
        listingArbitrary,
        createContextArbitrary('store', 'delivered'),
        (listing, context) => {
          const snapshot = buildSnapshot(listing);

          expect(computePriceChange(listStorePrices(snapshot), snapshot, context)).toBeNull();
        },
      ),
    );
  });
});
