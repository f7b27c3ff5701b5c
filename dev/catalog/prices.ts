import { demoRates } from './rates';
import type { DemoStore } from './types';

// All amounts are in minor units.
const centsByStoreId: Partial<Record<string, number>> = { fr: 90, it: 90, es: 95, nl: 95, se: 0 };
const defaultCents = 99;
const wholePriceMinimum = 150_00;
const roundToTensMinimum = 300_00;

/** Rounds to a price that the store would print, such as 24.99, 189.00 or 1299.00. */
export function roundToShopPrice(amount: number, store: DemoStore): number {
  if (amount >= roundToTensMinimum) {
    return Math.round(amount / 10_00) * 10_00 - 1_00;
  }
  if (amount >= wholePriceMinimum) {
    return Math.round(amount / 5_00) * 5_00 - 1_00;
  }
  return Math.floor(amount / 1_00) * 1_00 + (centsByStoreId[store.id] ?? defaultCents);
}

export function convertToShopPrice(euroCents: number, store: DemoStore): number {
  const rate = store.currency === 'EUR' ? 1 : demoRates[store.currency];
  return roundToShopPrice(euroCents * rate, store);
}
