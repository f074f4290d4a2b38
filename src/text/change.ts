import { getBounds } from '@/calculations/estimate';
import type { ColorName } from '@/theme';
import type { Estimate } from '@/types/estimate';
import { PERCENT_FRACTION_DIGITS } from '@/utils/formatter';
import { roundEstimate, roundNumber } from '@/utils/rounding';

export type ChangeDirection = 'increase' | 'decrease' | 'unchanged';

/** The fraction digits of a fractional change that its percentage displays. */
const CHANGE_FRACTION_DIGITS = PERCENT_FRACTION_DIGITS + 2;

/** Returns the direction of `change` as it is displayed. The default suits a percentage change. */
export function getChangeDirection(
  change: number,
  fractionDigits = CHANGE_FRACTION_DIGITS,
): ChangeDirection {
  const roundedChange = roundNumber(change, fractionDigits);
  if (roundedChange === 0) return 'unchanged';
  return roundedChange > 0 ? 'increase' : 'decrease';
}

/** Returns the color of a fractional change. One that displays as 0%, or spans it, is neutral. */
export function getChangeColor(change: Estimate): ColorName {
  const { min, max } = getBounds(roundEstimate(change, CHANGE_FRACTION_DIGITS));
  if (min > 0) return 'positive';
  return max < 0 ? 'negative' : 'textPrimary';
}
