import mapValues from 'lodash/mapValues';
import truncate from 'lodash/truncate';

import type { ComparableOffer, Money, Product, ReceivedListing } from './catalog';
import { isStoreVisible, selectConversion, type PricingContext } from './comparison';
import { convertMoney, roundHalfUp } from './conversion';
import { SECOND_MS } from './time';

/** Two lines of a list row; the full title returns with the next response. */
const MAX_TITLE_LENGTH = 80;

// Prices are tuples, because the field names would double the size of 1,500 stored records.
export type StorePrice = [storeId: string, price: number, currency: string];

/** An available offer. */
export type CompactOffer = [
  ...StorePrice,
  validUntilSeconds: number,
  shipping: Record<string, number>,
];

/** Enough of a listing to render and compare it offline, without offer URLs. */
export interface Snapshot {
  product: Product;
  offers: CompactOffer[];
  receivedAt: number;
}

export function createSnapshot({ listing, receivedAt }: ReceivedListing): Snapshot {
  const { product, offers } = listing;
  return {
    product: {
      ...product,
      title: truncateTitle(product.title),
      titles: mapValues(product.titles, truncateTitle),
    },
    offers: offers.filter((offer) => offer.available).map(compactOffer),
    receivedAt,
  };
}

export function expandSnapshot({ product, offers, receivedAt }: Snapshot): ReceivedListing {
  return { listing: { product, offers: offers.map(expandOffer) }, receivedAt };
}

export function listStorePrices({ offers }: Snapshot): StorePrice[] {
  return offers.map(([storeId, price, currency]) => [storeId, price, currency]);
}

/**
 * Returns the change of the best store price since `savedPrices`, or null when there is none.
 * Both sides use today's rates and visible stores, so a change of either is no price change.
 */
export function computePriceChange(
  savedPrices: StorePrice[],
  snapshot: Snapshot,
  context: PricingContext,
): Money | null {
  const savedBest = findBestStorePrice(savedPrices, context);
  const currentBest = findBestStorePrice(listStorePrices(snapshot), context);
  if (!savedBest || savedBest.currency !== currentBest?.currency) return null;

  const amount = currentBest.amount - savedBest.amount;
  return amount === 0 ? null : { amount, currency: savedBest.currency };
}

function findBestStorePrice(prices: StorePrice[], context: PricingContext): Money | null {
  const visiblePrices = prices
    .filter(([storeId]) => isStoreVisible(storeId, context))
    .map(([, amount, currency]) => ({ amount, currency }));
  const { rates, currency } = selectConversion(
    visiblePrices.map((price) => price.currency),
    context,
  );
  const amounts = visiblePrices
    .filter((price) => price.currency in rates)
    .flatMap((price) => convertMoney(price, currency, rates) ?? []);
  return amounts.length > 0 ? { amount: roundHalfUp(Math.min(...amounts)), currency } : null;
}

function truncateTitle(title: string): string {
  return truncate(title, { length: MAX_TITLE_LENGTH, omission: '…' });
}

function compactOffer(offer: ComparableOffer): CompactOffer {
  const validUntilSeconds = Math.floor(Date.parse(offer.validUntil) / SECOND_MS);
  return [offer.storeId, offer.price, offer.currency, validUntilSeconds, offer.shipping ?? {}];
}

function expandOffer(offer: CompactOffer): ComparableOffer {
  const [storeId, price, currency, validUntilSeconds, shipping] = offer;
  const validUntil = new Date(validUntilSeconds * SECOND_MS).toISOString();
  return { storeId, price, currency, available: true, validUntil, shipping };
}
