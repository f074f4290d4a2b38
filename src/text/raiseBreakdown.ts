import type { RaiseResult } from '@/types/raise';

import { getChangeDirection } from './change';

export interface BreakdownStep {
  label: string;
  caption: string;
  /** A fraction. It is exactly 0 when it displays as 0%. */
  change: number;
}

export function listBreakdownSteps(result: RaiseResult): BreakdownStep[] {
  return [
    { label: 'Headline', caption: 'on paper', change: result.headlineRaise },
    { label: 'Real Raise', caption: 'after inflation', change: result.realRaise },
    { label: 'Per hour', caption: 'after inflation', change: result.realLifeHourChange },
  ].map((step) =>
    getChangeDirection(step.change) === 'unchanged' ? { ...step, change: 0 } : step,
  );
}
