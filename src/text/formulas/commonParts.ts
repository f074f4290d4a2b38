import { describeExchangeRate, WIDENED_RANGE_NOTE } from '@/text/place';
import type { FormulaStep } from '@/types/formula';
import type { HomeModel, IncomeOverview } from '@/types/incomeOverview';
import type { ExchangeRate } from '@/types/place';
import type { Formatter } from '@/utils/formatter';

export const TAX_RATE_FRACTION_DIGITS = 2;
const PRICE_LEVEL_FRACTION_DIGITS = 3;

export function buildNetIncomeStep(
  { job, netIncome, currency }: IncomeOverview,
  formatter: Formatter,
): FormulaStep {
  const taxRate = formatter.formatPercent(job.taxRate, TAX_RATE_FRACTION_DIGITS);
  return {
    label: 'Take-home pay',
    detail: `${formatter.formatWholeMoney(job.grossIncome, currency)} less ${taxRate} tax`,
    value: formatter.formatWholeMoney(netIncome, currency),
  };
}

/** Returns no step when `exchangeRate` is null, because nothing was converted. */
export function buildConversionSteps(
  exchangeRate: ExchangeRate | null,
  { amount, currency }: { amount: number; currency: string },
  formatter: Formatter,
): FormulaStep[] {
  if (exchangeRate === null) return [];
  return [
    {
      label: `Converted to ${currency}`,
      detail: describeExchangeRate(exchangeRate, formatter),
      value: formatter.formatWholeMoney(amount, currency),
    },
  ];
}

export function buildPriceLevelStep(
  { place, priceLevel, assumptions }: HomeModel,
  { formatNumber }: Formatter,
): FormulaStep {
  const nationalLevel = formatNumber(place.country.priceLevel, PRICE_LEVEL_FRACTION_DIGITS);
  const origin = assumptions
    ? `The national ${nationalLevel} × an assumed ${formatNumber(assumptions.priceFactor, 2)}`
    : place.name;
  return {
    label: 'Price level',
    detail: `${origin}, where US prices are 1`,
    value: formatNumber(priceLevel, PRICE_LEVEL_FRACTION_DIGITS),
    highlight: 'first',
  };
}

export function buildMedianStep(
  { place, medianIncome, dataYear }: HomeModel,
  formatter: Formatter,
): FormulaStep {
  return {
    label: 'Median pay',
    detail: `${place.profile ? `${place.name}, ${dataYear}` : 'Assumed'}, a year before tax`,
    value: formatter.formatWholeMoney(medianIncome, place.country.currency),
    highlight: 'first',
  };
}

/** States where the figures of `home` come from. */
export function listHomeNotes({ place, dataYear, isWidened }: HomeModel): string[] {
  if (place.profile) return [`Source: ${place.profile.basis}`];
  const rangeNote = `${place.name} has no verified data, so this is a range. It starts from national figures (${place.country.name}, ${dataYear}), which you can change under Edit.`;
  return isWidened ? [rangeNote, WIDENED_RANGE_NOTE] : [rangeNote];
}
