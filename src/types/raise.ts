import type { Job } from './job';

/** A raise as calculations take it. Rates are fractions. */
export interface RaiseInput {
  currentJob: Job;
  newJob: Omit<Job, 'taxRate'>;
  inflation: number;
  /** Applies only to income above `currentJob.grossIncome`. */
  marginalTaxRate: number;
}

/** Unrounded. Raises and Life-Hour changes are fractions; `real` means after inflation. */
export interface RaiseResult {
  headlineRaise: number;
  realRaise: number;
  lifeHourBefore: number;
  lifeHourAfter: number;
  lifeHourChange: number;
  realLifeHourChange: number;
  annualHoursChange: number;
  netIncomeBefore: number;
  netIncomeAfter: number;
  annualNetIncomeChange: number;
}
