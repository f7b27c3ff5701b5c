import type { ReactElement } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { findAmountAt, type HistorySummary } from '../../../domain/priceHistory';
import { useColors } from '../../../theme/themes';
import { createAreaPath, createStepPath, PLOT_HEIGHT, type ChartScale } from './chartGeometry';

export const MARKER_RADIUS = 5;
export const HOME_LINE_DASH = '4 3';

interface HistoryPlotProps {
  summary: HistorySummary;
  scale: ChartScale;
  /** The time under the user's finger. */
  cursorTime: number | null;
}

export function HistoryPlot({ summary, scale, cursorTime }: HistoryPlotProps): ReactElement {
  const colors = useColors();
  const { bestSegments, homeSegments, end } = summary;
  const { getX, getY, ticks } = scale;
  const markerTime = cursorTime ?? end;
  const markerX = getX(markerTime);
  const markerAmount = findAmountAt(bestSegments, markerTime);
  return (
    <Svg width="100%" height={PLOT_HEIGHT}>
      <Path d={createAreaPath(bestSegments, scale)} fill={colors.primary} opacity={0.12} />
      {ticks.map((tick) => (
        <Line key={tick} x2={getX(end)} y1={getY(tick)} y2={getY(tick)} stroke={colors.border} />
      ))}
      <Path
        d={createStepPath(homeSegments, scale)}
        fill="none"
        stroke={colors.secondaryText}
        strokeWidth={1.5}
        strokeDasharray={HOME_LINE_DASH}
      />
      <Path
        d={createStepPath(bestSegments, scale)}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {cursorTime !== null && (
        <Line x1={markerX} x2={markerX} y2={PLOT_HEIGHT} stroke={colors.secondaryText} />
      )}
      {markerAmount !== null && (
        <Circle
          cx={markerX}
          cy={getY(markerAmount)}
          r={MARKER_RADIUS}
          fill={colors.primary}
          stroke={colors.card}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}
