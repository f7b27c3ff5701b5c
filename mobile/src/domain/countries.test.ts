import { getNationalCurrency } from './countries';

describe('getNationalCurrency', () => {
  it.each([
    ['GB', 'GBP'],
    ['SE', 'SEK'],
    ['BG', 'EUR'],
  ])('for %s is %s', (countryCode, expected) => {
    expect(getNationalCurrency(countryCode)).toBe(expected);
  });

  it('is null outside Europe', () => {
    expect(getNationalCurrency('US')).toBeNull();
  });
});
