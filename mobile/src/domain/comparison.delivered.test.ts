import {
  buildContext,
  buildDestination,
  buildListing,
  buildOffer,
  buildStore,
  type StoreId,
} from '../../test/builders';
import type { Offer } from './catalog';
import { compareOffers, findDeliveredWinner, type PricingContext } from './comparison';

function buildShippedOffer(storeId: StoreId, price: number, deliveryCost: number) {
  return buildOffer(storeId, price, { shipping: { DE: deliveryCost } });
}

function compareDeliveredPrices(offers: Offer[], overrides: Partial<PricingContext> = {}) {
  return compareOffers(
    buildListing(offers),
    buildContext({ priceMode: 'delivered', ...overrides }),
  );
}

describe('complete estimates', () => {
  const offers = [buildShippedOffer('fr', 9000, 2000), buildShippedOffer('de', 10_000, 0)];

  it('are ranked by delivered price', () => {
    expect(compareDeliveredPrices(offers).pricedRows).toMatchObject([
      { store: { id: 'de' }, total: { amount: 10_000 } },
      { store: { id: 'fr' }, total: { amount: 11_000 } },
    ]);
  });

  it('have no effect on store prices', () => {
    const { best } = compareDeliveredPrices(offers, { priceMode: 'store', cardFeePercent: 2 });

    expect(best).toMatchObject({ store: { id: 'fr' }, total: { amount: 9000 } });
  });

  it('give a saving between delivered prices', () => {
    const { saving } = compareDeliveredPrices([
      buildShippedOffer('fr', 7000, 1000),
      buildShippedOffer('de', 9500, 500),
    ]);

    expect(saving).toMatchObject({ percent: 20, amount: { amount: 2000 } });
  });

  it('round the total once, not each part', () => {
    // The price is 1000.4 cents, and the delivery 100.4.
    const { best } = compareDeliveredPrices([buildShippedOffer('se', 10_004, 1004)]);

    expect(best?.total).toEqual({ amount: 1101, currency: 'EUR' });
  });

  it('never display a higher total for the cheaper store', () => {
    // In cents, Poland costs 1000.5 + 100 and Sweden 1000.4 + 100.4.
    const { pricedRows } = compareDeliveredPrices([
      buildShippedOffer('pl', 4002, 400),
      buildShippedOffer('se', 10_004, 1004),
    ]);

    expect(pricedRows).toMatchObject([
      { store: { id: 'pl' }, total: { amount: 1101 } },
      { store: { id: 'se' }, total: { amount: 1101 } },
    ]);
  });
});

describe('VAT adjustment', () => {
  const finland = buildDestination({ countryCode: 'FI', vatPercent: 25.5, tariff: { price: 0 } });
  const context = buildContext({
    priceMode: 'delivered',
    deliveryCountryCode: 'FI',
    visibleStores: [buildStore('de', { adjustsVat: true, destinations: [finland] })],
  });

  it('turns €29.99 at 19% into €31.63 at 25.5%', () => {
    const { best } = compareOffers(buildListing([buildOffer('de', 2999)]), context);

    expect(best?.total).toEqual({ amount: 3163, currency: 'EUR' });
  });

  it('is skipped for a category with a reduced rate', () => {
    const listing = buildListing([buildOffer('de', 2999)], { categoryId: 'books' });

    expect(compareOffers(listing, context).best).toMatchObject({
      total: { amount: 2999 },
      isVatAdjustmentSkipped: true,
    });
  });
});

describe('a "from" price', () => {
  const completeOffer = buildShippedOffer('de', 10_000, 500);

  it('comes after the complete rows, also when it is lower', () => {
    expect(
      compareDeliveredPrices([buildOffer('be', 5000), completeOffer]).pricedRows,
    ).toMatchObject([
      { store: { id: 'de' }, missingCosts: [] },
      { store: { id: 'be' }, missingCosts: ['delivery'], total: { amount: 5000 } },
    ]);
  });

  it('leaves no best price and no saving while it is lower than every complete row', () => {
    const offers = [buildOffer('be', 5000), buildShippedOffer('fr', 7000, 0), completeOffer];

    expect(compareDeliveredPrices(offers)).toMatchObject({ best: null, saving: null });
  });

  it('leaves the best price to a complete row with an equal total', () => {
    const { best } = compareDeliveredPrices([buildOffer('be', 10_500), completeOffer]);

    expect(best?.store.id).toBe('de');
  });

  it('is not the reference of the saving, also in the home market', () => {
    const offers = [buildOffer('be', 30_000), buildShippedOffer('fr', 7000, 0), completeOffer];
    const { saving } = compareDeliveredPrices(offers, { homeStoreId: 'be' });

    expect(saving?.reference.store.id).toBe('de');
  });
});

describe('a store that does not deliver', () => {
  const offers = [buildShippedOffer('fr', 5000, 0), buildShippedOffer('de', 10_000, 0)];
  const visibleStores = [
    buildStore('de'),
    buildStore('fr', { destinations: [buildDestination({ delivers: false })] }),
  ];

  it('is listed as undeliverable and not ranked', () => {
    expect(compareDeliveredPrices(offers, { visibleStores })).toMatchObject({
      pricedRows: [{ store: { id: 'de' } }],
      unpricedRows: [{ store: { id: 'fr' }, reason: 'undeliverable' }],
    });
  });

  it('is still ranked by store price', () => {
    const { best } = compareDeliveredPrices(offers, { visibleStores, priceMode: 'store' });

    expect(best?.store.id).toBe('fr');
  });
});

describe('without a complete estimate', () => {
  it('falls back to store prices', () => {
    const offers = [buildOffer('de', 10_000), buildOffer('pl', 36_000)];

    expect(compareDeliveredPrices(offers, { cardFeePercent: 2 })).toMatchObject({
      priceMode: 'store',
      best: { store: { id: 'pl' }, total: { amount: 9000 } },
    });
  });
});

describe('findDeliveredWinner', () => {
  it('returns the store that is cheapest only once delivered', () => {
    const offers = [buildShippedOffer('fr', 9000, 2000), buildShippedOffer('de', 10_000, 0)];

    expect(findDeliveredWinner(buildListing(offers), buildContext())?.id).toBe('de');
  });

  it('returns null when one store is cheapest in both modes', () => {
    const offers = [buildShippedOffer('fr', 9000, 500), buildShippedOffer('de', 10_000, 0)];

    expect(findDeliveredWinner(buildListing(offers), buildContext())).toBeNull();
  });

  it('returns null while the cheapest store has an unknown delivery cost', () => {
    const offers = [buildOffer('fr', 9000), buildShippedOffer('de', 10_000, 0)];

    expect(findDeliveredWinner(buildListing(offers), buildContext())).toBeNull();
  });
});

describe('before the categories have loaded', () => {
  const offers = [buildShippedOffer('fr', 9000, 2000), buildShippedOffer('de', 10_000, 0)];

  it('the comparison has store prices', () => {
    expect(compareDeliveredPrices(offers, { reducedVatCategoryIds: null }).priceMode).toBe('store');
  });

  it('there is no delivered winner', () => {
    const context = buildContext({ reducedVatCategoryIds: null });

    expect(findDeliveredWinner(buildListing(offers), context)).toBeNull();
  });
});
