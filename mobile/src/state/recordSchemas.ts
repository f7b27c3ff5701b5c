// Version 1 of the stored formats. A change that old records do not satisfy needs a new
// version in the key prefix and a migration; see docs/privacy.md.
import * as v from 'valibot';

import {
  CURRENCIES,
  LANGUAGES,
  PRICE_MODES,
  THEME_PREFERENCES,
  type Settings,
} from '../domain/settings';
import type { Snapshot } from '../domain/snapshot';
import { SECOND_MS } from '../domain/time';
import { currencySchema, productSchema, type Schema } from '../services/catalogSchemas';

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
const epochSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(Date.UTC(9999)));

const storePriceSchema = v.tuple([v.string(), v.number(), currencySchema]);

const compactOfferSchema = v.tuple([
  ...storePriceSchema.items,
  v.pipe(v.number(), v.minValue(0), v.maxValue(Date.UTC(9999) / SECOND_MS)),
  v.record(v.string(), v.number()),
]);

const snapshotSchema: Schema<Snapshot> = v.object({
  product: productSchema,
  offers: v.array(compactOfferSchema),
  receivedAt: epochSchema,
});

export const settingsSchema: Schema<Settings> = v.object({
  currency: v.picklist(CURRENCIES),
  language: v.picklist(LANGUAGES),
  homeStoreId: v.string(),
  hiddenStoreIds: v.array(v.string()),
  theme: v.picklist(THEME_PREFERENCES),
  onboarded: v.boolean(),
  priceMode: v.picklist(PRICE_MODES),
  deliveryCountryCode: v.nullable(v.string()),
  cardFeePercent: v.number(),
});

export const bookmarkSchema = v.object({
  /** Increases with each bookmark, and orders the list. */
  id: v.number(),
  productId: v.string(),
  createdAt: timestampSchema,
  /** The prices at `createdAt`, from which the best price at that time is derived. */
  savedPrices: v.array(storePriceSchema),
  snapshot: snapshotSchema,
});

export const scanEntrySchema = v.object({
  /** Increases with each scan, and orders the history. */
  id: v.number(),
  barcode: v.string(),
  scannedAt: timestampSchema,
  /** Null until a lookup has found the product. */
  snapshot: v.nullable(snapshotSchema),
  /** A lookup has responded with 404. */
  isUnknown: v.boolean(),
});

export const recentSearchSchema = v.object({
  /** Increases with each search, and orders the list. */
  id: v.number(),
  query: v.string(),
  usedAt: timestampSchema,
});

export type Bookmark = v.InferOutput<typeof bookmarkSchema>;
export type ScanEntry = v.InferOutput<typeof scanEntrySchema>;
export type RecentSearch = v.InferOutput<typeof recentSearchSchema>;
