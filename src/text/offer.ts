import { calculateNetIncome, createJob, WORK_WEEKS_PER_YEAR } from '@/calculations/job';
import { getPlace } from '@/data/places';
import type { Baseline } from '@/types/baseline';
import type { OfferFactor, OfferResult, OfferTerms } from '@/types/offer';
import type { Formatter } from '@/utils/formatter';

import { type ChangeDirection, getChangeDirection } from './change';
import { type EstimateDirection, getEstimateDirection } from './estimateDirection';
import { describeRelativePrice } from './place';
import { type Assumption, describeCommute } from './raiseAssumptions';

const MONEY_PHRASES: Record<EstimateDirection, string> = {
  increase: 'More money',
  decrease: 'Less money',
  unchanged: 'The same money',
  uncertain: 'The money could go either way,',
};

const TIME_PHRASES: Record<ChangeDirection, string> = {
  increase: 'for more hours',
  decrease: 'for fewer hours',
  unchanged: 'for the same hours',
};

/** The names of the form's fields in a sentence, by dot path. */
export const OFFER_FIELD_NAMES = {
  'job.pay': 'the offer’s pay',
  'job.weeklyHours': 'the work hours',
  'job.commuteMinDaily': 'the commute',
  taxRate: 'the tax rate',
  assumedRelativePrice: 'the price levels',
  homePriceFactor: 'the price levels',
};

export const OFFER_FACTOR_TEXT: Record<OfferFactor, { label: string; question: string }> = {
  team: { label: 'Team', question: 'Who would you work with each day?' },
  growth: { label: 'Growth', question: 'What could you learn there?' },
  stability: { label: 'Stability', question: 'How settled is the role?' },
  flexibility: { label: 'Flexibility', question: 'Who sets the hours?' },
  benefits: { label: 'Benefits', question: 'What leave, cover and pension?' },
  rent: { label: 'Rent', question: 'What would a home like yours cost?' },
  movingCosts: { label: 'Moving costs', question: 'Who pays for the move?' },
  visa: { label: 'Visa', question: 'Are you allowed to work there?' },
};

export function describeOfferHeadline({ moneyChange, annualHoursChange }: OfferResult): string {
  const moneyPhrase = MONEY_PHRASES[getEstimateDirection(moneyChange, 0)];
  return `${moneyPhrase} ${TIME_PHRASES[getChangeDirection(annualHoursChange, 0)]}`;
}

/** Returns the result in three sentences, for screen readers. */
export function summarizeOffer(
  result: OfferResult,
  currency: string,
  formatter: Formatter,
): string {
  const money = formatter.formatMoneyChange(result.moneyChange, currency);
  const time = formatter.formatHoursChange(result.annualHoursChange);
  return `${describeOfferHeadline(result)}. Money: ${money} a year. Time: ${time} a year.`;
}

/** Explains a converted or price-adjusted result. Returns null when neither applies. */
export function describeOfferConversion(
  terms: OfferTerms,
  baseline: Baseline,
  result: OfferResult,
  { formatWholeMoney }: Formatter,
): string | null {
  const isHome = terms.placeId === baseline.homePlaceId;
  if (isHome && result.exchangeRate === null) return null;

  const offered = formatWholeMoney(
    calculateNetIncome(createJob(terms.job, terms.taxRate)),
    terms.currency,
  );
  const adjusted = formatWholeMoney(result.adjustedNetIncome, baseline.currency);
  if (isHome) return `Take-home pay of ${offered} a year converts to **${adjusted}**.`;

  const current = formatWholeMoney(result.currentNetIncome, baseline.currency);
  const placeName = getPlace(terms.placeId).name;
  const homeName = getPlace(baseline.homePlaceId).name;
  return `Take-home pay of ${offered} a year in ${placeName} buys what **${adjusted}** buys in ${homeName}, where you take home ${current}.`;
}

export function listOfferAssumptions(
  terms: OfferTerms,
  baseline: Baseline,
  result: OfferResult,
  formatter: Formatter,
): Assumption[] {
  const assumptions = [
    {
      label: 'Take-home today',
      value: `${formatter.formatWholeMoney(result.currentNetIncome, baseline.currency)} a year`,
    },
    { label: 'Tax on today’s pay', value: formatter.formatPercent(baseline.taxRate, 2) },
    { label: 'Tax on the offer', value: formatter.formatPercent(terms.taxRate, 2) },
    { label: 'Work today', value: `${formatter.formatHours(baseline.job.weeklyHours, 2)} a week` },
    { label: 'Commute today', value: describeCommute(baseline.job, formatter) },
    { label: 'Working weeks a year', value: formatter.formatNumber(WORK_WEEKS_PER_YEAR) },
  ];
  if (terms.placeId === baseline.homePlaceId) return assumptions;

  const label = `Prices compared with ${getPlace(baseline.homePlaceId).name}`;
  return [{ label, value: describeRelativePrice(result.relativePrice, formatter) }, ...assumptions];
}
