import { getBounds, isRange } from '@/calculations/estimate';
import type { Estimate } from '@/types/estimate';
import type { IncomeOverview } from '@/types/incomeOverview';
import type { Formatter } from '@/utils/formatter';
import { roundEstimate } from '@/utils/rounding';

const SMALLEST_MULTIPLE = 0.1;
const PAY_SIGNIFICANT_DIGITS = 3;

/** Drops the digits that a modelled amount cannot support. A range rounds outward. */
export function roundModelledPay(pay: Estimate): Estimate {
  const digitCount = getBounds(pay).min.toFixed(0).length;
  return roundEstimate(pay, PAY_SIGNIFICANT_DIGITS - digitCount);
}

/** Formats the span from the lowest lower quartile to the highest upper quartile. */
export function formatMiddleHalf(
  { lowerQuartile, upperQuartile }: Record<'lowerQuartile' | 'upperQuartile', Estimate>,
  currency: string,
  { formatWholeMoney }: Formatter,
): string {
  const span = { min: getBounds(lowerQuartile).min, max: getBounds(upperQuartile).max };
  return formatWholeMoney(span, currency);
}

export function formatMedianMultiple(multiple: Estimate, { formatNumber }: Formatter): string {
  const { min, max } = getBounds(multiple);
  if (max < SMALLEST_MULTIPLE) return `under ${formatNumber(SMALLEST_MULTIPLE, 1)}`;
  if (min < SMALLEST_MULTIPLE) return formatNumber(multiple, 2);
  return formatNumber(multiple, min < 10 ? 1 : 0);
}

/** Returns a headline that is true for both bounds of `percentile`. */
export function getLensHeadline(percentile: Estimate): string {
  const { min, max } = getBounds(percentile);
  if (min >= 90) return 'Far above the middle';
  if (max <= 10) return 'Far below the middle';
  if (min >= 75) return 'Well above the middle';
  if (max <= 25) return 'Well below the middle';
  if (min >= 55) return max < 75 ? 'A little above the middle' : 'Above the middle';
  if (max <= 45) return min > 25 ? 'A little below the middle' : 'Below the middle';
  if (min > 45) return max < 55 ? 'Close to the middle' : 'Near or above the middle';
  return max < 55 ? 'Near or below the middle' : 'On either side of the middle';
}

export function describeMedianMultiple(
  { home: { place }, incomeLens: { medianMultiple } }: IncomeOverview,
  formatter: Formatter,
): string {
  const model = place.profile
    ? `In the ${place.name} model`
    : `On national figures (${place.country.name})`;
  const qualifier = isRange(medianMultiple) || medianMultiple < SMALLEST_MULTIPLE ? '' : 'about ';
  const multiple = qualifier + formatMedianMultiple(medianMultiple, formatter);
  return `${model}, an income like yours is ${multiple} times the median.`;
}
