import Big from 'big.js';

import type { WorkSchedule } from '@/types/job';
import type { RaiseInput } from '@/types/raise';

import { countCommuteDays, MINUTES_PER_HOUR } from './job';

// These results are rounded up or down, where a binary floating-point error would change them by
// a whole step. Each formula therefore uses decimal arithmetic and divides only once.

function calculateWeeklyCommuteMinutes(schedule: WorkSchedule): Big {
  return Big(schedule.commuteMinDaily).times(countCommuteDays(schedule));
}

function calculateWeeklyMinutes(schedule: WorkSchedule): Big {
  const workMinutes = Big(schedule.weeklyHours).times(MINUTES_PER_HOUR);
  return workMinutes.plus(calculateWeeklyCommuteMinutes(schedule));
}

function deductTax(income: Big.BigSource, taxRate: number): Big {
  return Big(1).minus(taxRate).times(income);
}

/** Returns the unrounded gross income at which Life-Hour grows by exactly `growthRate`. */
function calculateRequiredIncome(input: RaiseInput, growthRate: number): Big {
  const { grossIncome, taxRate } = input.currentJob;
  const currentMinutes = calculateWeeklyMinutes(input.currentJob);
  const scaledNewMinutes = calculateWeeklyMinutes(input.newJob).times(Big(1).plus(growthRate));
  if (scaledNewMinutes.lte(currentMinutes)) {
    return scaledNewMinutes.times(grossIncome).div(currentMinutes);
  }
  const extraIncome = deductTax(grossIncome, taxRate)
    .times(scaledNewMinutes.minus(currentMinutes))
    .div(currentMinutes.times(Big(1).minus(input.marginalTaxRate)));
  return extraIncome.plus(grossIncome);
}

/**
 * Returns the smallest whole annual income at which Life-Hour does not fall.
 * From 50000 for 2040 annual hours to 2280 hours, it is 50000 × 2280 / 2040 rounded up: 55883.
 */
export function calculateThresholdIncome(input: RaiseInput): number {
  return calculateRequiredIncome(input, 0).round(0, Big.roundUp).toNumber();
}

/** Returns the smallest whole annual income at which Life-Hour does not fall after inflation. */
export function calculateRealThresholdIncome(input: RaiseInput): number {
  return calculateRequiredIncome(input, input.inflation).round(0, Big.roundUp).toNumber();
}

/** Returns whether the Life-Hour of `newJob` is at least that of `currentJob`. */
export function isLifeHourHeld(input: RaiseInput): boolean {
  return calculateRequiredIncome(input, 0).lte(input.newJob.grossIncome);
}

/**
 * Returns the most weekly hours, rounded down to 0.1, at which the income of `newJob` holds
 * Life-Hour. The result can be outside the valid range of `weeklyHours`.
 */
export function calculateBreakEvenHours(input: RaiseInput): number {
  const { currentJob, newJob, marginalTaxRate } = input;
  const baseIncome = Math.min(newJob.grossIncome, currentJob.grossIncome);
  const extraNetIncome = deductTax(Big(newJob.grossIncome).minus(baseIncome), marginalTaxRate);
  const newNetIncome = deductTax(baseIncome, currentJob.taxRate).plus(extraNetIncome);
  const currentNetIncome = deductTax(currentJob.grossIncome, currentJob.taxRate);

  return newNetIncome
    .times(calculateWeeklyMinutes(currentJob))
    .minus(currentNetIncome.times(calculateWeeklyCommuteMinutes(newJob)))
    .div(currentNetIncome.times(MINUTES_PER_HOUR))
    .round(1, Big.roundDown)
    .toNumber();
}
