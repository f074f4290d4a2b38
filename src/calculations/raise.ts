import type { RaiseTerms } from '@/types/decision';
import type { RaiseInput, RaiseResult } from '@/types/raise';

import { calculateAnnualHours, calculateLifeHour, calculateNetIncome, createJob } from './job';

export function createRaiseInput(terms: RaiseTerms): RaiseInput {
  const { taxRate, ...newJob } = createJob(terms.newJob, terms.taxRate);
  return {
    currentJob: createJob(terms.currentJob, taxRate),
    newJob,
    inflation: terms.inflation,
    marginalTaxRate: terms.marginalTaxRate ?? taxRate,
  };
}

/** Returns the net income of `newJob`: only pay above today's is taxed at `marginalTaxRate`. */
export function calculateNewNetIncome({ currentJob, newJob, marginalTaxRate }: RaiseInput): number {
  const baseIncome = Math.min(newJob.grossIncome, currentJob.grossIncome);
  const extraIncome = newJob.grossIncome - baseIncome;
  return baseIncome * (1 - currentJob.taxRate) + extraIncome * (1 - marginalTaxRate);
}

/** Returns the change from `before` to `after` as a fraction, deflated by `inflation`. */
export function calculateRelativeChange(before: number, after: number, inflation = 0): number {
  return after / before / (1 + inflation) - 1;
}

export function calculateRaiseResult(input: RaiseInput): RaiseResult {
  const { currentJob, newJob, inflation } = input;
  const currentNetIncome = calculateNetIncome(currentJob);
  const newNetIncome = calculateNewNetIncome(input);
  const newAnnualHours = calculateAnnualHours(newJob);
  const lifeHourBefore = calculateLifeHour(currentJob);
  const lifeHourAfter = newNetIncome / newAnnualHours;

  return {
    headlineRaise: calculateRelativeChange(currentJob.grossIncome, newJob.grossIncome),
    realRaise: calculateRelativeChange(currentNetIncome, newNetIncome, inflation),
    lifeHourBefore,
    lifeHourAfter,
    lifeHourChange: calculateRelativeChange(lifeHourBefore, lifeHourAfter),
    realLifeHourChange: calculateRelativeChange(lifeHourBefore, lifeHourAfter, inflation),
    annualHoursChange: newAnnualHours - calculateAnnualHours(currentJob),
    netIncomeBefore: currentNetIncome,
    netIncomeAfter: newNetIncome,
    annualNetIncomeChange: newNetIncome - currentNetIncome,
  };
}
