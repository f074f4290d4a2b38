import { INCOME_BAND_COUNT } from '@/calculations/incomeBand';
import type { CareerStage } from '@/services/api/twinTypes';

export const CAREER_STAGES = ['early', 'mid', 'senior', 'lead'] as const satisfies CareerStage[];

export const CAREER_STAGE_TEXT: Record<CareerStage, { label: string; caption: string }> = {
  early: { label: 'Early', caption: 'In my first few years of work' },
  mid: { label: 'Mid', caption: 'Settled in my field' },
  senior: { label: 'Senior', caption: 'Others come to me for advice' },
  lead: { label: 'Lead', caption: 'I run a team or an area' },
};

export function formatIncomeBand(incomeBand: number): string {
  return `${incomeBand} of ${INCOME_BAND_COUNT}`;
}
