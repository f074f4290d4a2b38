import type { PayPeriod } from '@/types/job';
import type { TimeAlternatives } from '@/types/kitAnalysis';
import type { RaiseInput } from '@/types/raise';

import { calculateWorkdayHours, MAX_WORKDAY_HOURS, WEEKLY_HOURS_LIMITS } from './job';
import { calculateBreakEvenHours, isLifeHourHeld } from './threshold';

function findMaxWeeklyHours(input: RaiseInput): number | null {
  const weeklyHours = calculateBreakEvenHours(input);
  const { work, commute } = calculateWorkdayHours({ ...input.newJob, weeklyHours });
  const isValid =
    weeklyHours >= WEEKLY_HOURS_LIMITS.min &&
    weeklyHours <= WEEKLY_HOURS_LIMITS.max &&
    work + commute <= MAX_WORKDAY_HOURS;
  return isValid ? weeklyHours : null;
}

function findMinRemoteDays(input: RaiseInput): number | null {
  for (let remoteDaysWeek = 0; remoteDaysWeek <= input.newJob.workdaysWeek; remoteDaysWeek++) {
    if (isLifeHourHeld({ ...input, newJob: { ...input.newJob, remoteDaysWeek } })) {
      return remoteDaysWeek;
    }
  }
  return null;
}

/**
 * Hourly pay has no hours alternative, because fewer hours would also lower the income. An offer
 * that already holds Life-Hour has no remote days alternative.
 */
export function calculateTimeAlternatives(
  input: RaiseInput,
  offeredPayPeriod: PayPeriod,
): TimeAlternatives {
  return {
    maxWeeklyHours: offeredPayPeriod === 'hour' ? null : findMaxWeeklyHours(input),
    minRemoteDays: isLifeHourHeld(input) ? null : findMinRemoteDays(input),
  };
}
