import type { ColorName } from '@/theme';
import type { ComparedJob } from '@/types/comparison';

export interface ComparisonColumn {
  name: string;
  /** Unique within a comparison. */
  color: ColorName;
  job: ComparedJob;
}

export const TODAY_COLOR = 'textMuted';

export function getDecisionColor(index: number): ColorName {
  return index === 0 ? 'accent' : 'info';
}
