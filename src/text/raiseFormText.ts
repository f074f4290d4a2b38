import { CORRECTION_PERIOD_DAYS } from '@/calculations/correctionPeriod';
import { getPlace } from '@/data/places';
import { ASSUMED_TAX_RATE, getKnownTaxRate } from '@/forms/raiseForm';
import type { Profile } from '@/types/profile';
import type { Formatter } from '@/utils/formatter';

export const RAISE_FIELD_NAMES = {
  'currentJob.pay': 'your income today',
  'currentJob.weeklyHours': 'your hours today',
  'currentJob.commuteMinDaily': 'your commute today',
  'newJob.pay': 'your income with the raise',
  'newJob.weeklyHours': 'your hours with the raise',
  'newJob.commuteMinDaily': 'your commute with the raise',
  taxRate: 'your tax rate',
  marginalTaxRate: 'the tax on the extra pay',
  inflation: 'the inflation you expect',
};

/** Explains the three rates of a raise, and where their starting values come from. */
export function describeRateDefaults(profile: Profile, formatter: Formatter): string {
  const { name, inflation } = getPlace(profile.homePlaceId).country;
  const assumedRate = formatter.formatPercent(ASSUMED_TAX_RATE);
  const sentences = [
    `Latest inflation, ${name}: ${formatter.formatPercent(inflation.rate, 2)} (${inflation.year}).`,
    getKnownTaxRate(profile) === null &&
      `Tax starts at an assumed ${assumedRate}, which cancels out of the percentages.`,
    'Tax on extra pay is usually higher than your overall tax rate.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export function describeCorrectionPeriod(daysLeft: number): string {
  if (daysLeft === 0) {
    return `Today’s side locked ${CORRECTION_PERIOD_DAYS} days after the kit got its figures. The raise side stays open for counter-offers.`;
  }
  const duration = daysLeft === 1 ? 'less than a day' : `${daysLeft} more days`;
  return `This decision has a kit. Today’s side can be corrected for ${duration}; the raise side stays open.`;
}
