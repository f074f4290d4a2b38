import { getBounds, isRange } from '@/calculations/estimate';
import { getPositionBounds, RANGE_TAIL_PERCENT } from '@/calculations/positionPrecision';
import type { Estimate, NumberRange } from '@/types/estimate';
import type { Place } from '@/types/place';
import type { Formatter } from '@/utils/formatter';
import { roundEstimate } from '@/utils/rounding';

const MEDIAN_PERCENTILE = 50;
const SMALLEST_TOP_PERCENT = 0.1;

/** A position in parts, so that a card can enlarge the figure: "Above", "37", "in 100". */
interface PositionWording {
  prefix: string;
  figure: string;
  suffix?: string;
  /** How many in 100 earn less: "37.4", "24 to 79" or "over 90". */
  rank: string;
}

function describeSinglePosition(percentile: number, { formatNumber }: Formatter): PositionWording {
  if (percentile < 1) {
    return { prefix: 'Bottom', figure: `${formatNumber(1)}%`, rank: `under ${formatNumber(1)}` };
  }
  if (percentile > 100 - SMALLEST_TOP_PERCENT) {
    const figure = `${formatNumber(SMALLEST_TOP_PERCENT, 1)}%`;
    return { prefix: 'Top', figure, rank: `over ${formatNumber(100 - SMALLEST_TOP_PERCENT, 1)}` };
  }

  const rank = formatNumber(percentile, 1);
  if (percentile < MEDIAN_PERCENTILE) {
    const figure = formatNumber(Math.min(percentile, MEDIAN_PERCENTILE - 1));
    return { prefix: 'Above', figure, suffix: 'in 100', rank };
  }
  const topPercent = 100 - percentile;
  return { prefix: 'Top', figure: `${formatNumber(topPercent, topPercent < 1 ? 1 : 0)}%`, rank };
}

function describePositionRange(range: NumberRange, { formatNumber }: Formatter): PositionWording {
  const rounded = getBounds(roundEstimate(getPositionBounds(range), 0));
  const min = Math.max(rounded.min, 1);
  const max = Math.min(rounded.max, 99);
  if (min >= MEDIAN_PERCENTILE && max > 100 - RANGE_TAIL_PERCENT) {
    const figure = `${formatNumber(100 - min)}%`;
    return { prefix: 'Within the top', figure, rank: `over ${formatNumber(min)}` };
  }
  if (max <= MEDIAN_PERCENTILE && min < RANGE_TAIL_PERCENT) {
    const figure = `${formatNumber(max)}%`;
    return { prefix: 'Within the bottom', figure, rank: `under ${formatNumber(max)}` };
  }

  const rank = formatNumber({ min, max });
  if (min >= MEDIAN_PERCENTILE) {
    const figure = `${formatNumber(100 - max)}–${formatNumber(100 - min)}%`;
    return { prefix: 'Top', figure, rank };
  }
  const figure = `${formatNumber(min)}–${formatNumber(max)}`;
  return { prefix: 'Above', figure, suffix: 'in 100', rank };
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

/** Names the earners of a local position: "in New York" or "(Uruguay, national figures)". */
export function describeLocalScope(place: Place): string {
  return place.profile ? `in ${place.name}` : `(${place.country.name}, national figures)`;
}
