import { getBounds } from '@/calculations/estimate';
import type { ColorName } from '@/theme';
import type { Estimate } from '@/types/estimate';
import { PERCENT_FRACTION_DIGITS } from '@/utils/formatter';
import { roundEstimate } from '@/utils/rounding';

/** Returns the text colour of a relative change. One that displays as 0%, or spans it, is neutral. */
export function getChangeColor(change: Estimate): ColorName {
  const { min, max } = getBounds(roundEstimate(change, PERCENT_FRACTION_DIGITS + 2));
  if (min > 0) return 'positive';
  return max < 0 ? 'negative' : 'textPrimary';
}
