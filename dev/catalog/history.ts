import { roundToShopPrice } from './prices';
import { SeededRandom } from './random';
import type { DemoOffer } from './types';

interface PriceChange {
  daysAgo: number;
  /** Null while the offer is out of stock. */
  price: number | null;
}

interface Range {
  minimum: number;
  maximum: number;
}

const historyDays: Range = { minimum: 120, maximum: 360 };
const priceDurationDays: Range = { minimum: 7, maximum: 26 };
const outOfStockDays: Range = { minimum: 3, maximum: 9 };
// Older than the 7 days in which a drop makes a Hot Deal.
const stablePriceDays: Range = { minimum: 10, maximum: 30 };
const usualPriceFactor: Range = { minimum: 0.94, maximum: 1.12 };
const priceFactorBeforeDrop: Range = { minimum: 1, maximum: 1.1 };
const outOfStockProbability = 0.05;

function pickNumber(range: Range, random: SeededRandom): number {
  return random.nextNumber(range.minimum, range.maximum);
}

/** Returns the changes that lead to the offer's current state, newest first. */
function generateLatestChanges(offer: DemoOffer, random: SeededRandom): PriceChange[] {
  const { price, drop } = offer;
  if (drop) {
    const previousDaysAgo = drop.daysAgo + pickNumber(priceDurationDays, random);
    return [
      { daysAgo: drop.daysAgo, price },
      { daysAgo: previousDaysAgo, price: drop.previousPrice },
    ];
  }
  const stableChange = { daysAgo: pickNumber(stablePriceDays, random), price };
  if (offer.isOutOfStock) {
    return [{ daysAgo: pickNumber(outOfStockDays, random), price: null }, stableChange];
  }
  return [stableChange];
}

function generateEarlierPrice(offer: DemoOffer, random: SeededRandom): number {
  const { price, drop, store } = offer;
  if (!drop) {
    return roundToShopPrice(price * pickNumber(usualPriceFactor, random), store);
  }
  const amount = drop.previousPrice * pickNumber(priceFactorBeforeDrop, random);
  return Math.max(drop.previousPrice, roundToShopPrice(amount, store));
}

/** Returns the offer's price changes, oldest first. The last one is its current state. */
export function generateHistory(offer: DemoOffer): PriceChange[] {
  if (offer.isNew) {
    return [{ daysAgo: 0, price: offer.price }];
  }
  const dayCount = pickNumber(historyDays, new SeededRandom(`history:${offer.product.barcode}`));
  const random = new SeededRandom(`history:${offer.product.barcode}:${offer.store.id}`);
  const changes = generateLatestChanges(offer, random);

  let daysAgo = Math.max(...changes.map((change) => change.daysAgo));
  while (daysAgo < dayCount) {
    if (random.nextBoolean(outOfStockProbability)) {
      daysAgo += pickNumber(outOfStockDays, random);
      changes.push({ daysAgo, price: null });
    }
    daysAgo += pickNumber(priceDurationDays, random);
    changes.push({ daysAgo, price: generateEarlierPrice(offer, random) });
  }

  changes.reverse();
  return changes.filter((change, index) => change.price !== changes[index - 1]?.price);
}
