import type { ColorName } from '@/theme';
import { PERCENT_FRACTION_DIGITS } from '@/utils/formatter';
import { roundNumber } from '@/utils/rounding';

export type ChangeDirection = 'increase' | 'decrease' | 'unchanged';

const CHANGE_COLORS = {
  increase: 'positive',
  decrease: 'negative',
  unchanged: 'textPrimary',
} as const satisfies Record<ChangeDirection, ColorName>;

/** Returns the direction of `change` as it is displayed. The default suits a percentage change. */
export function getChangeDirection(
  change: number,
  fractionDigits = PERCENT_FRACTION_DIGITS + 2,
): ChangeDirection {
  const roundedChange = roundNumber(change, fractionDigits);
  if (roundedChange === 0) return 'unchanged';
  return roundedChange > 0 ? 'increase' : 'decrease';
}

/** Returns the color of a fractional `change` for which an increase is a gain. */
export function getChangeColor(change: number): ColorName {
  return CHANGE_COLORS[getChangeDirection(change)];
}
