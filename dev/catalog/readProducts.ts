import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { DemoProduct, Language } from './types';

type ProductRow = Record<'barcode' | 'image' | 'euro_price' | 'brand' | 'model' | Language, string>;

const googleCategoryByFileName: Record<string, string> = {
  'electronics.tsv': 'Electronics',
  'home.tsv': 'Home & Garden',
  'kitchen.tsv': 'Home & Garden > Kitchen & Dining',
  'toys.tsv': 'Toys & Games',
  'sports.tsv': 'Sporting Goods',
  'fashion.tsv': 'Apparel & Accessories',
  'beauty.tsv': 'Health & Beauty',
  'diy.tsv': 'Hardware',
  'books.tsv': 'Media > Books',
};

function createProduct(row: ProductRow, googleCategory: string): DemoProduct {
  const getTitle = (language: Language): string =>
    [row.brand, row.model, row[language]].filter(Boolean).join(' ');
  return {
    barcode: row.barcode,
    brand: row.brand,
    titles: {
      en: getTitle('en'),
      de: getTitle('de'),
      fr: getTitle('fr'),
      it: getTitle('it'),
      es: getTitle('es'),
      pl: getTitle('pl'),
      nl: getTitle('nl'),
    },
    imageFileName: `${row.image}.webp`,
    googleCategory,
    typicalPrice: Number(row.euro_price) * 100,
  };
}

export function readProducts(): DemoProduct[] {
  return Object.entries(googleCategoryByFileName).flatMap(([fileName, googleCategory]) => {
    const content = readFileSync(path.join(__dirname, 'products', fileName));
    const rows = parse<ProductRow>(content, { columns: true, delimiter: '\t' });
    return rows.map((row) => createProduct(row, googleCategory));
  });
}
