import { convertToShopPrice, roundToShopPrice } from './prices';
import { SeededRandom } from './random';
import { demoStores } from './stores';
import type { DemoProduct, DemoStore, OfferTerms, PriceDrop, TermsByStoreId } from './types';

const probabilities = {
  nicheProduct: 0.2,
  storeListing: 0.85,
  recentDrop: 0.31,
  dropIsSale: 0.5,
  outOfStock: 0.06,
  feedShipping: 0.12,
};

/** Always includes an English-language store, so that every product has an English title. */
function selectStores(isNiche: boolean, random: SeededRandom): DemoStore[] {
  const shuffledStores = random.shuffleItems(demoStores);
  const stores = isNiche
    ? shuffledStores.slice(0, random.nextBoolean(0.3) ? 2 : 3)
    : shuffledStores.filter(() => random.nextBoolean(probabilities.storeListing));
  return stores.some((store) => store.language === 'en') ? stores : selectStores(isNiche, random);
}

function generateRecentDrop(price: number, store: DemoStore, random: SeededRandom): PriceDrop {
  return {
    previousPrice: roundToShopPrice(price * random.nextNumber(1.09, 1.18), store),
    daysAgo: random.nextNumber(1, 3),
    isSale: random.nextBoolean(probabilities.dropIsSale),
  };
}

function generateShipping(store: DemoStore, random: SeededRandom): Record<string, number> {
  const foreignCost = convertToShopPrice(random.nextNumber(3_00, 9_00), store);
  return { DE: foreignCost, FR: foreignCost, [store.countryCode]: 0 };
}

function generateCheapestTerms(
  product: DemoProduct,
  store: DemoStore,
  mayDrop: boolean,
  random: SeededRandom,
): OfferTerms {
  const price = convertToShopPrice(product.typicalPrice * random.nextNumber(0.7, 0.9), store);
  const hasDrop = mayDrop && random.nextBoolean(probabilities.recentDrop);
  return { price, drop: hasDrop ? generateRecentDrop(price, store, random) : undefined };
}

function generateRegularTerms(
  product: DemoProduct,
  store: DemoStore,
  random: SeededRandom,
): OfferTerms {
  const hasShipping = random.nextBoolean(probabilities.feedShipping);
  return {
    price: convertToShopPrice(product.typicalPrice * random.nextNumber(0.92, 1.1), store),
    isOutOfStock: random.nextBoolean(probabilities.outOfStock),
    shipping: hasShipping ? generateShipping(store, random) : undefined,
  };
}

/** The barcode is the seed, so editing one product changes no other. */
export function generateTerms(product: DemoProduct): TermsByStoreId {
  const random = new SeededRandom(product.barcode);
  const isNiche = random.nextBoolean(probabilities.nicheProduct);
  return Object.fromEntries(
    selectStores(isNiche, random).map((store, index) => [
      store.id,
      index === 0
        ? generateCheapestTerms(product, store, !isNiche, random)
        : generateRegularTerms(product, store, random),
    ]),
  );
}
