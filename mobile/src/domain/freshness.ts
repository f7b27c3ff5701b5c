import type { ComparableOffer } from './catalog';
import { MINUTE_MS } from './time';

export const OFFER_CACHE_LIFETIME_MS = 30 * MINUTE_MS;

/** Returns the first `validUntil` of the available offers, or Infinity when there is none. */
export function getEarliestExpiry(offers: ComparableOffer[]): number {
  return offers.reduce(
    (earliest, offer) =>
      offer.available ? Math.min(earliest, Date.parse(offer.validUntil)) : earliest,
    Infinity,
  );
}

/** Returns for how many milliseconds after `receivedAt` the offers may be shown without a request. */
export function getOfferLifetime(offers: ComparableOffer[], receivedAt: number): number {
  return Math.max(0, Math.min(OFFER_CACHE_LIFETIME_MS, getEarliestExpiry(offers) - receivedAt));
}
