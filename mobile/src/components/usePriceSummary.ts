import type { Comparison } from '../domain/comparison';
import { useLocale } from '../i18n/useLocale';
import { useSetting } from '../state/settings';

interface PriceSummary {
  /** The top row of the product's price table, or null when it has no price. */
  lead: { price: string; countryCode: string; store: string } | null;
  badgePercent: number | null;
  /** What the badge is measured against, or why there is no current price. */
  caption: string | null;
  accessibilityLabel: string;
}

/** The texts that a card or row shows for a comparison. */
export function usePriceSummary(comparison: Comparison): PriceSummary {
  const { t, formatMoney, formatPercent, getCountryName, getPriceModeLabel } = useLocale();
  const isDeliveredSelected = useSetting('priceMode') === 'delivered';
  const { pricedRows, saving, isExpired, priceMode, isOnlyInHiddenStores } = comparison;

  const [leadRow] = pricedRows;
  if (!leadRow) {
    const caption = t(isOnlyInHiddenStores ? 'prices.notInYourStores' : 'prices.outOfStock');
    return { lead: null, badgePercent: null, caption, accessibilityLabel: caption };
  }

  const { countryCode } = leadRow.store;
  const lead = {
    price: formatMoney(leadRow.total),
    countryCode,
    store: isDeliveredSelected
      ? getPriceModeLabel(countryCode, priceMode)
      : getCountryName(countryCode),
  };
  const leadLabel = `${lead.price}, ${lead.store}`;

  if (isExpired) {
    const caption = t('prices.lastKnown');
    return { lead, badgePercent: null, caption, accessibilityLabel: `${leadLabel}, ${caption}` };
  }
  if (!saving) return { lead, badgePercent: null, caption: null, accessibilityLabel: leadLabel };

  const caption = t('prices.reference', {
    price: formatMoney(saving.reference.total),
    inCountry: getCountryName(saving.reference.store.countryCode, 'in'),
  });
  const savingLabel = t('prices.savingLabel', { percent: formatPercent(saving.percent) });
  return {
    lead,
    badgePercent: saving.percent,
    caption,
    accessibilityLabel: `${leadLabel}, ${savingLabel}, ${caption}`,
  };
}
