import type { DealGroup, ProductReference } from '../domain/catalog';

export const queryKeys = {
  stores: ['stores'] as const,
  categories: ['categories'] as const,
  rates: ['rates'] as const,
  deals: (group: DealGroup) => ['deals', group] as const,
  listing: (reference: ProductReference) => ['listing', reference] as const,
  priceHistory: (productId: string) => ['priceHistory', productId] as const,
  search: (query: string) => ['search', query] as const,
  suggestions: (query: string) => ['suggestions', query] as const,
};
