import * as fc from 'fast-check';

import { assertProperty, priceArbitrary } from '../../test/arbitraries';
import {
  buildContext,
  buildRates,
  buildStore,
  buildStores,
  NOW,
  type StoreId,
} from '../../test/builders';
import type { PriceSeries } from './catalog';
import type { PricingContext } from './comparison';
import { findAmountAt, summarizeHistory, type HistorySummary } from './priceHistory';
import { DAY_MS } from './time';

type Point = [ageDays: number, price: number | null];

function subtractDays(dayCount: number) {
  return NOW - dayCount * DAY_MS;
}

function buildSeries(storeId: StoreId, ...points: Point[]): PriceSeries {
  return {
    storeId,
    currency: buildStore(storeId).currency,
    points: points.map(([ageDays, price]) => ({
      at: new Date(subtractDays(ageDays)).toISOString(),
      price,
    })),
  };
}

function summarize90Days(series: PriceSeries[], overrides: Partial<PricingContext> = {}) {
  return summarizeHistory(series, 90, buildContext(overrides)) as HistorySummary;
}

describe('segments', () => {
  const series = [buildSeries('de', [30, 1000]), buildSeries('fr', [20, 1200], [10, 800])];

  it('follow the lowest price among the stores', () => {
    expect(summarize90Days(series).bestSegments).toEqual([
      { start: subtractDays(30), end: subtractDays(10), amount: 1000 },
      { start: subtractDays(10), end: NOW, amount: 800 },
    ]);
  });

  it('follow the home market separately', () => {
    expect(summarize90Days(series).homeSegments).toEqual([
      { start: subtractDays(30), end: NOW, amount: 1000 },
    ]);
  });

  it('omit hidden stores, the home market included', () => {
    expect(summarize90Days(series, { visibleStores: buildStores('fr') })).toMatchObject({
      bestSegments: [{ amount: 1200 }, { amount: 800 }],
      homeSegments: [],
    });
  });

  it('start with the price that held at the start of the period', () => {
    expect(summarize90Days([buildSeries('de', [200, 500], [120, 1000])]).bestSegments).toEqual([
      { start: subtractDays(90), end: NOW, amount: 1000 },
    ]);
  });

  it('have a gap while no store has stock', () => {
    const { bestSegments } = summarize90Days([
      buildSeries('de', [30, 1000], [20, null], [10, 1000]),
    ]);

    expect(bestSegments).toEqual([
      { start: subtractDays(30), end: subtractDays(20), amount: 1000 },
      { start: subtractDays(10), end: NOW, amount: 1000 },
    ]);
  });

  it('give the minimum of the stores’ prices on any day', () => {
    const pointsArbitrary = fc
      .uniqueArray(fc.tuple(fc.integer({ min: 1, max: 120 }), fc.option(priceArbitrary)), {
        selector: ([ageDays]) => ageDays,
      })
      .map((points) => points.sort(([firstAge], [secondAge]) => secondAge - firstAge));

    assertProperty(
      fc.property(pointsArbitrary, pointsArbitrary, fc.nat(89), (dePoints, frPoints, day) => {
        const summary = summarize90Days([
          buildSeries('de', ...dePoints),
          buildSeries('fr', ...frPoints),
        ]);
        fc.pre(typeof summary === 'object');
        const ageDays = day + 0.5;
        const prices = [dePoints, frPoints].map(
          (points) => points.filter(([pointAge]) => pointAge > ageDays).at(-1)?.[1] ?? Infinity,
        );

        const amount = findAmountAt(summary.bestSegments, subtractDays(ageDays));

        expect(amount ?? Infinity).toBe(Math.min(...prices));
      }),
    );
  });
});

describe('statistics', () => {
  it('weight the typical price by duration', () => {
    const series = [buildSeries('de', [90, 1000], [10, 700], [8, 800], [6, 900], [4, 1500])];

    expect(summarize90Days(series)).toMatchObject({ lowest: 700, typical: 1000, highest: 1500 });
  });

  it('ignore time out of stock', () => {
    const series = [buildSeries('de', [90, 700], [89, null], [5, 1000])];

    expect(summarize90Days(series).typical).toBe(1000);
  });
});

describe('conversion', () => {
  it('uses the current rate and the display currency', () => {
    expect(summarize90Days([buildSeries('uk', [30, 800])], { currency: 'PLN' })).toMatchObject({
      currency: 'PLN',
      lowest: 4000,
      isConverted: true,
    });
  });

  it('is not reported when the only other currency has no rate', () => {
    const series = [buildSeries('de', [30, 1000]), buildSeries('pl', [30, 100])];

    expect(summarize90Days(series, { rates: buildRates({}) })).toMatchObject({
      lowest: 1000,
      isConverted: false,
    });
  });

  it('needs no rates when all stores share a currency', () => {
    expect(summarize90Days([buildSeries('uk', [30, 800])], { rates: null })).toMatchObject({
      currency: 'GBP',
      lowest: 800,
    });
  });
});

describe('isLowestOfPeriod', () => {
  it('is true when the data covers the period and the price is at its minimum', () => {
    expect(summarize90Days([buildSeries('de', [90, 1000], [5, 800])]).isLowestOfPeriod).toBe(true);
  });

  it.each<[string, Point[]]>([
    [
      'the data is shorter than the period',
      [
        [89, 1000],
        [5, 800],
      ],
    ],
    [
      'the price was lower earlier',
      [
        [90, 700],
        [5, 800],
      ],
    ],
    ['the price has never changed', [[90, 800]]],
    [
      'the product is now out of stock',
      [
        [90, 1000],
        [5, 800],
        [1, null],
      ],
    ],
  ])('is false when %s', (_description, points) => {
    expect(summarize90Days([buildSeries('de', ...points)]).isLowestOfPeriod).toBe(false);
  });

  it.each([
    ['is hidden', { visibleStores: buildStores('de') }],
    ['has no rate', { rates: buildRates({}) }],
  ])('is false when the only store that covers the period %s', (_description, overrides) => {
    const series = [buildSeries('pl', [100, 9000]), buildSeries('de', [10, 1000], [5, 800])];

    expect(summarize90Days(series, overrides).isLowestOfPeriod).toBe(false);
  });
});

describe('results without a chart', () => {
  it('is noHistory without a series', () => {
    expect(summarizeHistory([], 90, buildContext())).toBe('noHistory');
  });

  it('is outOfStock when only a hidden store has a series', () => {
    const context = buildContext({ visibleStores: buildStores('de') });

    expect(summarizeHistory([buildSeries('uk', [30, 1000])], 90, context)).toBe('outOfStock');
  });

  it('is noHistory with less than a day of data', () => {
    expect(summarizeHistory([buildSeries('de', [0.9, 1000])], 90, buildContext())).toBe(
      'noHistory',
    );
  });

  it('is noRates for several currencies without rates', () => {
    const series = [buildSeries('de', [30, 1000]), buildSeries('uk', [30, 800])];

    expect(summarizeHistory(series, 90, buildContext({ rates: null }))).toBe('noRates');
  });

  it('is outOfStock when no store had stock in the period', () => {
    const series = [buildSeries('de', [60, 1000], [40, null])];

    expect(summarizeHistory(series, 30, buildContext())).toBe('outOfStock');
  });
});
