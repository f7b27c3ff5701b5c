import range from 'lodash/range';

import type { HistorySummary, PriceSegment } from '../../../domain/priceHistory';

export const PLOT_HEIGHT = 132;
const TICK_STEP_FACTORS = [1, 2, 2.5, 5, 10];
/** The least vertical distance between two ticks. */
const MIN_TICK_SPACING = 28;
/** Keeps a tick's label inside the plot's height. */
const TICK_MARGIN_SHARE = 0.06;
/** The free space above and below the lines, as a share of their range. */
const MARGIN_SHARE = 0.15;
/** Keeps a nearly constant price from filling the plot with its smallest change. */
const MIN_RANGE_SHARE = 0.08;

export interface ChartScale {
  getX: (time: number) => number;
  getY: (amount: number) => number;
  /** Round amounts inside the plot. */
  ticks: number[];
}

export function createChartScale(summary: HistorySummary, width: number): ChartScale {
  const { start, end, lowest, bestSegments, homeSegments } = summary;
  const highest = Math.max(...[...bestSegments, ...homeSegments].map(({ amount }) => amount));
  const center = (lowest + highest) / 2;
  const span = Math.max(highest - lowest, center * MIN_RANGE_SHARE) * (1 + 2 * MARGIN_SHARE);
  const bottom = center - span / 2;
  const step = computeTickStep(span);
  const tickMargin = span * TICK_MARGIN_SHARE;
  return {
    getX: (time) => ((time - start) / (end - start)) * width,
    getY: (amount) => PLOT_HEIGHT * (1 - (amount - bottom) / span),
    ticks: range(
      Math.ceil(Math.max(bottom + tickMargin, 0) / step) * step,
      bottom + span - tickMargin,
      step,
    ),
  };
}

/** Returns the SVG path of a step line that breaks at each gap. */
export function createStepPath(segments: PriceSegment[], { getX, getY }: ChartScale): string {
  return segments
    .map(({ start, end, amount }, index) => {
      const command = segments[index - 1]?.end === start ? 'L' : 'M';
      return `${command}${getX(start)} ${getY(amount)}H${getX(end)}`;
    })
    .join('');
}

export function createAreaPath(segments: PriceSegment[], { getX, getY }: ChartScale): string {
  return segments
    .map(
      ({ start, end, amount }) =>
        `M${getX(start)} ${PLOT_HEIGHT}V${getY(amount)}H${getX(end)}V${PLOT_HEIGHT}Z`,
    )
    .join('');
}

function computeTickStep(span: number): number {
  const minStep = Math.max(10, (span * MIN_TICK_SPACING) / PLOT_HEIGHT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const steps = TICK_STEP_FACTORS.map((factor) => factor * magnitude);
  return Math.min(...steps.filter((step) => step >= minStep));
}
