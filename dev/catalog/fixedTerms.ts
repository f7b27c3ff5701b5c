import { barcodes } from './demoBarcodes';
import type { TermsByStoreId } from './types';

/** Offers that the documentation and the end-to-end tests rely on, by barcode. */
export const fixedTerms: Partial<Record<string, TermsByStoreId>> = {
  // France has the lowest store price, and Italy the lowest price delivered to Germany.
  // Every store has a drop, so no earlier price is below today's.
  [barcodes.headphones]: {
    fr: { price: 189_00, drop: { previousPrice: 234_00, daysAgo: 2 } },
    it: { price: 194_90, drop: { previousPrice: 224_90, daysAgo: 12 } },
    pl: { price: 859_00, drop: { previousPrice: 939_00, daysAgo: 24 } },
    uk: { price: 179_00, drop: { previousPrice: 194_00, daysAgo: 41 } },
    de: { price: 249_00, drop: { previousPrice: 259_00, daysAgo: 52 } },
  },
  [barcodes.camera]: {
    pl: { price: 2599_00, drop: { previousPrice: 3179_00, daysAgo: 1.5, isSale: true } },
    es: { price: 689_00 },
    it: { price: 699_00 },
    uk: { price: 619_00 },
    fr: { price: 729_00 },
    nl: { price: 739_00, isOutOfStock: true },
    de: { price: 749_00 },
    se: { price: 8490_00 },
  },
  [barcodes.controller]: {
    es: { price: 47_90, drop: { previousPrice: 57_90, daysAgo: 2.5, isSale: true } },
    it: { price: 56_90 },
    pl: { price: 249_00 },
    fr: { price: 59_90 },
    uk: { price: 54_99 },
    be: { price: 64_99 },
    nl: { price: 66_95 },
    de: { price: 69_99 },
    se: { price: 799_00 },
  },
  [barcodes.teapot]: {
    it: { price: 31_50, drop: { previousPrice: 37_90, daysAgo: 1.2 } },
    es: { price: 36_95 },
    pl: { price: 164_00 },
    fr: { price: 39_90 },
    nl: { price: 42_95 },
    uk: { price: 37_99 },
    de: { price: 44_90 },
  },
  [barcodes.onlyInUk]: {
    uk: { price: 27_99 },
  },
  [barcodes.outOfStock]: {
    de: { price: 114_99, isOutOfStock: true },
    fr: { price: 119_90, isOutOfStock: true },
    uk: { price: 94_99, isOutOfStock: true },
  },
  [barcodes.withoutHistory]: {
    de: { price: 139_00, isNew: true },
    fr: { price: 134_90, isNew: true },
    it: { price: 129_90, isNew: true },
    uk: { price: 119_00, isNew: true },
  },
};
