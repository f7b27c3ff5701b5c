import type { DemoOffer, StoreCurrency } from './types';

const columns = [
  'id',
  'gtin',
  'title',
  'brand',
  'link',
  'image_link',
  'google_product_category',
  'availability',
  'price',
  'sale_price',
  'shipping(country:price)',
] as const;

type FeedRow = Record<(typeof columns)[number], string>;

function formatPrice(minorUnits: number, currency: StoreCurrency): string {
  return `${(minorUnits / 100).toFixed(2)} ${currency}`;
}

function createFeedRow(offer: DemoOffer, imageBaseUrl: string): FeedRow {
  const { product, store, drop } = offer;
  const currentPrice = formatPrice(offer.price, store.currency);
  return {
    id: product.barcode,
    gtin: product.barcode,
    title: product.titles[store.language],
    brand: product.brand,
    link: `https://${store.id}.marketplace.example/p/${product.barcode}`,
    image_link: `${imageBaseUrl}/${product.imageFileName}`,
    google_product_category: product.googleCategory,
    availability: offer.isOutOfStock ? 'out_of_stock' : 'in_stock',
    price: drop?.isSale ? formatPrice(drop.previousPrice, store.currency) : currentPrice,
    sale_price: drop?.isSale ? currentPrice : '',
    'shipping(country:price)': Object.entries(offer.shipping ?? {})
      .map(([countryCode, cost]) => `${countryCode}:${formatPrice(cost, store.currency)}`)
      .join(','),
  };
}

/** Returns one store's offers as a tab-separated Google Merchant feed. */
export function formatFeed(offers: DemoOffer[], imageBaseUrl: string): string {
  const rows = offers.map((offer) => createFeedRow(offer, imageBaseUrl));
  const lines = [columns, ...rows.map((row) => columns.map((column) => row[column]))];
  return lines.map((fields) => `${fields.join('\t')}\n`).join('');
}
