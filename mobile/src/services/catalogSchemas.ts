// Runtime checks for responses and cached responses. Each schema is annotated with its
// generated type, so a change of the OpenAPI file that is missing here fails to compile.
import * as v from 'valibot';

import type {
  Category,
  DealList,
  ExchangeRates,
  Listing,
  PriceHistory,
  Product,
  SearchPage,
  Store,
  Suggestions,
} from '../domain/catalog';

export type Schema<T> = v.GenericSchema<unknown, T>;

const dateSchema = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);
export const currencySchema = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));
const moneySchema = v.object({ amount: v.number(), currency: currencySchema });

const destinationSchema = v.object({
  countryCode: v.string(),
  vatPercent: v.number(),
  delivers: v.boolean(),
  tariff: v.optional(v.object({ price: v.number(), freeFrom: v.optional(v.number()) })),
  customs: v.optional(
    v.object({ threshold: v.optional(moneySchema), flatCharge: v.optional(moneySchema) }),
  ),
});

export const storesSchema: Schema<Store[]> = v.array(
  v.object({
    id: v.string(),
    countryCode: v.string(),
    currency: currencySchema,
    nameKey: v.string(),
    affiliateTag: v.string(),
    active: v.boolean(),
    hasPriceHistory: v.boolean(),
    vatPercent: v.optional(v.number()),
    adjustsVat: v.boolean(),
    destinations: v.array(destinationSchema),
  }),
);

export const categoriesSchema: Schema<Category[]> = v.array(
  v.object({ id: v.string(), nameKey: v.string(), reducedVat: v.boolean() }),
);

export const ratesSchema: Schema<ExchangeRates> = v.object({
  base: v.literal('EUR'),
  date: dateSchema,
  rates: v.record(v.string(), v.pipe(v.number(), v.gtValue(0))),
  fetchedAt: dateSchema,
});

export const productSchema: Schema<Product> = v.object({
  id: v.string(),
  barcode: v.nullable(v.string()),
  title: v.string(),
  titles: v.record(v.string(), v.string()),
  imageUrl: v.string(),
  categoryId: v.string(),
});

const listingEntries = {
  product: productSchema,
  offers: v.array(
    v.object({
      productId: v.string(),
      storeId: v.string(),
      price: v.number(),
      currency: currencySchema,
      available: v.boolean(),
      url: v.string(),
      fetchedAt: dateSchema,
      validUntil: dateSchema,
      shipping: v.optional(v.record(v.string(), v.number())),
    }),
  ),
};

export const listingSchema: Schema<Listing> = v.object(listingEntries);

export const dealListSchema: Schema<DealList> = v.object({
  date: dateSchema,
  items: v.array(
    v.object({
      ...listingEntries,
      deal: v.object({
        productId: v.string(),
        group: v.picklist(['hot', 'savings', 'gems']),
        categoryId: v.string(),
        date: dateSchema,
        rank: v.number(),
        drop: v.optional(v.object({ storeId: v.string(), previousPrice: v.number() })),
      }),
    }),
  ),
});

export const searchPageSchema: Schema<SearchPage> = v.object({
  items: v.array(listingSchema),
  nextPage: v.nullable(v.number()),
});

export const suggestionsSchema: Schema<Suggestions> = v.object({
  suggestions: v.array(v.string()),
});

export const priceHistorySchema: Schema<PriceHistory> = v.object({
  productId: v.string(),
  series: v.array(
    v.object({
      storeId: v.string(),
      currency: currencySchema,
      points: v.array(v.object({ at: dateSchema, price: v.nullable(v.number()) })),
    }),
  ),
});
