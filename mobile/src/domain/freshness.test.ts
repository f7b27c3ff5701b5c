import { buildOffer } from '../../test/builders';
import { getOfferLifetime } from './freshness';
import { MINUTE_MS } from './time';

describe('getOfferLifetime', () => {
  const receivedAt = Date.parse('2027-01-10T12:00:00Z');

  it('is 30 minutes for offers that are valid for longer', () => {
    const offers = [buildOffer('de', 1000, { validUntil: '2027-01-10T13:00:00Z' })];

    expect(getOfferLifetime(offers, receivedAt)).toBe(30 * MINUTE_MS);
  });

  it('is 30 minutes without offers', () => {
    expect(getOfferLifetime([], receivedAt)).toBe(30 * MINUTE_MS);
  });

  it('ends at the earliest validUntil', () => {
    const offers = [
      buildOffer('de', 1000, { validUntil: '2027-01-10T12:20:00Z' }),
      buildOffer('fr', 1000, { validUntil: '2027-01-10T12:05:00Z' }),
    ];

    expect(getOfferLifetime(offers, receivedAt)).toBe(5 * MINUTE_MS);
  });

  it('is 0 for an offer that arrived expired', () => {
    const offers = [buildOffer('de', 1000, { validUntil: '2027-01-10T11:00:00Z' })];

    expect(getOfferLifetime(offers, receivedAt)).toBe(0);
  });

  it('ignores the validUntil of an unavailable offer', () => {
    const offers = [
      buildOffer('de', 1000, { available: false, validUntil: '2027-01-01T00:00:00Z' }),
    ];

    expect(getOfferLifetime(offers, receivedAt)).toBe(30 * MINUTE_MS);
  });
});
