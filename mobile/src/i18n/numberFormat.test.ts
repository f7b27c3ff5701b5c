import { createNumberFormat } from './numberFormat';

const english = createNumberFormat('en-GB');

describe('formatMoney', () => {
  it.each([
    ['en-GB', '€12,345.60'],
    ['de', '12.345,60\u00a0€'],
    ['fr', '12\u202f345,60\u00a0€'],
    ['it', '12.345,60\u00a0€'],
    ['es', '12.345,60\u00a0€'],
    ['pl', '12\u00a0345,60\u00a0€'],
    ['nl', '€\u00a012.345,60'],
  ])('follows the %s locale', (locale, expected) => {
    const text = createNumberFormat(locale).formatMoney({ amount: 1_234_560, currency: 'EUR' });

    expect(text).toBe(expected);
  });

  it('writes PLN as zł in Polish', () => {
    const text = createNumberFormat('pl').formatMoney({ amount: 4999, currency: 'PLN' });

    expect(text).toBe('49,99\u00a0zł');
  });

  it('shows two decimals for a currency that usually has none', () => {
    expect(english.formatMoney({ amount: 150_050, currency: 'ISK' })).toBe('ISK\u00a01,500.50');
  });

  it('rounds up a half cent that floating-point noise has lowered', () => {
    expect(english.formatMoney({ amount: 4234.49999999, currency: 'EUR' })).toBe('€42.35');
  });
});

describe('formatSignedMoney', () => {
  it.each([
    [250, '+€2.50'],
    [-250, '−€2.50'],
    [0, '€0.00'],
  ])('writes %d as %s', (amount, expected) => {
    expect(english.formatSignedMoney({ amount, currency: 'EUR' })).toBe(expected);
  });
});

describe('formatAxisMoney', () => {
  it.each([
    [2500, '€25'],
    [2550, '€25.50'],
  ])('writes %d as %s', (amount, expected) => {
    expect(english.formatAxisMoney({ amount, currency: 'EUR' })).toBe(expected);
  });
});

describe('percentages and decimals', () => {
  const german = createNumberFormat('de');

  it('keeps the fraction of a percentage', () => {
    expect(german.formatPercent(25.5)).toBe('25,5\u00a0%');
  });

  it('writes a discount with a minus sign', () => {
    expect(english.formatDiscount(23)).toBe('−23%');
  });

  it('writes a decimal with the locale’s separator', () => {
    expect(german.formatDecimal(1.75)).toBe('1,75');
  });
});
