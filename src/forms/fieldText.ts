import { getCurrency } from '@/data/currencies';
import type { NumberRange } from '@/types/estimate';
import type { RangeValues } from '@/types/formValues';
import type { NumberLocale } from '@/types/numberLocale';
import { formatDecimalInput } from '@/utils/formatDecimalInput';
import { roundNumber } from '@/utils/rounding';

/** What the schema and the field text of a form with amounts depend on. */
export interface MoneyContext {
  locale: NumberLocale;
  currency: string;
}

/** Formats a whole amount without fraction digits ("60,000"), and any other with all ("18.50"). */
export function formatAmountInput(amount: number | null, context: MoneyContext): string {
  if (amount === null) return '';
  const { fractionDigits } = getCurrency(context.currency);
  return formatDecimalInput(amount, context.locale, Number.isInteger(amount) ? 0 : fractionDigits);
}

export function formatPercentInput(fraction: number | null, locale: NumberLocale): string {
  return fraction === null ? '' : formatDecimalInput(roundNumber(fraction * 100, 2), locale);
}

export function formatRangeInput(range: NumberRange | null, locale: NumberLocale): RangeValues {
  if (range === null) return { min: '', max: '' };
  return { min: formatDecimalInput(range.min, locale), max: formatDecimalInput(range.max, locale) };
}
