import clamp from 'lodash/clamp';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '../../../components/AppText';
import type { HistorySummary } from '../../../domain/priceHistory';
import { useLocale } from '../../../i18n/useLocale';
import { spacing } from '../../../theme/geometry';
import { LIMITED_FONT_SCALE } from '../../../theme/typography';
import { createChartScale, PLOT_HEIGHT } from './chartGeometry';
import { HistoryLegend } from './HistoryLegend';
import { HistoryPlot, MARKER_RADIUS } from './HistoryPlot';

/** Horizontal movement in dp after which a touch moves the cursor instead of scrolling. */
const PAN_THRESHOLD = 6;
/** Vertical movement in dp after which a touch is left to the scroll view. */
const SCROLL_THRESHOLD = 12;

export function HistoryChart({ summary }: { summary: HistorySummary }): ReactElement {
  const { t, formatMoney, formatAxisMoney, formatDay, formatDayWithYear } = useLocale();
  const [plotWidth, setPlotWidth] = useState(0);
  const [cursorTime, setCursorTime] = useState<number | null>(null);
  const { start, end, currency } = summary;
  const scale = createChartScale(summary, plotWidth);

  function moveCursor({ x }: { x: number }): void {
    setCursorTime(start + clamp(x / plotWidth, 0, 1) * (end - start));
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
    .onBegin(moveCursor)
    .onUpdate(moveCursor)
    .onFinalize(() => setCursorTime(null));

  const label = t('history.chartLabel', {
    date: formatDayWithYear(start),
    lowest: formatMoney({ amount: summary.lowest, currency }),
    typical: formatMoney({ amount: summary.typical, currency }),
    highest: formatMoney({ amount: summary.highest, currency }),
  });

  return (
    <>
      <HistoryLegend summary={summary} cursorTime={cursorTime} />
      <View accessible role="img" aria-label={label} style={styles.chart}>
        <View style={styles.plotColumn}>
          <GestureDetector gesture={pan}>
            <View
              onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width - MARKER_RADIUS)}
            >
              <HistoryPlot summary={summary} scale={scale} cursorTime={cursorTime} />
            </View>
          </GestureDetector>
          <View style={styles.timeAxis}>
            <AxisLabel text={formatDay(start)} />
            <AxisLabel text={formatDay((start + end) / 2)} />
            <AxisLabel text={t('history.today')} />
          </View>
        </View>
        <View style={styles.priceAxis}>
          {scale.ticks.map((amount) => (
            <View key={amount} style={[styles.tick, { top: scale.getY(amount) }]}>
              <AxisLabel text={formatAxisMoney({ amount, currency })} />
            </View>
          ))}
        </View>
      </View>
    </>
  );
}

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
      {text}
    </AppText>
  );
}

const TICK_HEIGHT = 22;

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.xs },
  plotColumn: { flex: 1, gap: spacing.xs },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  priceAxis: { height: PLOT_HEIGHT },
  // The negative margins centre each label on its `top` and let the widest one size the axis.
  tick: { height: TICK_HEIGHT, marginVertical: -TICK_HEIGHT / 2, justifyContent: 'center' },
});
