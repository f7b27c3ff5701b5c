import type { ComparableListing, ExchangeRates, Money, Store } from './catalog';
import { compareAmounts, computeDiscountPercent } from './conversion';
import { estimateDeliveredCost, estimateStoreCost } from './delivery';
import { getEarliestExpiry } from './freshness';
import {
  createPricedRow,
  isRankedRow,
  subtractTotals,
  type Conversion,
  type PricedRow,
  type RankedRow,
  type UnpricedRow,
} from './priceRows';
import { compareRows } from './rowOrder';
import type { PriceMode } from './settings';

export interface PricingContext {
  visibleStores: Store[];
  homeStoreId: string;
  currency: string;
  rates: ExchangeRates | null;
  priceMode: PriceMode;
  deliveryCountryCode: string;
  cardFeePercent: number;
  /** Null until the categories have loaded. */
  reducedVatCategoryIds: string[] | null;
  now: number;
}

interface Saving {
  /** At least 1. */
  percent: number;
  amount: Money;
  reference: RankedRow;
}

export interface Comparison {
  /** The mode of the rows: 'store' also when no delivered estimate is complete. */
  priceMode: PriceMode;
  /** Ranked rows cheapest first, then "from" prices, then rows without a rate. */
  pricedRows: PricedRow[];
  unpricedRows: UnpricedRow[];
  best: RankedRow | null;
  home: RankedRow | null;
  saving: Saving | null;
  /** A compared offer is past its `validUntil`, so no "Best price" mark or badge may show. */
  isExpired: boolean;
  /** No visible store has the product in stock, but another store does. */
  isOnlyInHiddenStores: boolean;
}

export function compareOffers(listing: ComparableListing, context: PricingContext): Comparison {
  const delivered = context.priceMode === 'delivered' ? compareDelivered(listing, context) : null;
  return delivered ?? compareInMode(listing, context, 'store');
}

/** Returns the store that is cheapest once delivered, when another is cheapest before delivery. */
export function findDeliveredWinner(
  listing: ComparableListing,
  context: PricingContext,
): Store | null {
  const storeBest = compareInMode(listing, context, 'store').best;
  const deliveredBest = compareDelivered(listing, context)?.best;
  return deliveredBest && deliveredBest.store !== storeBest?.store ? deliveredBest.store : null;
}

/** Returns null when no estimate is complete, or when it is unknown whether VAT is reduced. */
function compareDelivered(listing: ComparableListing, context: PricingContext): Comparison | null {
  if (context.reducedVatCategoryIds === null) return null;

  const comparison = compareInMode(listing, context, 'delivered');
  return comparison.pricedRows.some(isRankedRow) ? comparison : null;
}

function compareInMode(
  listing: ComparableListing,
  context: PricingContext,
  priceMode: PriceMode,
): Comparison {
  const availableOffers = listing.offers.filter((offer) => offer.available);
  const visibleOffers = availableOffers.filter(({ storeId }) => isStoreVisible(storeId, context));
  const conversion = selectConversion(
    visibleOffers.map((offer) => offer.currency),
    context,
  );
  const { pricedRows, unpricedRows } = createRows(
    { product: listing.product, offers: visibleOffers },
    context,
    priceMode,
    conversion,
  );
  const homeStore = context.visibleStores.find(({ id }) => id === context.homeStoreId);
  pricedRows.sort((first, second) => compareRows(first, second, homeStore));

  const rankedRows = pricedRows.filter(isRankedRow);
  const best = findBestRow(rankedRows, pricedRows);
  const home = rankedRows.find((row) => row.store.id === context.homeStoreId) ?? null;
  const reference = home ?? rankedRows.at(-1);
  return {
    priceMode,
    pricedRows,
    unpricedRows,
    best,
    home,
    saving: best && reference ? computeSaving(best, reference) : null,
    isExpired: getEarliestExpiry(visibleOffers) <= context.now,
    isOnlyInHiddenStores: visibleOffers.length === 0 && availableOffers.length > 0,
  };
}

export function isStoreVisible(storeId: string, { visibleStores }: PricingContext): boolean {
  return visibleStores.some(({ id }) => id === storeId);
}

/** Without rates, prices that share one currency are still comparable in that currency. */
export function selectConversion(
  priceCurrencies: string[],
  { rates, currency }: PricingContext,
): Conversion {
  if (rates) {
    return { rates: rates.rates, currency: currency in rates.rates ? currency : rates.base };
  }

  const [sharedCurrency] = priceCurrencies;
  if (sharedCurrency && priceCurrencies.every((other) => other === sharedCurrency)) {
    return { rates: { [sharedCurrency]: 1 }, currency: sharedCurrency };
  }
  return { rates: {}, currency };
}

function createRows(
  { product, offers }: ComparableListing,
  context: PricingContext,
  priceMode: PriceMode,
  conversion: Conversion,
): Pick<Comparison, 'pricedRows' | 'unpricedRows'> {
  const deliveryOptions = {
    countryCode: context.deliveryCountryCode,
    cardFeePercent: context.cardFeePercent,
    hasReducedVat: context.reducedVatCategoryIds?.includes(product.categoryId) ?? false,
    rates: conversion.rates,
  };
  const pricedRows: PricedRow[] = [];
  const unpricedRows: UnpricedRow[] = [];

  for (const store of context.visibleStores) {
    const offer = offers.find(({ storeId }) => storeId === store.id);
    if (!offer) {
      unpricedRows.push({ store, reason: 'unavailable' });
      continue;
    }
    const estimate =
      priceMode === 'store'
        ? estimateStoreCost(offer)
        : estimateDeliveredCost(offer, store, deliveryOptions);
    if (estimate) {
      pricedRows.push(createPricedRow(store, offer, estimate, conversion));
    } else {
      unpricedRows.push({ store, reason: 'undeliverable' });
    }
  }
  return { pricedRows, unpricedRows };
}

/** A "from" price below the cheapest ranked row could still win, so then no row is best. */
function findBestRow(rankedRows: RankedRow[], pricedRows: PricedRow[]): RankedRow | null {
  const [cheapest] = rankedRows;
  if (!cheapest) return null;

  const hasLowerFromPrice = pricedRows.some(
    (row) => row.value !== null && compareAmounts(row.value, cheapest.value) < 0,
  );
  return hasLowerFromPrice ? null : cheapest;
}

function computeSaving(best: RankedRow, reference: RankedRow): Saving | null {
  const percent = computeDiscountPercent(reference.value, best.value);
  return percent >= 1 ? { percent, amount: subtractTotals(reference, best), reference } : null;
}
