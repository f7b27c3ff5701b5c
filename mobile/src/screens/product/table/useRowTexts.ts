import type { Comparison } from '../../../domain/comparison';
import { isRankedRow, subtractTotals, type PricedRow } from '../../../domain/priceRows';
import { useLocale } from '../../../i18n/useLocale';
import { useMarket } from '../../../queries/MarketProvider';

export interface RowTexts {
  name: string;
  total: string;
  /** The local price; for a delivered price also what was added or is unknown. */
  localPrice: string;
  /** The difference from the home market, or a label where there is none. */
  difference: string | null;
  isBelowHome: boolean;
  isBest: boolean;
  accessibilityLabel: string;
}

export function useRowTexts(row: PricedRow, comparison: Comparison): RowTexts {
  const { t, formatMoney, formatSignedMoney, getCountryName } = useLocale();
  const isHome = row.store.id === useMarket().pricing.homeStoreId;
  const { home, best, isExpired } = comparison;
  const { offer, missingCosts, parts } = row;

  function describeLocalPrice(): string {
    const price = formatMoney({ amount: offer.price, currency: offer.currency });
    if (missingCosts.length > 0) {
      const costs = missingCosts.map((cost) => t(`delivery.missingCosts.${cost}`)).join(' + ');
      return t('delivery.withUnknown', { price, costs });
    }
    const delivery = parts.find(({ kind }) => kind === 'delivery');
    if (!delivery) return price;
    return t(delivery.amount === 0 ? 'delivery.freeDelivery' : 'delivery.plusDelivery', { price });
  }

  const name = getCountryName(row.store.countryCode);
  const price = formatMoney(row.total);
  const total = missingCosts.length > 0 ? t('prices.from', { price }) : price;
  const localPrice = describeLocalPrice();
  const isBest = row === best && !isExpired;
  const difference = home && !isHome && isRankedRow(row) ? subtractTotals(row, home) : null;
  const differenceText = difference?.amount ? formatSignedMoney(difference) : null;
  const samePriceLabel = difference?.amount === 0 ? t('product.samePrice') : null;
  const zeroDifferenceLabel = isHome ? t('market.yourMarket') : samePriceLabel;

  const labelParts = [
    name,
    isBest && t('prices.bestPrice'),
    total,
    localPrice !== total && localPrice,
    differenceText && t('product.differenceLabel', { difference: differenceText }),
    zeroDifferenceLabel,
  ];
  return {
    name,
    total,
    localPrice,
    difference: zeroDifferenceLabel ?? differenceText,
    isBelowHome: difference !== null && difference.amount < 0,
    isBest,
    accessibilityLabel: labelParts.filter(Boolean).join(', '),
  };
}
