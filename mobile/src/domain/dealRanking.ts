import type { Deal, DealGroup, DealListing, Store } from './catalog';
import { compareOffers, type Comparison, type PricingContext } from './comparison';
import { computeDiscountPercent } from './conversion';

interface VisibleDrop {
  store: Store;
  percent: number;
}

export interface RankedDeal {
  listing: DealListing;
  comparison: Comparison;
  drop: VisibleDrop | null;
}

/** Recomputes a group against the visible stores, and omits deals with no visible drop or saving. */
export function rankDeals(
  listings: DealListing[],
  group: DealGroup,
  context: PricingContext,
): RankedDeal[] {
  const deals = listings
    .map((listing) => {
      const comparison = compareOffers(listing, context);
      return { listing, comparison, drop: findVisibleDrop(listing.deal, comparison) };
    })
    .filter((deal) => isVisibleDeal(deal, context));

  return deals.sort(group === 'savings' ? compareBySaving : compareByRank);
}

function findVisibleDrop({ drop }: Deal, comparison: Comparison): VisibleDrop | null {
  const row = comparison.pricedRows.find(({ store }) => store.id === drop?.storeId);
  if (!drop || !row) return null;

  const percent = computeDiscountPercent(drop.previousPrice, row.offer.price);
  return percent >= 1 ? { store: row.store, percent } : null;
}

function isVisibleDeal(
  { listing, comparison, drop }: RankedDeal,
  { rates }: PricingContext,
): boolean {
  if (listing.deal.drop) return drop !== null;
  // Without rates a saving is unknown rather than absent, so the deal stays with its local price.
  const isUnconverted = rates === null && comparison.pricedRows[0]?.value === null;
  return comparison.saving !== null || isUnconverted;
}

function compareByRank(first: RankedDeal, second: RankedDeal): number {
  return first.listing.deal.rank - second.listing.deal.rank;
}

function compareBySaving(first: RankedDeal, second: RankedDeal): number {
  const difference =
    (second.comparison.saving?.percent ?? 0) - (first.comparison.saving?.percent ?? 0);
  return difference || compareByRank(first, second);
}
