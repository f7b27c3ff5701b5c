import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { findAmountAt, type HistorySummary, type PriceSegment } from '../../../domain/priceHistory';
import { useLocale } from '../../../i18n/useLocale';
import { useMarket } from '../../../queries/MarketProvider';
import { spacing } from '../../../theme/geometry';
import { useColors } from '../../../theme/themes';
import { HOME_LINE_DASH } from './HistoryPlot';

interface HistoryLegendProps {
  summary: HistorySummary;
  cursorTime: number | null;
}

/** Names both lines with their values today, or at the time under the user's finger. */
export function HistoryLegend({ summary, cursorTime }: HistoryLegendProps): ReactElement {
  const { t, formatMoney, formatDayWithYear, getCountryName } = useLocale();
  const { homeStore } = useMarket();
  const { bestSegments, homeSegments, currency, end } = summary;

  function formatValue(segments: PriceSegment[]): string {
    const amount = findAmountAt(segments, cursorTime ?? end);
    return amount === null ? t('history.outOfStock') : formatMoney({ amount, currency });
  }

  return (
    <View accessible style={styles.legend}>
      <AppText variant="captionStrong">
        {cursorTime === null ? t('history.today') : formatDayWithYear(cursorTime)}
      </AppText>
      <LegendLine label={t('history.bestOfStores')} value={formatValue(bestSegments)} />
      {homeStore && homeSegments.length > 0 && (
        <LegendLine
          isDashed
          label={getCountryName(homeStore.countryCode)}
          value={formatValue(homeSegments)}
        />
      )}
    </View>
  );
}

interface LegendLineProps {
  label: string;
  value: string;
  isDashed?: boolean;
}

function LegendLine({ label, value, isDashed = false }: LegendLineProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.line}>
      <Svg width={18} height={4}>
        <Line
          x2={18}
          y1={2}
          y2={2}
          stroke={isDashed ? colors.secondaryText : colors.primary}
          strokeWidth={isDashed ? 1.5 : 2.5}
          strokeDasharray={isDashed ? HOME_LINE_DASH : undefined}
        />
      </Svg>
      <AppText variant="caption" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="captionStrong" color={isDashed ? 'secondaryText' : 'primary'} isTabular>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
});
