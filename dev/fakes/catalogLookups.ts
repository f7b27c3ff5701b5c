import type {
  DealGroup,
  DealList,
  Listing,
  Product,
  SearchPage,
} from '../../mobile/src/domain/catalog';
import { NotFoundError } from '../../mobile/src/services/catalogApi';
import type { Catalog } from './catalogFixtures';

const SEARCH_PAGE_SIZE = 20;
const DEAL_DATE = '2027-01-10';

export function findListing(catalog: Catalog, isMatch: (product: Product) => boolean): Listing {
  const listing = catalog.listings.find(({ product }) => isMatch(product));
  if (!listing) throw new NotFoundError('The catalog has no such product');
  return listing;
}

export function findListingById(catalog: Catalog, productId: string): Listing {
  const currentId = catalog.movedProductIds[productId] ?? productId;
  return findListing(catalog, ({ id }) => id === currentId);
}

export function listDeals(catalog: Catalog, group: DealGroup): DealList {
  const items = catalog.deals[group].map((productId, index) => {
    const listing = findListingById(catalog, productId);
    const { id, categoryId } = listing.product;
    return {
      ...listing,
      deal: { productId: id, group, categoryId, date: DEAL_DATE, rank: index + 1 },
    };
  });
  return { date: DEAL_DATE, items };
}

/** Matches a part of a title, or an offer's URL without its query string. */
export function searchListings(catalog: Catalog, query: string, page: number): SearchPage {
  const matches = catalog.listings.filter(
    ({ product, offers }) =>
      product.title.toLowerCase().includes(query.toLowerCase()) ||
      offers.some(({ url }) => url.startsWith(`${query}?`)),
  );
  const endIndex = page * SEARCH_PAGE_SIZE;
  return {
    items: matches.slice(endIndex - SEARCH_PAGE_SIZE, endIndex),
    nextPage: endIndex < matches.length ? page + 1 : null,
  };
}
