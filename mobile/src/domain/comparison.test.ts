import {
  buildContext,
  buildListing,
  buildOffer,
  buildRates,
  buildStores,
} from '../../test/builders';
import type { Offer } from './catalog';
import { compareOffers, type Comparison, type PricingContext } from './comparison';

function compareStorePrices(offers: Offer[], overrides: Partial<PricingContext> = {}) {
  return compareOffers(buildListing(offers), buildContext(overrides));
}

function getStoreIds({ pricedRows }: Comparison) {
  return pricedRows.map((row) => row.store.id);
}

describe('best price', () => {
  it('sorts rows by converted price', () => {
    const offers = [buildOffer('de', 10_000), buildOffer('uk', 8800), buildOffer('pl', 36_000)];

    expect(getStoreIds(compareStorePrices(offers))).toEqual(['pl', 'de', 'uk']);
  });

  it('shows totals in the display currency', () => {
    const { best } = compareStorePrices([buildOffer('uk', 8000)], { currency: 'PLN' });

    expect(best?.total).toEqual({ amount: 40_000, currency: 'PLN' });
  });

  it('converts £229.99 to €268.10 at a rate of 0.85785', () => {
    const rates = buildRates({ GBP: 0.85785 });
    const { best } = compareStorePrices([buildOffer('uk', 22_999)], { rates });

    expect(best?.total).toEqual({ amount: 26_810, currency: 'EUR' });
  });

  it('compares unrounded values when two totals display the same', () => {
    const { best } = compareStorePrices([buildOffer('de', 1000), buildOffer('se', 9999)]);

    expect(best?.store.id).toBe('se');
  });

  it('ignores a cheaper offer that is out of stock', () => {
    const offers = [buildOffer('de', 1000), buildOffer('fr', 500, { available: false })];

    expect(compareStorePrices(offers).best?.store.id).toBe('de');
  });

  it('lists stores without an available offer as unavailable', () => {
    const offers = [buildOffer('de', 1000), buildOffer('fr', 500, { available: false })];
    const visibleStores = buildStores('de', 'fr', 'it');

    expect(compareStorePrices(offers, { visibleStores }).unpricedRows).toMatchObject([
      { store: { id: 'fr' }, reason: 'unavailable' },
      { store: { id: 'it' }, reason: 'unavailable' },
    ]);
  });
});

describe('ties', () => {
  const equalOffers = [buildOffer('it', 8890), buildOffer('fr', 8890), buildOffer('be', 8890)];

  it('go to the home market', () => {
    const comparison = compareStorePrices(equalOffers, { homeStoreId: 'it' });

    expect(getStoreIds(comparison)).toEqual(['it', 'be', 'fr']);
  });

  it('go to the first store id when the home market has no offer', () => {
    const comparison = compareStorePrices(equalOffers, {
      visibleStores: buildStores('it', 'fr', 'be', 'de'),
    });

    expect(getStoreIds(comparison)).toEqual(['be', 'fr', 'it']);
  });

  it('are not broken by floating-point noise', () => {
    // 1100 / 1.1 is 999.9999999999999.
    const offers = [buildOffer('de', 1000), buildOffer('uk', 1100)];
    const { best } = compareStorePrices(offers, { rates: buildRates({ GBP: 1.1 }) });

    expect(best?.store.id).toBe('de');
  });
});

describe('saving', () => {
  const offers = [buildOffer('fr', 7500), buildOffer('de', 10_000), buildOffer('it', 15_000)];

  it('is measured against the home market', () => {
    expect(compareStorePrices(offers).saving).toMatchObject({
      percent: 25,
      amount: { amount: 2500, currency: 'EUR' },
      reference: { store: { id: 'de' } },
    });
  });

  it('is measured against the highest price when the home market has no offer', () => {
    const { saving } = compareStorePrices(offers, { homeStoreId: 'es' });

    expect(saving).toMatchObject({ percent: 50, reference: { store: { id: 'it' } } });
  });

  it('is measured against the highest price when the home market is hidden', () => {
    const { saving } = compareStorePrices(offers, { visibleStores: buildStores('fr', 'it') });

    expect(saving).toMatchObject({ percent: 50, reference: { store: { id: 'it' } } });
  });

  it('is absent when the home market is cheapest', () => {
    expect(compareStorePrices(offers, { homeStoreId: 'fr' }).saving).toBeNull();
  });

  it('is absent when the discount rounds to 0%', () => {
    const { saving } = compareStorePrices([buildOffer('de', 10_000), buildOffer('fr', 9951)]);

    expect(saving).toBeNull();
  });

  it('is present when the discount rounds to 1%', () => {
    const { saving } = compareStorePrices([buildOffer('de', 10_000), buildOffer('fr', 9950)]);

    expect(saving?.percent).toBe(1);
  });

  it('is the difference of the displayed totals', () => {
    // 1000.4 and 899.5 cents display as 1000 and 900, and differ by 100.9.
    const { saving } = compareStorePrices([buildOffer('se', 10_004), buildOffer('pl', 3598)]);

    expect(saving?.amount).toEqual({ amount: 100, currency: 'EUR' });
  });
});

describe('hidden stores', () => {
  const offers = [buildOffer('fr', 5000), buildOffer('it', 9000), buildOffer('de', 10_000)];

  it('have no row', () => {
    const comparison = compareStorePrices(offers, { visibleStores: buildStores('de', 'it') });

    expect(getStoreIds(comparison)).toEqual(['it', 'de']);
    expect(comparison.unpricedRows).toEqual([]);
  });

  it('pass the best price and the saving to the next store', () => {
    expect(compareStorePrices(offers, { visibleStores: buildStores('de', 'it') })).toMatchObject({
      best: { store: { id: 'it' } },
      saving: { percent: 10 },
    });
  });

  it('leave no home row when the home market is one of them', () => {
    expect(compareStorePrices(offers, { visibleStores: buildStores('fr', 'it') }).home).toBeNull();
  });

  it('are reported when only they have stock', () => {
    const comparison = compareStorePrices(offers, { visibleStores: buildStores('es') });

    expect(comparison).toMatchObject({ best: null, isOnlyInHiddenStores: true });
  });

  it('are not reported when they have no stock either', () => {
    const soldOutOffers = [buildOffer('fr', 5000, { available: false })];
    const comparison = compareStorePrices(soldOutOffers, { visibleStores: buildStores('es') });

    expect(comparison.isOnlyInHiddenStores).toBe(false);
  });
});

describe('a currency without a rate', () => {
  const rates = buildRates({ GBP: 0.8 });
  const offers = [buildOffer('pl', 100), buildOffer('de', 10_000), buildOffer('uk', 4000)];

  it('keeps its local price, after the converted rows', () => {
    expect(compareStorePrices(offers, { rates }).pricedRows.map((row) => row.total)).toEqual([
      { amount: 5000, currency: 'EUR' },
      { amount: 10_000, currency: 'EUR' },
      { amount: 100, currency: 'PLN' },
    ]);
  });

  it('is never the best price', () => {
    expect(compareStorePrices([buildOffer('pl', 100)], { rates }).best).toBeNull();
  });

  it('is never the reference of the saving', () => {
    const { saving } = compareStorePrices(offers, { rates, homeStoreId: 'pl' });

    expect(saving?.reference.store.id).toBe('de');
  });

  it('is replaced by EUR as the display currency', () => {
    const { best } = compareStorePrices(offers, { rates, currency: 'PLN' });

    expect(best?.total).toEqual({ amount: 5000, currency: 'EUR' });
  });
});

describe('without rates', () => {
  const offers = [buildOffer('de', 10_000), buildOffer('fr', 8000), buildOffer('uk', 7000)];

  it('has no best price and no saving across currencies', () => {
    expect(compareStorePrices(offers, { rates: null })).toMatchObject({ best: null, saving: null });
  });

  it('sorts local prices within each currency, with the home currency first', () => {
    const { pricedRows } = compareStorePrices(offers, { rates: null, homeStoreId: 'uk' });

    expect(pricedRows.map((row) => row.total)).toEqual([
      { amount: 7000, currency: 'GBP' },
      { amount: 8000, currency: 'EUR' },
      { amount: 10_000, currency: 'EUR' },
    ]);
  });

  it('compares in the currency that all visible offers share', () => {
    const visibleStores = buildStores('de', 'fr');

    expect(
      compareStorePrices(offers, { rates: null, currency: 'PLN', visibleStores }),
    ).toMatchObject({
      best: { total: { amount: 8000, currency: 'EUR' } },
      saving: { percent: 20 },
    });
  });
});

describe('expiry', () => {
  const validUntil = '2027-01-10T12:00:00Z';
  const offers = [buildOffer('de', 1000), buildOffer('fr', 900, { validUntil })];

  it('is not reported before validUntil', () => {
    expect(compareStorePrices(offers, { now: Date.parse(validUntil) - 1 }).isExpired).toBe(false);
  });

  it('is reported from validUntil of any visible offer', () => {
    expect(compareStorePrices(offers, { now: Date.parse(validUntil) }).isExpired).toBe(true);
  });

  it('is not reported for an offer of a hidden store', () => {
    const overrides = { now: Date.parse(validUntil), visibleStores: buildStores('de') };

    expect(compareStorePrices(offers, overrides).isExpired).toBe(false);
  });
});
