import * as fc from 'fast-check';

import { assertProperty, createContextArbitrary, listingArbitrary } from '../../test/arbitraries';
import {
  buildContext,
  buildDealListing,
  buildOffer,
  buildRates,
  buildStores,
} from '../../test/builders';
import { rankDeals, type RankedDeal } from './dealRanking';

function getProductIds(deals: RankedDeal[]) {
  return deals.map((deal) => deal.listing.product.id);
}

describe('order', () => {
  const homeOffer = buildOffer('de', 10_000);
  const listings = [
    buildDealListing('lamp', [homeOffer, buildOffer('fr', 5000), buildOffer('it', 9500)], {
      rank: 3,
    }),
    buildDealListing('kettle', [homeOffer, buildOffer('it', 8000)], { rank: 2 }),
    buildDealListing('drill', [homeOffer, buildOffer('it', 9000)], { rank: 1 }),
  ];

  it.each(['hot', 'gems'] as const)('follows the service’s rank in the %s group', (group) => {
    const deals = rankDeals(listings, group, buildContext());

    expect(getProductIds(deals)).toEqual(['drill', 'kettle', 'lamp']);
  });

  it('follows the discount in the savings group', () => {
    const deals = rankDeals(listings, 'savings', buildContext());

    expect(getProductIds(deals)).toEqual(['lamp', 'kettle', 'drill']);
  });

  it('follows the discount among the visible stores', () => {
    const context = buildContext({ visibleStores: buildStores('de', 'it') });

    expect(getProductIds(rankDeals(listings, 'savings', context))).toEqual([
      'kettle',
      'drill',
      'lamp',
    ]);
  });

  it('follows the service’s rank between equal discounts', () => {
    const offers = [homeOffer, buildOffer('it', 8000)];
    const equalListings = [
      buildDealListing('lamp', offers, { rank: 2 }),
      buildDealListing('kettle', offers, { rank: 1 }),
    ];

    expect(getProductIds(rankDeals(equalListings, 'savings', buildContext()))).toEqual([
      'kettle',
      'lamp',
    ]);
  });

  it('has descending discounts in any savings group', () => {
    const contextArbitrary = createContextArbitrary('store', 'delivered');
    assertProperty(
      fc.property(fc.array(listingArbitrary), contextArbitrary, (generatedListings, context) => {
        const dealListings = generatedListings.map(({ offers }) =>
          buildDealListing('lamp', offers),
        );
        const deals = rankDeals(dealListings, 'savings', context);
        const percents = deals.map((deal) => deal.comparison.saving!.percent);

        expect(percents).toEqual([...percents].sort((first, second) => second - first));
      }),
    );
  });
});

describe('a deal that rests on a saving', () => {
  const listings = [
    buildDealListing('kettle', [
      buildOffer('de', 10_000, { shipping: { DE: 0 } }),
      buildOffer('pl', 36_000, { shipping: { DE: 8000 } }),
    ]),
  ];

  it('is omitted when its cheaper store is hidden', () => {
    const context = buildContext({ visibleStores: buildStores('de') });

    expect(rankDeals(listings, 'gems', context)).toEqual([]);
  });

  it('is omitted when the home market is cheapest', () => {
    expect(rankDeals(listings, 'gems', buildContext({ homeStoreId: 'pl' }))).toEqual([]);
  });

  it('is omitted when delivery cancels the saving', () => {
    expect(rankDeals(listings, 'gems', buildContext({ priceMode: 'delivered' }))).toEqual([]);
  });

  it('is omitted when its only visible offer has no rate', () => {
    const context = buildContext({ rates: buildRates({}), visibleStores: buildStores('pl') });

    expect(rankDeals(listings, 'gems', context)).toEqual([]);
  });

  it('stays when there are no rates to measure the saving', () => {
    const deals = rankDeals(listings, 'gems', buildContext({ rates: null }));

    expect(getProductIds(deals)).toEqual(['kettle']);
  });
});

describe('a deal that rests on a price drop', () => {
  const drop = { storeId: 'pl', previousPrice: 40_000 };

  it('reports the drop in the store’s own currency, also without a saving', () => {
    const listings = [buildDealListing('kettle', [buildOffer('pl', 30_000)], { drop })];

    expect(rankDeals(listings, 'hot', buildContext())).toMatchObject([
      { drop: { store: { id: 'pl' }, percent: 25 }, comparison: { saving: null } },
    ]);
  });

  it('is omitted when the store of the drop is hidden', () => {
    const offers = [buildOffer('pl', 30_000), buildOffer('de', 10_000), buildOffer('fr', 9000)];
    const context = buildContext({ visibleStores: buildStores('de', 'fr') });

    expect(rankDeals([buildDealListing('kettle', offers, { drop })], 'hot', context)).toEqual([]);
  });

  it('is omitted when the store of the drop is out of stock', () => {
    const offers = [buildOffer('pl', 30_000, { available: false })];

    expect(
      rankDeals([buildDealListing('kettle', offers, { drop })], 'hot', buildContext()),
    ).toEqual([]);
  });

  it('is omitted when the price has risen again', () => {
    const listings = [buildDealListing('kettle', [buildOffer('pl', 40_000)], { drop })];

    expect(rankDeals(listings, 'hot', buildContext())).toEqual([]);
  });
});
