import {
  calculateAnnualCommuteHours,
  calculateAnnualWorkHours,
  countCommuteDays,
  PAID_WEEKS_PER_YEAR,
  WORK_WEEKS_PER_YEAR,
} from '@/calculations/job';
import { formatCount } from '@/text/count';
import type { Formula, FormulaStep } from '@/types/formula';
import type { IncomeOverview } from '@/types/incomeOverview';
import type { Pay } from '@/types/job';
import type { Formatter } from '@/utils/formatter';

import { buildNetIncomeStep, TAX_RATE_FRACTION_DIGITS } from './commonParts';

function buildAnnualPaySteps(
  { job, currency }: IncomeOverview,
  pay: Pay,
  formatter: Formatter,
): FormulaStep[] {
  if (pay.period === 'year') return [];
  const periodCount =
    pay.period === 'month'
      ? formatCount(pay.paymentsPerYear, 'payment')
      : `${formatter.formatHours(job.weeklyHours, 2)} × ${PAID_WEEKS_PER_YEAR} paid weeks`;
  return [
    {
      label: 'Pay for the year',
      detail: `${formatter.formatPayAmount(pay.amount, currency, pay.period)} × ${periodCount}`,
      value: formatter.formatWholeMoney(job.grossIncome, currency),
    },
  ];
}

export function buildLifeHourFormula(
  overview: IncomeOverview,
  pay: Pay,
  formatter: Formatter,
): Formula {
  const { job, currency, lifeHour } = overview;
  const grossIncome = formatter.formatWholeMoney(job.grossIncome, currency);
  const taxRate = formatter.formatPercent(job.taxRate, TAX_RATE_FRACTION_DIGITS);
  const workHours = formatter.formatHours(calculateAnnualWorkHours(job));
  const commuteHours = formatter.formatHours(calculateAnnualCommuteHours(job));
  const commuteDays = formatCount(countCommuteDays(job), 'day');
  const workWeeks = formatCount(WORK_WEEKS_PER_YEAR, 'week');

  return {
    name: 'Your Life-Hour',
    numerator: [{ text: `${grossIncome} × (1\u00A0−\u00A0${taxRate})` }],
    denominator: [
      { text: workHours, highlight: 'first' },
      { text: ' + ' },
      { text: commuteHours, highlight: 'second' },
    ],
    relation: '=',
    result: formatter.formatMoney(lifeHour, currency),
    steps: [
      ...buildAnnualPaySteps(overview, pay, formatter),
      buildNetIncomeStep(overview, formatter),
      {
        label: 'Work time',
        detail: `${formatter.formatHours(job.weeklyHours, 2)} × ${workWeeks}`,
        value: workHours,
        highlight: 'first',
      },
      {
        label: 'Commute time',
        detail: `${formatter.formatNumber(job.commuteMinDaily, 1)} min × ${commuteDays} × ${workWeeks}`,
        value: commuteHours,
        highlight: 'second',
      },
    ],
    notes: [
      `The model counts ${WORK_WEEKS_PER_YEAR} working weeks a year and uses the tax rate you entered. It is an estimate.`,
    ],
    isUnverified: false,
  };
}
