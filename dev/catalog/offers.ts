import { fixedTerms } from './fixedTerms';
import { generateTerms } from './generateTerms';
import { readProducts } from './readProducts';
import { demoStores } from './stores';
import type { DemoOffer, DemoProduct } from './types';

function createProductOffers(product: DemoProduct): DemoOffer[] {
  const termsByStoreId = fixedTerms[product.barcode] ?? generateTerms(product);
  return demoStores.flatMap((store) => {
    const terms = termsByStoreId[store.id];
    return terms ? [{ ...terms, product, store }] : [];
  });
}

export function createOffers(): DemoOffer[] {
  return readProducts().flatMap(createProductOffers);
}
