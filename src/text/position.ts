import { getBounds, isRange } from '@/calculations/estimate';
import type { Estimate, NumberRange } from '@/types/estimate';
import type { Formatter } from '@/utils/formatter';
import { roundEstimate } from '@/utils/rounding';

const MEDIAN_PERCENTILE = 50;
const SMALLEST_TOP_PERCENT = 0.1;
/** A range says nothing finer than this about either end of the distribution. */
const RANGE_TAIL_PERCENT = 10;

/** A position in parts, so that a card can enlarge the figure: "Above", "37", "in 100". */
export interface PositionWording {
  prefix: string;
  figure: string;
  suffix?: string;
}

function describeSinglePosition(percentile: number, { formatNumber }: Formatter): PositionWording {
  if (percentile < 1) return { prefix: 'Bottom', figure: `${formatNumber(1)}%` };
  if (percentile < MEDIAN_PERCENTILE) {
    const rank = Math.min(percentile, MEDIAN_PERCENTILE - 1);
    return { prefix: 'Above', figure: formatNumber(rank), suffix: 'in 100' };
  }
  const topPercent = Math.max(100 - percentile, SMALLEST_TOP_PERCENT);
  return { prefix: 'Top', figure: `${formatNumber(topPercent, topPercent < 1 ? 1 : 0)}%` };
}

function describePositionRange(range: NumberRange, { formatNumber }: Formatter): PositionWording {
  const { min, max } = getBounds(roundEstimate(range, 0));
  if (min >= MEDIAN_PERCENTILE && max > 100 - RANGE_TAIL_PERCENT) {
    const topPercent = Math.max(100 - min, RANGE_TAIL_PERCENT);
    return { prefix: 'Within the top', figure: `${formatNumber(topPercent)}%` };
  }
  if (max <= MEDIAN_PERCENTILE && min < RANGE_TAIL_PERCENT) {
    const bottomPercent = Math.max(max, RANGE_TAIL_PERCENT);
    return { prefix: 'Within the bottom', figure: `${formatNumber(bottomPercent)}%` };
  }
  if (min >= MEDIAN_PERCENTILE) {
    return { prefix: 'Top', figure: `${formatNumber(100 - max)}–${formatNumber(100 - min)}%` };
  }
  const figure = `${formatNumber(Math.max(min, 1))}–${formatNumber(Math.min(max, 99))}`;
  return { prefix: 'Above', figure, suffix: 'in 100' };
}

/** Words a `percentile` from 0 to 100. The result never states 0% or 100%. */
export function describePosition(percentile: Estimate, formatter: Formatter): PositionWording {
  return isRange(percentile)
    ? describePositionRange(percentile, formatter)
    : describeSinglePosition(percentile, formatter);
}

/** Returns "Top 17%", "Above 24–79 in 100" or "Within the top 10%". */
export function formatPosition(percentile: Estimate, formatter: Formatter): string {
  const { prefix, figure, suffix } = describePosition(percentile, formatter);
  return [prefix, figure, suffix].filter(Boolean).join(' ');
}
