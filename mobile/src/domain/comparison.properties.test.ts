import * as fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import {
  assertProperty,
  createContextArbitrary,
  currencyArbitrary,
  listingArbitrary,
} from '../../test/arbitraries';
import { compareOffers, type Comparison } from './comparison';
import { isRankedRow } from './priceRows';

const storeContextArbitrary = createContextArbitrary('store');
const deliveredContextArbitrary = createContextArbitrary('delivered');
const contextArbitrary = createContextArbitrary('store', 'delivered');

function getRanking({ pricedRows, best, saving }: Comparison) {
  return {
    storeIds: pricedRows.map((row) => row.store.id),
    bestStoreId: best?.store.id,
    savingPercent: saving?.percent,
  };
}

test('every visible store has exactly one row', () => {
  assertProperty(
    fc.property(listingArbitrary, contextArbitrary, (listing, context) => {
      const { pricedRows, unpricedRows } = compareOffers(listing, context);
      const rowStoreIds = [...pricedRows, ...unpricedRows].map((row) => row.store.id);

      expect(rowStoreIds.sort()).toEqual(context.visibleStores.map(({ id }) => id).sort());
    }),
  );
});

test('the best store price is the minimum over the visible, available offers', () => {
  assertProperty(
    fc.property(listingArbitrary, storeContextArbitrary, (listing, context) => {
      const euroPrices = listing.offers
        .filter(({ available }) => available)
        .filter(({ storeId }) => context.visibleStores.some(({ id }) => id === storeId))
        .map(({ price, currency }) => price / context.rates!.rates[currency]!);
      fc.pre(euroPrices.length > 0);

      expect(compareOffers(listing, context).best?.value).toBeCloseTo(Math.min(...euroPrices), 5);
    }),
  );
});

test('the ranking does not depend on the display currency', () => {
  assertProperty(
    fc.property(
      listingArbitrary,
      contextArbitrary,
      currencyArbitrary,
      (listing, context, currency) => {
        expect(getRanking(compareOffers(listing, { ...context, currency }))).toEqual(
          getRanking(compareOffers(listing, context)),
        );
      },
    ),
  );
});

test.each([
  ['with rates', {}],
  ['without rates', { rates: null }],
])('the ranking %s does not depend on the order of the stores', (_description, overrides) => {
  assertProperty(
    fc.property(listingArbitrary, contextArbitrary, (listing, generatedContext) => {
      const context = { ...generatedContext, ...overrides };
      const visibleStores = [...context.visibleStores].reverse();

      expect(getRanking(compareOffers(listing, { ...context, visibleStores }))).toEqual(
        getRanking(compareOffers(listing, context)),
      );
    }),
  );
});

test('offers of hidden stores have no effect on the ranking', () => {
  assertProperty(
    fc.property(listingArbitrary, contextArbitrary, (listing, context) => {
      const offers = listing.offers.filter(({ storeId }) =>
        context.visibleStores.some(({ id }) => id === storeId),
      );

      expect(getRanking(compareOffers({ ...listing, offers }, context))).toEqual(
        getRanking(compareOffers(listing, context)),
      );
    }),
  );
});

test('displayed totals of ranked rows are in ascending order', () => {
  assertProperty(
    fc.property(listingArbitrary, contextArbitrary, (listing, context) => {
      const rankedRows = compareOffers(listing, context).pricedRows.filter(isRankedRow);
      const totals = rankedRows.map((row) => row.total.amount);

      expect(totals).toEqual([...totals].sort((first, second) => first - second));
    }),
  );
});

test('displayed parts add up to the displayed total', () => {
  assertProperty(
    fc.property(listingArbitrary, deliveredContextArbitrary, (listing, context) => {
      const { pricedRows } = compareOffers(listing, context);
      fc.pre(pricedRows.length > 0);

      for (const { parts, total } of pricedRows) {
        expect(sumBy(parts, ({ amount }) => Math.round(amount))).toBe(total.amount);
      }
    }),
  );
});

test('a displayed total is within half a minor unit of the exact total', () => {
  assertProperty(
    fc.property(listingArbitrary, deliveredContextArbitrary, (listing, context) => {
      const { pricedRows } = compareOffers(listing, context);
      const rate = context.rates!.rates[context.currency]!;
      fc.pre(pricedRows.length > 0);

      for (const { total, value } of pricedRows) {
        expect(Math.abs(total.amount - value! * rate)).toBeLessThan(0.501);
      }
    }),
  );
});

test('the displayed saving is the reference total minus the best total', () => {
  assertProperty(
    fc.property(listingArbitrary, contextArbitrary, (listing, context) => {
      const { best, saving } = compareOffers(listing, context);
      fc.pre(best !== null && saving !== null);

      expect(best.total.amount + saving.amount.amount).toBe(saving.reference.total.amount);
    }),
  );
});

test('the best delivered price has no unknown cost', () => {
  assertProperty(
    fc.property(listingArbitrary, deliveredContextArbitrary, (listing, context) => {
      const { best } = compareOffers(listing, context);
      fc.pre(best !== null);

      expect(best.missingCosts).toEqual([]);
    }),
  );
});

test('no row displays less than the best delivered price', () => {
  assertProperty(
    fc.property(listingArbitrary, deliveredContextArbitrary, (listing, context) => {
      const { best, pricedRows } = compareOffers(listing, context);
      fc.pre(best !== null);

      expect(Math.min(...pricedRows.map((row) => row.total.amount))).toBe(best.total.amount);
    }),
  );
});
