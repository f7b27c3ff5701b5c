import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { IconNote } from '../../../components/IconNote';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import {
  HISTORY_PERIODS_DAYS,
  summarizeHistory,
  type HistoryPeriodDays,
} from '../../../domain/priceHistory';
import { useLocale } from '../../../i18n/useLocale';
import { useMarket } from '../../../queries/MarketProvider';
import { useRetryFailedQueries } from '../../../queries/useConnectivity';
import { usePriceHistory } from '../../../queries/usePriceHistory';
import { NotFoundError } from '../../../services/catalogApi';
import { spacing } from '../../../theme/geometry';
import { HistoryChart } from './HistoryChart';
import { HistoryStatistics } from './HistoryStatistics';

const SKELETON_HEIGHT = 300;

const EMPTY_MESSAGE_KEYS = {
  noHistory: 'history.noHistory',
  noRates: 'prices.conversionUnavailable',
  outOfStock: 'history.noStock',
} as const;

export function HistoryCard({ productId }: { productId: string }): ReactElement | null {
  const { t } = useLocale();
  const { pricing } = useMarket();
  const retry = useRetryFailedQueries();
  const { data, error } = usePriceHistory(productId);
  const [period, setPeriod] = useState<HistoryPeriodDays>(90);
  const result = useMemo(
    () => data && summarizeHistory(data.series, period, pricing),
    [data, period, pricing],
  );
  if (error instanceof NotFoundError) return null;

  const summary = typeof result === 'object' ? result : null;
  return (
    <Card style={styles.card}>
      <View style={[styles.line, styles.header]}>
        <AppText role="heading" variant="section">
          {t('history.title')}
        </AppText>
        {summary?.isLowestOfPeriod && (
          <IconNote icon="trending-down" text={t(`history.lowestOf.days${period}`)} isPositive />
        )}
      </View>
      {(summary !== null || result === 'outOfStock') && (
        <View style={styles.line}>
          {HISTORY_PERIODS_DAYS.map((days) => (
            <ChoiceChip
              key={days}
              label={t(`history.periods.days${days}`)}
              isSelected={days === period}
              onPress={() => setPeriod(days)}
            />
          ))}
        </View>
      )}
      {!data && !error && (
        <Skeleton>
          <SkeletonBlock height={SKELETON_HEIGHT} />
        </Skeleton>
      )}
      {!data && error && (
        <Banner icon="cloud-off-outline" message={t('history.failed')} onRetry={retry} />
      )}
      {typeof result === 'string' && (
        <AppText color="secondaryText">{t(EMPTY_MESSAGE_KEYS[result])}</AppText>
      )}
      {summary && (
        <>
          <HistoryChart summary={summary} />
          <HistoryStatistics summary={summary} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  header: { justifyContent: 'space-between' },
});
