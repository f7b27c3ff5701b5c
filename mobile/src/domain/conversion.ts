import type { ExchangeRates, Money } from './catalog';
import { DAY_MS } from './time';

export const BASE_CURRENCY = 'EUR';

const MAX_RATES_AGE_DAYS = 7;
/** Far below one minor unit, and far above the error of double arithmetic on prices. */
const FLOAT_TOLERANCE = 1e-6;

/** Units of each currency per unit of a common base. */
export type RateTable = Record<string, number>;

/** Returns unrounded minor units of the table's base, or null when the currency has no rate. */
export function convertToBase(money: Money, rates: RateTable): number | null {
  const rate = rates[money.currency];
  return rate === undefined ? null : money.amount / rate;
}

/** Returns unrounded minor units of `currency`, or null when either currency has no rate. */
export function convertMoney(money: Money, currency: string, rates: RateTable): number | null {
  if (money.currency === currency) return money.amount;

  const baseAmount = convertToBase(money, rates);
  const targetRate = rates[currency];
  return baseAmount === null || targetRate === undefined ? null : baseAmount * targetRate;
}

/** A sort comparator for which floating-point noise is a tie. */
export function compareAmounts(first: number, second: number): number {
  return Math.abs(first - second) < FLOAT_TOLERANCE ? 0 : first - second;
}

/** Rounds to an integer; a half that floating-point noise has lowered still rounds up. */
export function roundHalfUp(value: number): number {
  return Math.floor(value + 0.5 + FLOAT_TOLERANCE);
}

export function computeDiscountPercent(reference: number, price: number): number {
  return roundHalfUp(((reference - price) / reference) * 100);
}

export function areRatesOutdated(rates: ExchangeRates, now: number): boolean {
  return Math.floor((now - Date.parse(rates.date)) / DAY_MS) > MAX_RATES_AGE_DAYS;
}
