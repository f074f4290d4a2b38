import { calculatePeriodPay } from '@/calculations/job';
import { calculateRelativeChange } from '@/calculations/raise';
import type { RaiseTerms } from '@/types/decision';
import type { RaiseResult } from '@/types/raise';
import type { Formatter } from '@/utils/formatter';

import { getChangeDirection } from './change';

const PAY_PHRASES = { increase: 'More pay', decrease: 'Less pay', unchanged: 'Same pay' };
const COMPARATIVES = { increase: 'more', decrease: 'less', unchanged: 'the same' };

/** Uses the buying-power wording when inflation changes the direction of Life-Hour. */
export function describeRaiseVerdict(result: RaiseResult): string {
  const payDirection = getChangeDirection(result.headlineRaise);
  const payPhrase = PAY_PHRASES[payDirection];
  const realDirection = getChangeDirection(result.realLifeHourChange);
  const conjunction = payDirection === realDirection ? 'and' : 'but';
  return getChangeDirection(result.lifeHourChange) === realDirection
    ? `${payPhrase}, ${COMPARATIVES[realDirection]} for each hour`
    : `${payPhrase}, ${conjunction} each hour buys ${COMPARATIVES[realDirection]}`;
}

function describeTimeChange(annualHoursChange: number, formatter: Formatter): string {
  const hourCount = Math.round(Math.abs(annualHoursChange));
  if (hourCount === 0) return 'for the same time';
  const comparative = annualHoursChange > 0 ? 'more' : 'fewer';
  const unit = hourCount === 1 ? 'hour' : 'hours';
  return `with **${formatter.formatNumber(hourCount)} ${comparative} ${unit}** of work and travel a year`;
}

/** Returns a sentence for EmphasizedText. */
export function explainRaiseResult(result: RaiseResult, formatter: Formatter): string {
  const headlineRaise = formatter.formatPercentChange(result.headlineRaise);
  const realRaise = formatter.formatPercentChange(result.realRaise);
  const timeChange = describeTimeChange(result.annualHoursChange, formatter);
  return `A headline of ${headlineRaise} is a **Real Raise of ${realRaise}**, ${timeChange}.`;
}

/** Lists the change in annual take-home pay, and the change in the period that the user typed. */
export function listPayChanges(
  { currentJob, newJob }: RaiseTerms,
  result: RaiseResult,
  currency: string,
  formatter: Formatter,
): { label: string; value: string }[] {
  const annualChange = {
    label: 'Take-home a year',
    value: formatter.formatMoneyChange(result.annualNetIncomeChange, currency),
  };
  const { period } = newJob.pay;
  if (period === 'year' || period !== currentJob.pay.period) return [annualChange];

  if (period === 'hour') {
    const rateChange = calculateRelativeChange(currentJob.pay.amount, newJob.pay.amount);
    return [
      { label: 'Hourly rate', value: formatter.formatPercentChange(rateChange) },
      annualChange,
    ];
  }
  const paymentChange =
    calculatePeriodPay(result.netIncomeAfter, newJob) -
    calculatePeriodPay(result.netIncomeBefore, currentJob);
  return [
    { label: 'Take-home a month', value: formatter.formatMoneyChange(paymentChange, currency) },
    annualChange,
  ];
}
