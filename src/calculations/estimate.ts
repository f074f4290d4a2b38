import type { Estimate, NumberRange } from '@/types/estimate';

/** The fraction by which each end of an assumed range moves outward when both ends are equal. */
export const POINT_RANGE_MARGIN = 0.05;

export function isRange(estimate: Estimate): estimate is NumberRange {
  return typeof estimate !== 'number';
}

/** Returns the ends of `estimate`. A single value is both ends. */
export function getBounds(estimate: Estimate): NumberRange {
  return isRange(estimate) ? estimate : { min: estimate, max: estimate };
}

export function getMidpoint(estimate: Estimate): number {
  const { min, max } = getBounds(estimate);
  return (min + max) / 2;
}

/**
 * Applies `combine` to every pair of ends and keeps the extremes. The result is a single value only
 * when both inputs are. `combine` must be monotonic in each argument.
 */
function combineEstimates(
  first: Estimate,
  second: Estimate,
  combine: (firstValue: number, secondValue: number) => number,
): Estimate {
  if (!isRange(first) && !isRange(second)) return combine(first, second);
  const firstBounds = getBounds(first);
  const secondBounds = getBounds(second);
  const results = [
    combine(firstBounds.min, secondBounds.min),
    combine(firstBounds.min, secondBounds.max),
    combine(firstBounds.max, secondBounds.min),
    combine(firstBounds.max, secondBounds.max),
  ];
  return { min: Math.min(...results), max: Math.max(...results) };
}

/** Applies a monotonic `transform` to a single value, or to both ends of a range. */
export function mapEstimate(estimate: Estimate, transform: (value: number) => number): Estimate {
  if (!isRange(estimate)) return transform(estimate);
  const results = [transform(estimate.min), transform(estimate.max)];
  return { min: Math.min(...results), max: Math.max(...results) };
}

export function multiplyEstimates(first: Estimate, second: Estimate): Estimate {
  return combineEstimates(first, second, (firstValue, secondValue) => firstValue * secondValue);
}

/** Requires a positive `divisor`. */
export function divideEstimates(dividend: Estimate, divisor: Estimate): Estimate {
  return combineEstimates(dividend, divisor, (numerator, denominator) => numerator / denominator);
}

export function isPointRange({ min, max }: NumberRange): boolean {
  return min === max;
}

/** Widens a range with equal ends, so that an assumption never produces a single value. */
export function widenPointRange(range: NumberRange): NumberRange {
  if (!isPointRange(range)) return range;
  return { min: range.min * (1 - POINT_RANGE_MARGIN), max: range.max * (1 + POINT_RANGE_MARGIN) };
}
