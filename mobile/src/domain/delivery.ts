import type { ComparableOffer, Customs, Destination, Store } from './catalog';
import { compareAmounts, convertMoney, type RateTable } from './conversion';
import { getNationalCurrency } from './countries';

type MissingCost = 'delivery' | 'duty' | 'taxes';

/** `amount` is in unrounded minor units of the offer's currency. */
export type CostPart =
  | { kind: 'storePrice' | 'delivery' | 'duty'; amount: number }
  | { kind: 'vat'; amount: number; storePercent: number; destinationPercent: number }
  | { kind: 'cardFee'; amount: number; percent: number };

export interface CostEstimate {
  parts: CostPart[];
  /** Unknown costs. While there is one, the sum of `parts` is only a "from" price. */
  missingCosts: MissingCost[];
  /** The store adjusts VAT, but the product's category usually has a reduced rate. */
  isVatAdjustmentSkipped: boolean;
}

export interface DeliveryOptions {
  countryCode: string;
  cardFeePercent: number;
  hasReducedVat: boolean;
  rates: RateTable;
}

export function sumParts(parts: CostPart[]): number {
  return parts.reduce((sum, part) => sum + part.amount, 0);
}

export function estimateStoreCost(offer: ComparableOffer): CostEstimate {
  return {
    parts: [{ kind: 'storePrice', amount: offer.price }],
    missingCosts: [],
    isVatAdjustmentSkipped: false,
  };
}

/** Returns null when `store` does not deliver to `options.countryCode`. */
export function estimateDeliveredCost(
  offer: ComparableOffer,
  store: Store,
  options: DeliveryOptions,
): CostEstimate | null {
  const destination = store.destinations.find((entry) => entry.countryCode === options.countryCode);
  if (destination?.delivers === false) return null;

  const estimate = estimateStoreCost(offer);
  if (store.countryCode !== options.countryCode) {
    addVatAdjustment(estimate, offer, store, destination, options);
  }
  addDelivery(estimate, offer, destination, options);
  addCardFee(estimate, offer, options);
  if (destination?.customs) addDuty(estimate, offer, store, destination.customs, options);
  return estimate;
}

function addVatAdjustment(
  estimate: CostEstimate,
  offer: ComparableOffer,
  store: Store,
  destination: Destination | undefined,
  options: DeliveryOptions,
): void {
  if (destination && !store.adjustsVat) return;
  if (!destination || store.vatPercent === undefined) {
    estimate.missingCosts.push('taxes');
    return;
  }
  if (options.hasReducedVat) {
    estimate.isVatAdjustmentSkipped = true;
    return;
  }
  if (store.vatPercent === destination.vatPercent) return;

  const adjustedPrice =
    removeVat(offer.price, store.vatPercent) * (1 + destination.vatPercent / 100);
  estimate.parts.push({
    kind: 'vat',
    amount: adjustedPrice - offer.price,
    storePercent: store.vatPercent,
    destinationPercent: destination.vatPercent,
  });
}

function addDelivery(
  estimate: CostEstimate,
  offer: ComparableOffer,
  destination: Destination | undefined,
  options: DeliveryOptions,
): void {
  const tariff = destination?.tariff;
  const isFree = tariff?.freeFrom !== undefined && offer.price >= tariff.freeFrom;
  const amount = offer.shipping?.[options.countryCode] ?? (isFree ? 0 : tariff?.price);
  if (amount === undefined) {
    estimate.missingCosts.push('delivery');
    return;
  }
  estimate.parts.push({ kind: 'delivery', amount });
}

/** The card is taken to be in the delivery country's currency, so the display currency has no effect. */
function addCardFee(
  estimate: CostEstimate,
  offer: ComparableOffer,
  { cardFeePercent, countryCode }: DeliveryOptions,
): void {
  if (cardFeePercent === 0 || offer.currency === getNationalCurrency(countryCode)) return;

  estimate.parts.push({
    kind: 'cardFee',
    amount: (sumParts(estimate.parts) * cardFeePercent) / 100,
    percent: cardFeePercent,
  });
}

function addDuty(
  estimate: CostEstimate,
  offer: ComparableOffer,
  store: Store,
  { threshold, flatCharge }: Customs,
  { hasReducedVat, rates }: DeliveryOptions,
): void {
  // A reduced or unknown VAT rate can be 0, so the gross price is then the only safe bound.
  const netPrice = removeVat(offer.price, hasReducedVat ? 0 : (store.vatPercent ?? 0));
  const limit = threshold ? convertMoney(threshold, offer.currency, rates) : null;
  const charge = flatCharge ? convertMoney(flatCharge, offer.currency, rates) : null;
  if (limit === null || charge === null || compareAmounts(netPrice, limit) > 0) {
    estimate.missingCosts.push('duty');
    return;
  }
  estimate.parts.push({ kind: 'duty', amount: charge });
}

function removeVat(grossPrice: number, vatPercent: number): number {
  return grossPrice / (1 + vatPercent / 100);
}
