import type { ComparableOffer, Money, Store } from './catalog';
import { convertMoney, convertToBase, roundHalfUp, type RateTable } from './conversion';
import { sumParts, type CostEstimate, type CostPart } from './delivery';

export interface PricedRow extends CostEstimate {
  store: Store;
  offer: ComparableOffer;
  /** Unrounded total in the rate table's base; null when the offer's currency has no rate. */
  value: number | null;
  /** The sum of `parts`, which are rounded and in this currency. */
  total: Money;
}

export interface RankedRow extends PricedRow {
  value: number;
}

export interface UnpricedRow {
  store: Store;
  reason: 'undeliverable' | 'unavailable';
}

export interface Conversion {
  rates: RateTable;
  currency: string;
}

export function createPricedRow(
  store: Store,
  offer: ComparableOffer,
  estimate: CostEstimate,
  conversion: Conversion,
): PricedRow {
  const { rates } = conversion;
  const factor = convertMoney({ amount: 1, currency: offer.currency }, conversion.currency, rates);
  const currency = factor === null ? offer.currency : conversion.currency;
  const parts = convertParts(estimate.parts, factor ?? 1);
  return {
    store,
    offer,
    parts,
    missingCosts: estimate.missingCosts,
    isVatAdjustmentSkipped: estimate.isVatAdjustmentSkipped,
    value: convertToBase({ amount: sumParts(estimate.parts), currency: offer.currency }, rates),
    total: { amount: sumParts(parts), currency },
  };
}

/**
 * Rounds the running total instead of each part, so the parts add up to the rounded total and
 * a cheaper row never displays a higher total.
 */
function convertParts(parts: CostPart[], factor: number): CostPart[] {
  let runningTotal = 0;
  return parts.map((part) => {
    const previousTotal = runningTotal;
    runningTotal += part.amount * factor;
    return { ...part, amount: roundHalfUp(runningTotal) - roundHalfUp(previousTotal) };
  });
}

/** A ranked row has a converted total with no unknown part. */
export function isRankedRow(row: PricedRow): row is RankedRow {
  return row.value !== null && row.missingCosts.length === 0;
}

/** Subtracts displayed totals, so the result adds up on screen. */
export function subtractTotals(row: PricedRow, other: PricedRow): Money {
  return { amount: row.total.amount - other.total.amount, currency: row.total.currency };
}
