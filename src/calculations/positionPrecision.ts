import type { Estimate, NumberRange } from '@/types/estimate';

import { getBounds, isRange } from './estimate';

/** The display precision of a range at either tail, in percentile points. */
export const RANGE_TAIL_PERCENT = 10;

/** Returns the ends of `percentile` for display. A range inside a tail covers that whole tail. */
export function getPositionBounds(percentile: Estimate): NumberRange {
  if (!isRange(percentile)) return getBounds(percentile);
  if (percentile.min >= 100 - RANGE_TAIL_PERCENT)
    return { min: 100 - RANGE_TAIL_PERCENT, max: 100 };
  if (percentile.max <= RANGE_TAIL_PERCENT) return { min: 0, max: RANGE_TAIL_PERCENT };
  return percentile;
}
