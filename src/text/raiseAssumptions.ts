import { countCommuteDays, PAID_WEEKS_PER_YEAR, WORK_WEEKS_PER_YEAR } from '@/calculations/job';
import type { RaiseTerms } from '@/types/decision';
import type { WorkSchedule } from '@/types/job';
import type { Formatter } from '@/utils/formatter';

import { formatCount } from './count';

export const RAISE_OMISSIONS = 'Left out: overtime premiums, pension, fares and childcare.';

export interface Assumption {
  label: string;
  value: string;
}

export function describeCommute(schedule: WorkSchedule, formatter: Formatter): string {
  const dayCount = countCommuteDays(schedule);
  if (dayCount === 0 || schedule.commuteMinDaily === 0) return 'None';
  const minutes = formatter.formatNumber(schedule.commuteMinDaily, 1);
  return `${minutes} min × ${formatCount(dayCount, 'day')}`;
}

function listCommutes({ currentJob, newJob }: RaiseTerms, formatter: Formatter): Assumption[] {
  const currentCommute = describeCommute(currentJob, formatter);
  const newCommute = describeCommute(newJob, formatter);
  if (currentCommute === newCommute) return [{ label: 'Commute', value: currentCommute }];
  return [
    { label: 'Commute today', value: currentCommute },
    { label: 'Commute afterwards', value: newCommute },
  ];
}

export function listRaiseAssumptions(terms: RaiseTerms, formatter: Formatter): Assumption[] {
  const { currentJob, newJob, taxRate, marginalTaxRate, inflation } = terms;
  const assumptions = [
    { label: 'Tax on today’s pay', value: formatter.formatPercent(taxRate, 2) },
    {
      label: 'Tax on the extra pay',
      value: formatter.formatPercent(marginalTaxRate ?? taxRate, 2),
    },
    { label: 'Inflation', value: formatter.formatPercent(inflation, 2) },
    ...listCommutes(terms, formatter),
    { label: 'Working weeks a year', value: formatter.formatNumber(WORK_WEEKS_PER_YEAR) },
  ];
  if (currentJob.pay.period === 'hour' || newJob.pay.period === 'hour') {
    assumptions.push({
      label: 'Paid weeks a year',
      value: formatter.formatNumber(PAID_WEEKS_PER_YEAR),
    });
  }
  return assumptions;
}
