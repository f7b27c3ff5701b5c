import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import type { HistorySummary } from '../../../domain/priceHistory';
import { useLocale } from '../../../i18n/useLocale';
import { useMarket } from '../../../queries/MarketProvider';
import { radii, spacing } from '../../../theme/geometry';
import { useColors } from '../../../theme/themes';
import { useWidthClass } from '../../../theme/windowSize';

const STATISTICS = ['lowest', 'typical', 'highest'] as const;
/** Three longer prices fit side by side only in a smaller font. */
const MAX_LARGE_PRICE_LENGTH = 9;

export function HistoryStatistics({ summary }: { summary: HistorySummary }): ReactElement {
  const { t, formatMoney, formatCalendarDate } = useLocale();
  const colors = useColors();
  const { rates } = useMarket().pricing;
  const ratesNote =
    rates && summary.isConverted
      ? ` ${t('history.ratesNote', { date: formatCalendarDate(rates.date) })}`
      : '';
  const formatStatistic = (name: (typeof STATISTICS)[number]): string =>
    formatMoney({ amount: summary[name], currency: summary.currency });
  const isNarrow = useWidthClass() === 'narrow';
  const hasLongPrices = isNarrow || formatStatistic('highest').length > MAX_LARGE_PRICE_LENGTH;
  return (
    <>
      <View style={styles.tiles}>
        {STATISTICS.map((name) => (
          <View key={name} accessible style={[styles.tile, { backgroundColor: colors.inset }]}>
            <AppText variant="caption" color="secondaryText">
              {t(`history.${name}`)}
            </AppText>
            <AppText variant={hasLongPrices ? 'captionStrong' : 'rowPrice'}>
              {formatStatistic(name)}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" color="secondaryText">
        {t('history.storePrices') + ratesNote}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.chip,
  },
});
