import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DiscountBadge } from '../../components/DiscountBadge';
import { Flag } from '../../components/Flag';
import type { Comparison } from '../../domain/comparison';
import type { PricedRow } from '../../domain/priceRows';
import { useLocale } from '../../i18n/useLocale';
import { spacing } from '../../theme/geometry';
import { LIMITED_FONT_SCALE } from '../../theme/typography';

interface BestPriceCardProps {
  comparison: Comparison;
  leadRow: PricedRow;
}

export function BestPriceCard({ comparison, leadRow }: BestPriceCardProps): ReactElement {
  const { t, formatMoney, getCountryName, getPriceModeLabel } = useLocale();
  const { priceMode, pricedRows, best, home, saving, isExpired } = comparison;
  const { countryCode } = leadRow.store;

  function getCaption(): string | null {
    if (isExpired) return t('prices.lastKnown');
    if (saving) {
      const inCountry = getCountryName(saving.reference.store.countryCode, 'in');
      return t('product.below', { amount: formatMoney(saving.amount), inCountry });
    }
    if (!best) return t(leadRow.value === null ? 'product.notCompared' : 'product.undecided');
    if (pricedRows.length === 1) return priceMode === 'store' ? t('product.onlyStore') : null;
    return best === home ? t('product.homeIsBest') : null;
  }

  return (
    <Card accessible style={styles.card}>
      <View style={styles.storeLine}>
        <Flag countryCode={countryCode} size={16} />
        <AppText variant="note" color="secondaryText" style={styles.storeName}>
          {getPriceModeLabel(countryCode, priceMode)}
        </AppText>
        {saving && !isExpired && <DiscountBadge isLarge percent={saving.percent} />}
      </View>
      <View style={styles.priceLine}>
        <AppText variant="heroPrice" color="primary" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {formatMoney(leadRow.total)}
        </AppText>
        <AppText variant="caption" color="secondaryText" style={styles.caption}>
          {getCaption()}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  storeLine: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 27 },
  storeName: { flex: 1 },
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  caption: { flexShrink: 1 },
});
