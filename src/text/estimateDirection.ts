import { isRange } from '@/calculations/estimate';
import type { Tone } from '@/theme';
import type { Estimate } from '@/types/estimate';
import type { Formatter } from '@/utils/formatter';
import { roundEstimate } from '@/utils/rounding';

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

/** Formats a fractional `change`. A range rounds to whole percentages, since tenths mean nothing. */
export function formatEstimatedChange(change: Estimate, formatter: Formatter): string {
  return formatter.formatPercentChange(isRange(change) ? roundEstimate(change, 2) : change);
}
