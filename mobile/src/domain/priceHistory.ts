import type { PriceSeries } from './catalog';
import { isStoreVisible, selectConversion, type PricingContext } from './comparison';
import { compareAmounts, convertMoney } from './conversion';
import type { Conversion } from './priceRows';
import { DAY_MS } from './time';

export const HISTORY_PERIODS_DAYS = [30, 90, 365] as const;
export type HistoryPeriodDays = (typeof HISTORY_PERIODS_DAYS)[number];

/** A price that held from `start` to `end`. Time between segments is an out-of-stock gap. */
export interface PriceSegment {
  start: number;
  end: number;
  amount: number;
}

export interface HistorySummary {
  currency: string;
  start: number;
  end: number;
  bestSegments: PriceSegment[];
  homeSegments: PriceSegment[];
  lowest: number;
  /** The median of the best price, weighted by duration. */
  typical: number;
  highest: number;
  /** The data covers the whole period, the price has varied, and it is now at its minimum. */
  isLowestOfPeriod: boolean;
  isConverted: boolean;
}

type HistoryResult = HistorySummary | 'noHistory' | 'noRates' | 'outOfStock';

export function summarizeHistory(
  allSeries: PriceSeries[],
  periodDays: HistoryPeriodDays,
  context: PricingContext,
): HistoryResult {
  const visibleSeries = allSeries.filter(({ storeId }) => isStoreVisible(storeId, context));
  if (visibleSeries.length === 0 && allSeries.length > 0) return 'outOfStock';

  const conversion = selectConversion(
    visibleSeries.map(({ currency }) => currency),
    context,
  );
  const series = visibleSeries.filter(({ currency }) => currency in conversion.rates);
  if (series.length === 0 && visibleSeries.length > 0) return 'noRates';

  const end = context.now;
  const dataStart = Math.min(...series.flatMap(({ points }) => points.slice(0, 1).map(getTime)));
  if (dataStart > end - DAY_MS) return 'noHistory';

  const periodStart = end - periodDays * DAY_MS;
  const start = Math.max(periodStart, dataStart);
  const bestSegments = computeMinimumSegments(series, conversion, start, end);
  const latest = bestSegments.at(-1);
  if (!latest) return 'outOfStock';

  const homeSeries = series.filter(({ storeId }) => storeId === context.homeStoreId);
  const amounts = bestSegments.map(({ amount }) => amount);
  const lowest = Math.min(...amounts);
  const highest = Math.max(...amounts);
  return {
    currency: conversion.currency,
    start,
    end,
    bestSegments,
    homeSegments: computeMinimumSegments(homeSeries, conversion, start, end),
    lowest,
    typical: computeWeightedMedian(bestSegments),
    highest,
    isLowestOfPeriod:
      dataStart <= periodStart &&
      latest.end === end &&
      compareAmounts(latest.amount, lowest) === 0 &&
      compareAmounts(highest, lowest) > 0,
    isConverted: series.some(({ currency }) => currency !== conversion.currency),
  };
}

export function findAmountAt(segments: PriceSegment[], time: number): number | null {
  return segments.find(({ start, end }) => start <= time && time <= end)?.amount ?? null;
}

function getTime(point: { at: string }): number {
  return Date.parse(point.at);
}

/** Returns the minimum converted price over `series` as segments between `start` and `end`. */
function computeMinimumSegments(
  series: PriceSeries[],
  { currency: targetCurrency, rates }: Conversion,
  start: number,
  end: number,
): PriceSegment[] {
  const changes = series
    .flatMap(({ storeId, currency, points }) =>
      points.map((point) => ({
        storeId,
        time: getTime(point),
        amount:
          point.price === null
            ? null
            : convertMoney({ amount: point.price, currency }, targetCurrency, rates),
      })),
    )
    .sort((first, second) => first.time - second.time);

  const amountsByStore = new Map<string, number>();
  const segments: PriceSegment[] = [];
  changes.forEach((change, index) => {
    amountsByStore.set(change.storeId, change.amount ?? Infinity);
    const segment = {
      start: Math.max(change.time, start),
      end: Math.min(changes[index + 1]?.time ?? end, end),
      amount: Math.min(...amountsByStore.values()),
    };
    if (segment.start >= segment.end || segment.amount === Infinity) return;

    const previous = segments.at(-1);
    if (previous?.end === segment.start && previous.amount === segment.amount) {
      previous.end = segment.end;
    } else {
      segments.push(segment);
    }
  });
  return segments;
}

function computeWeightedMedian(segments: PriceSegment[]): number {
  const sorted = [...segments].sort((first, second) => first.amount - second.amount);
  let remainingDuration = sorted.reduce((sum, { start, end }) => sum + end - start, 0) / 2;
  for (const { start, end, amount } of sorted) {
    remainingDuration -= end - start;
    if (remainingDuration <= 0) return amount;
  }
  throw new RangeError('segments must not be empty');
}
