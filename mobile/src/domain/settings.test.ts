import * as fc from 'fast-check';

import { assertProperty } from '../../test/arbitraries';
import { buildRates, buildStores } from '../../test/builders';
import {
  createDefaultSettings,
  getDefaultCurrency,
  listSelectableCurrencies,
  parseCardFeePercent,
  selectVisibleStores,
} from './settings';

describe('createDefaultSettings', () => {
  it('takes the first supported device language', () => {
    expect(createDefaultSettings(['sv', 'pl', 'de']).language).toBe('pl');
  });

  it('falls back to English', () => {
    expect(createDefaultSettings(['sv']).language).toBe('en');
  });

  it('compares store prices, with no card fee and delivery to the home market', () => {
    expect(createDefaultSettings([])).toMatchObject({
      priceMode: 'store',
      cardFeePercent: 0,
      deliveryCountryCode: null,
    });
  });
});

describe('getDefaultCurrency', () => {
  it.each([
    ['GB', 'GBP'],
    ['PL', 'PLN'],
    ['DE', 'EUR'],
    ['SE', 'EUR'],
  ])('for %s is %s', (countryCode, expected) => {
    expect(getDefaultCurrency(countryCode)).toBe(expected);
  });
});

describe('listSelectableCurrencies', () => {
  it('lists only supported currencies that have a rate', () => {
    expect(listSelectableCurrencies(buildRates({ CHF: 0.93, JPY: 170 }))).toEqual(['EUR', 'CHF']);
  });

  it('lists all 13 currencies before rates have loaded', () => {
    expect(listSelectableCurrencies(null)).toHaveLength(13);
  });
});

describe('selectVisibleStores', () => {
  const activeStores = buildStores('de', 'fr');

  it('omits hidden stores', () => {
    expect(selectVisibleStores(activeStores, ['de'])).toEqual(buildStores('fr'));
  });

  it('returns all active stores when each of them is hidden', () => {
    expect(selectVisibleStores(activeStores, ['de', 'fr'])).toEqual(buildStores('de', 'fr'));
  });
});

describe('parseCardFeePercent', () => {
  it.each([
    ['1.75', 1.75],
    ['1,75', 1.75],
    [' 2 ', 2],
    [',5', 0.5],
    ['2.', 2],
    ['10', 10],
    ['', 0],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseCardFeePercent(text)).toBe(expected);
  });

  it.each(['10.01', '-1', '1.234', '1e0', '1,2,3', '.', 'two'])('rejects "%s"', (text) => {
    expect(parseCardFeePercent(text)).toBeNull();
  });

  it('reads any valid fee as Polish formats it', () => {
    assertProperty(
      fc.property(fc.nat(1000), (hundredths) => {
        const percent = hundredths / 100;

        expect(parseCardFeePercent(percent.toLocaleString('pl'))).toBe(percent);
      }),
    );
  });
});
