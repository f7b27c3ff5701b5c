import mapValues from 'lodash/mapValues';
import truncate from 'lodash/truncate';

import type { ComparableOffer, Money, Product, ReceivedListing } from './catalog';
import { compareOffers, type PricingContext } from './comparison';
import { subtractTotals } from './priceRows';
import { SECOND_MS } from './time';

/** Two lines of a list row; the full title returns with the next response. */
const MAX_TITLE_LENGTH = 90;

/** An available offer. A tuple, because 1,500 snapshots must fit in Android's storage limit. */
export type CompactPrice = [
  storeId: string,
  price: number,
  currency: string,
  validUntilSeconds: number,
  shipping: Record<string, number>,
];

/** Enough of a listing to render and compare it offline, without offer URLs. */
export interface Snapshot {
  product: Product;
  prices: CompactPrice[];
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
    prices: offers.filter((offer) => offer.available).map(compactOffer),
    receivedAt,
  };
}

export function expandSnapshot({ product, prices, receivedAt }: Snapshot): ReceivedListing {
  return { listing: { product, offers: prices.map(expandPrice) }, receivedAt };
}

/**
 * Returns the change of the best store price since `savedPrices`, or null when there is none.
 * Both sides use today's rates and visible stores, so a change of either is no price change.
 */
export function computePriceChange(
  savedPrices: CompactPrice[],
  snapshot: Snapshot,
  context: PricingContext,
): Money | null {
  const [savedBest, currentBest] = [savedPrices, snapshot.prices].map(
    (prices) =>
      compareOffers(
        { product: snapshot.product, offers: prices.map(expandPrice) },
        { ...context, priceMode: 'store' },
      ).best,
  );
  if (!savedBest || savedBest.total.currency !== currentBest?.total.currency) return null;

  const change = subtractTotals(currentBest, savedBest);
  return change.amount === 0 ? null : change;
}

function truncateTitle(title: string): string {
  return truncate(title, { length: MAX_TITLE_LENGTH, omission: '…' });
}

function compactOffer(offer: ComparableOffer): CompactPrice {
  const validUntilSeconds = Math.floor(Date.parse(offer.validUntil) / SECOND_MS);
  return [offer.storeId, offer.price, offer.currency, validUntilSeconds, offer.shipping ?? {}];
}

function expandPrice(compactPrice: CompactPrice): ComparableOffer {
  const [storeId, price, currency, validUntilSeconds, shipping] = compactPrice;
  const validUntil = new Date(validUntilSeconds * SECOND_MS).toISOString();
  return { storeId, price, currency, available: true, validUntil, shipping };
}
