import * as fc from 'fast-check';

import {
  assertProperty,
  currencyArbitrary,
  priceArbitrary,
  ratesArbitrary,
} from '../../test/arbitraries';
import { buildRates } from '../../test/builders';
import {
  areRatesOutdated,
  compareAmounts,
  computeDiscountPercent,
  convertMoney,
  roundHalfUp,
} from './conversion';

describe('convertMoney', () => {
  const rates = { EUR: 1, GBP: 0.8, PLN: 4 };

  it('divides by the source rate and multiplies by the target rate', () => {
    expect(convertMoney({ amount: 1000, currency: 'GBP' }, 'PLN', rates)).toBe(5000);
  });

  it('does not round', () => {
    expect(convertMoney({ amount: 999, currency: 'PLN' }, 'EUR', rates)).toBe(249.75);
  });

  it('needs no rate within one currency', () => {
    expect(convertMoney({ amount: 999, currency: 'SEK' }, 'SEK', {})).toBe(999);
  });

  it('returns null when the source currency has no rate', () => {
    expect(convertMoney({ amount: 999, currency: 'BGN' }, 'EUR', rates)).toBeNull();
  });

  it('returns null when the target currency has no rate', () => {
    expect(convertMoney({ amount: 999, currency: 'EUR' }, 'BGN', rates)).toBeNull();
  });

  it('returns an equal amount after any round trip', () => {
    assertProperty(
      fc.property(
        priceArbitrary,
        currencyArbitrary,
        currencyArbitrary,
        ratesArbitrary,
        (amount, source, target, table) => {
          const converted = convertMoney({ amount, currency: source }, target, table.rates)!;
          const restored = convertMoney(
            { amount: converted, currency: target },
            source,
            table.rates,
          )!;

          expect(compareAmounts(restored, amount)).toBe(0);
        },
      ),
    );
  });
});

describe('compareAmounts', () => {
  it('treats floating-point noise as a tie', () => {
    expect(compareAmounts(0.1 + 0.2, 0.3)).toBe(0);
  });

  it('orders amounts that differ by a fraction of a minor unit', () => {
    expect(compareAmounts(1000, 1000.001)).toBeLessThan(0);
  });
});

describe('roundHalfUp', () => {
  it.each([
    [100.49, 100],
    [100.5, 101],
  ])('rounds %d to %d', (value, expected) => {
    expect(roundHalfUp(value)).toBe(expected);
  });

  it('rounds up a half that floating-point noise has lowered', () => {
    expect(roundHalfUp(1.005 * 100)).toBe(101);
  });
});

describe('computeDiscountPercent', () => {
  it.each([
    [10_000, 7500, 25],
    [10_000, 9951, 0],
    [10_000, 9950, 1],
    [10_000, 8550, 15],
  ])('from %d to %d is %d percent', (reference, price, expected) => {
    expect(computeDiscountPercent(reference, price)).toBe(expected);
  });
});

describe('areRatesOutdated', () => {
  const rates = { ...buildRates(), date: '2027-01-08' };

  it('is false until the end of the seventh day after the date', () => {
    expect(areRatesOutdated(rates, Date.parse('2027-01-15T23:59:59Z'))).toBe(false);
  });

  it('is true from the eighth day, also when the rates were just fetched', () => {
    const fetchedAt = '2027-01-16T00:00:00Z';

    expect(areRatesOutdated({ ...rates, fetchedAt }, Date.parse(fetchedAt))).toBe(true);
  });
});
