import type { Store } from './catalog';
import { compareAmounts } from './conversion';
import type { PricedRow } from './priceRows';

/**
 * Sorts complete rows first, then "from" prices, then rows without a rate, each cheapest first.
 * Ties go to `homeStore`, then to the store id.
 */
export function compareRows(first: PricedRow, second: PricedRow, homeStore?: Store): number {
  return (
    getSortGroup(first) - getSortGroup(second) ||
    comparePrices(first, second, homeStore?.currency) ||
    compareCodes(first.store.id, second.store.id, homeStore?.id)
  );
}

function getSortGroup(row: PricedRow): number {
  if (row.value === null) return 2;
  return row.missingCosts.length > 0 ? 1 : 0;
}

/** Rows without a rate are comparable only within their currency. */
function comparePrices(first: PricedRow, second: PricedRow, homeCurrency?: string): number {
  if (first.value !== null && second.value !== null) {
    return compareAmounts(first.value, second.value);
  }
  return (
    compareCodes(first.total.currency, second.total.currency, homeCurrency) ||
    first.total.amount - second.total.amount
  );
}

/** Sorts `preferredCode` first, and the others alphabetically. */
function compareCodes(first: string, second: string, preferredCode?: string): number {
  if (first === second) return 0;
  if (first === preferredCode) return -1;
  if (second === preferredCode) return 1;
  return first < second ? -1 : 1;
}
