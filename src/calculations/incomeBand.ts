import type { Estimate } from '@/types/estimate';

import { getMidpoint } from './estimate';

export const INCOME_BAND_COUNT = 10;

/**
 * Returns the decile, from 1 to 10, of `globalPercentile` (0 to 100). A range uses its midpoint:
 * for 79 to 86 that is 82.5, which is band 9.
 */
export function calculateIncomeBand(globalPercentile: Estimate): number {
  const bandWidth = 100 / INCOME_BAND_COUNT;
  return Math.min(Math.floor(getMidpoint(globalPercentile) / bandWidth) + 1, INCOME_BAND_COUNT);
}
