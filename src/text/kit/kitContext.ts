import Big from 'big.js';

import { calculatePeriodPay } from '@/calculations/job';
import { calculateKitAnalysis } from '@/calculations/kitAnalysis';
import { getCurrency } from '@/data/currencies';
import { formatCount } from '@/text/count';
import { PAY_PERIOD_UNITS } from '@/text/pay';
import type { RaiseDecision, RaiseTerms } from '@/types/decision';
import type { KitAnalysis } from '@/types/kitAnalysis';
import type { Formatter } from '@/utils/formatter';

/** The input of every function that words a kit, for the screen and for the PDF. */
export interface KitContext extends KitAnalysis {
  terms: RaiseTerms;
  currency: string;
  formatter: Formatter;
}

export function createKitContext(
  { type, currency }: RaiseDecision,
  terms: RaiseTerms,
  formatter: Formatter,
): KitContext {
  return { ...calculateKitAnalysis(type, terms), terms, currency, formatter };
}

/** A threshold that the offer matches differs from it only by rounding to a whole income. */
function isOfferedIncome(context: KitContext, annualIncome: number): boolean {
  const { offeredIncome, offerPosition, thresholdIncome } = context;
  return (
    annualIncome === offeredIncome ||
    (offerPosition === 'equal' && annualIncome === thresholdIncome)
  );
}

/**
 * Formats `annualIncome` in the pay period of the offer, as in "$4,657 a month". Any amount other
 * than the offer is rounded up, so that the amount shown never adds up to less than `annualIncome`.
 */
export function formatPeriodPay(context: KitContext, annualIncome: number): string {
  const { terms, currency, formatter } = context;
  const { amount: offeredAmount, period } = terms.newJob.pay;
  const fractionDigits = period === 'hour' ? getCurrency(currency).fractionDigits : 0;
  const roundedAmount = Big(calculatePeriodPay(annualIncome, terms.newJob))
    .round(fractionDigits, Big.roundUp)
    .toNumber();
  const amount = isOfferedIncome(context, annualIncome) ? offeredAmount : roundedAmount;
  return `${formatter.formatPayAmount(amount, currency, period)} ${PAY_PERIOD_UNITS[period]}`;
}

/** Returns the caption of an annual amount, with its equivalent in the pay period of the offer. */
export function describeIncomeUnit(context: KitContext, annualIncome: number): string {
  return context.terms.newJob.pay.period === 'year'
    ? 'a year, before tax'
    : `a year, or ${formatPeriodPay(context, annualIncome)}`;
}

export function formatRemoteDays(dayCount: number): string {
  return formatCount(dayCount, 'remote day');
}
