import { isRange } from '@/calculations/estimate';
import type { Tone } from '@/theme';
import type { Estimate } from '@/types/estimate';

import { type ChangeDirection, getChangeDirection } from './change';

/** `uncertain` is a range that includes zero. */
export type EstimateDirection = ChangeDirection | 'uncertain';

/** The tones of a change in which an increase is a gain. */
export const DIRECTION_TONES: Record<EstimateDirection, Tone> = {
  increase: 'positive',
  decrease: 'negative',
  unchanged: 'neutral',
  uncertain: 'info',
};

/** A single `change` is judged as displayed, at `fractionDigits`. */
export function getEstimateDirection(change: Estimate, fractionDigits?: number): EstimateDirection {
  if (!isRange(change)) return getChangeDirection(change, fractionDigits);
  if (change.min > 0) return 'increase';
  return change.max < 0 ? 'decrease' : 'uncertain';
}
