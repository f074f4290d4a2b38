import type { Tone } from '@/theme';
import type { ComparedJob } from '@/types/comparison';

export interface ComparisonColumn {
  name: string;
  /** Unique within a comparison. */
  tone: Tone;
  job: ComparedJob;
}

export function getDecisionTone(index: number): 'accent' | 'info' {
  return index === 0 ? 'accent' : 'info';
}
