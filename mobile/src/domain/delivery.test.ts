import { buildDestination, buildOffer, buildRates, buildStore } from '../../test/builders';
import type { Destination, Offer, Store } from './catalog';
import { estimateDeliveredCost, type CostEstimate, type DeliveryOptions } from './delivery';

const FREE_DELIVERY = { price: 0 };

function estimateCost(offer: Offer, store: Store, overrides: Partial<DeliveryOptions> = {}) {
  return estimateDeliveredCost(offer, store, {
    countryCode: 'DE',
    cardFeePercent: 0,
    hasReducedVat: false,
    rates: buildRates().rates,
    ...overrides,
  });
}

function findAmount(estimate: CostEstimate | null, kind: string) {
  return estimate?.parts.find((part) => part.kind === kind)?.amount;
}

describe('VAT', () => {
  const offer = buildOffer('se', 12_500);
  const destinations = [buildDestination({ vatPercent: 19, tariff: FREE_DELIVERY })];
  const adjustingStore = buildStore('se', { adjustsVat: true, destinations });

  it('moves from the store rate to the destination rate', () => {
    expect(estimateCost(offer, adjustingStore)?.parts).toContainEqual({
      kind: 'vat',
      amount: expect.closeTo(-600),
      storePercent: 25,
      destinationPercent: 19,
    });
  });

  it('is not adjusted by a store that charges one gross price', () => {
    const store = buildStore('se', { adjustsVat: false, destinations });

    expect(findAmount(estimateCost(offer, store), 'vat')).toBeUndefined();
  });

  it('is not adjusted between equal rates', () => {
    const store = { ...adjustingStore, vatPercent: 19 };

    expect(findAmount(estimateCost(offer, store), 'vat')).toBeUndefined();
  });

  it('is reported as skipped for a category with a reduced rate', () => {
    const estimate = estimateCost(offer, adjustingStore, { hasReducedVat: true });

    expect(findAmount(estimate, 'vat')).toBeUndefined();
    expect(estimate?.isVatAdjustmentSkipped).toBe(true);
  });

  it('is unknown when an adjusting store has no configured rate', () => {
    const store = { ...adjustingStore, vatPercent: undefined };

    expect(estimateCost(offer, store)?.missingCosts).toEqual(['taxes']);
  });

  it('is unknown for a foreign country that is not configured', () => {
    const shippedOffer = buildOffer('de', 1000, { shipping: { CH: 900 } });
    const estimate = estimateCost(shippedOffer, buildStore('de'), { countryCode: 'CH' });

    expect(estimate?.missingCosts).toEqual(['taxes']);
  });

  it('needs no configuration within the store’s own country', () => {
    const shippedOffer = buildOffer('de', 1000, { shipping: { DE: 300 } });
    const store = buildStore('de', { vatPercent: undefined, destinations: [] });

    expect(estimateCost(shippedOffer, store)?.missingCosts).toEqual([]);
  });
});

describe('delivery', () => {
  const store = buildStore('fr', {
    destinations: [buildDestination({ tariff: { price: 599, freeFrom: 5000 } })],
  });

  it('costs the tariff below the free-delivery threshold', () => {
    expect(findAmount(estimateCost(buildOffer('fr', 4999), store), 'delivery')).toBe(599);
  });

  it('is free from the threshold', () => {
    expect(findAmount(estimateCost(buildOffer('fr', 5000), store), 'delivery')).toBe(0);
  });

  it('prefers the feed’s cost to the tariff and its threshold', () => {
    const offer = buildOffer('fr', 9000, { shipping: { DE: 2500 } });

    expect(findAmount(estimateCost(offer, store), 'delivery')).toBe(2500);
  });

  it('takes a feed cost of 0 as free', () => {
    const offer = buildOffer('fr', 1000, { shipping: { DE: 0 } });

    expect(findAmount(estimateCost(offer, store), 'delivery')).toBe(0);
  });

  it('ignores the feed’s cost for another country', () => {
    const offer = buildOffer('fr', 1000, { shipping: { FR: 0 } });

    expect(findAmount(estimateCost(offer, store), 'delivery')).toBe(599);
  });

  it('is unknown, not zero, without a feed cost or a tariff', () => {
    expect(estimateCost(buildOffer('fr', 1000), buildStore('fr'))).toMatchObject({
      parts: [{ kind: 'storePrice', amount: 1000 }],
      missingCosts: ['delivery'],
    });
  });

  it('gives no estimate for an excluded country, also with a feed cost', () => {
    const offer = buildOffer('fr', 1000, { shipping: { DE: 500 } });
    const destinations = [buildDestination({ delivers: false })];

    expect(estimateCost(offer, buildStore('fr', { destinations }))).toBeNull();
  });
});

describe('duty', () => {
  // €150 is £120 before VAT and £144 with it. €3 is £2.40.
  const threshold = { amount: 15_000, currency: 'EUR' };
  const flatCharge = { amount: 300, currency: 'EUR' };

  function buildUkStore(customs: Destination['customs']) {
    return buildStore('uk', {
      destinations: [buildDestination({ tariff: { price: 1000 }, customs })],
    });
  }

  const store = buildUkStore({ threshold, flatCharge });

  it('is the flat charge up to the threshold, measured before VAT and delivery', () => {
    expect(findAmount(estimateCost(buildOffer('uk', 14_400), store), 'duty')).toBe(240);
  });

  it('is unknown above the threshold', () => {
    expect(estimateCost(buildOffer('uk', 14_401), store)?.missingCosts).toEqual(['duty']);
  });

  it('compares the gross price for a category with a reduced rate', () => {
    const estimate = estimateCost(buildOffer('uk', 12_001), store, { hasReducedVat: true });

    expect(estimate?.missingCosts).toEqual(['duty']);
  });

  it('is known when the flat charge is 0', () => {
    const dutyFreeStore = buildUkStore({ threshold, flatCharge: { ...flatCharge, amount: 0 } });

    expect(findAmount(estimateCost(buildOffer('uk', 1000), dutyFreeStore), 'duty')).toBe(0);
  });

  it.each([
    ['a flat charge', { threshold }],
    ['a threshold', { flatCharge }],
  ])('is unknown without %s', (_description, customs) => {
    const estimate = estimateCost(buildOffer('uk', 1000), buildUkStore(customs));

    expect(estimate?.missingCosts).toEqual(['duty']);
  });

  it('is unknown without a rate for the threshold', () => {
    const estimate = estimateCost(buildOffer('uk', 1000), store, { rates: { GBP: 1 } });

    expect(estimate?.missingCosts).toEqual(['duty']);
  });

  it('does not apply without a customs border', () => {
    const estimate = estimateCost(buildOffer('uk', 90_000), buildUkStore(undefined));

    expect(estimate?.missingCosts).toEqual([]);
  });
});

describe('card fee', () => {
  const polishOffer = buildOffer('pl', 9000, { shipping: { DE: 1000, PL: 0 } });

  it('applies to the price and the delivery in a foreign currency', () => {
    const estimate = estimateCost(polishOffer, buildStore('pl'), { cardFeePercent: 2 });

    expect(estimate?.parts).toContainEqual({ kind: 'cardFee', amount: 200, percent: 2 });
  });

  it('does not apply in the currency of the delivery country', () => {
    const options = { cardFeePercent: 2, countryCode: 'PL' };

    expect(
      findAmount(estimateCost(polishOffer, buildStore('pl'), options), 'cardFee'),
    ).toBeUndefined();
  });

  it('has no part at 0%', () => {
    expect(findAmount(estimateCost(polishOffer, buildStore('pl')), 'cardFee')).toBeUndefined();
  });
});
