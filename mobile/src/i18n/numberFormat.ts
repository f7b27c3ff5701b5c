import memoize from 'lodash/memoize';

import type { Money } from '../domain/catalog';
import { roundHalfUp } from '../domain/conversion';

const MINUS_SIGN = '−';

export interface NumberFormat {
  /** Rounds a fractional amount as the price table does. */
  formatMoney(money: Money): string;
  /** Always has a sign, except for zero. */
  formatSignedMoney(money: Money): string;
  /** Omits the decimals of a whole amount, for chart axes. */
  formatAxisMoney(money: Money): string;
  formatPercent(percent: number): string;
  formatDiscount(percent: number): string;
  formatDecimal(value: number): string;
}

export function createNumberFormat(locale: string): NumberFormat {
  const createCurrencyFormat = (currency: string, digits: number): Intl.NumberFormat =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  // Constructing an Intl.NumberFormat is slow on Hermes.
  const getExactFormat = memoize((currency: string) => createCurrencyFormat(currency, 2));
  const getWholeFormat = memoize((currency: string) => createCurrencyFormat(currency, 0));
  const percentFormat = new Intl.NumberFormat(locale, {
    style: 'percent',
    maximumFractionDigits: 2,
  });

  function formatMoney({ amount, currency }: Money): string {
    return getExactFormat(currency).format(roundHalfUp(amount) / 100);
  }

  function formatPercent(percent: number): string {
    return percentFormat.format(percent / 100);
  }

  return {
    formatMoney,
    formatPercent,
    // Hermes lacks `signDisplay`.
    formatSignedMoney({ amount, currency }) {
      const text = formatMoney({ amount: Math.abs(amount), currency });
      if (amount === 0) return text;
      return (amount < 0 ? MINUS_SIGN : '+') + text;
    },
    formatAxisMoney: (money) =>
      money.amount % 100 === 0
        ? getWholeFormat(money.currency).format(money.amount / 100)
        : formatMoney(money),
    formatDiscount: (percent) => MINUS_SIGN + formatPercent(percent),
    formatDecimal: (value) => value.toLocaleString(locale),
  };
}
