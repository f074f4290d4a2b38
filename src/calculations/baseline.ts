import type { Baseline } from '@/types/baseline';
import type { Profile } from '@/types/profile';

import { createHomeModel } from './home';

/** Returns a copy of the profile's job and home, or null before an income is entered. */
export function createBaseline(profile: Profile): Baseline | null {
  if (!profile.income) return null;
  const { pay, weeklyHours, commuteMinDaily, workdaysWeek, remoteDaysWeek, taxRate } =
    profile.income;
  return {
    job: { pay, weeklyHours, commuteMinDaily, workdaysWeek, remoteDaysWeek },
    taxRate,
    currency: profile.currency,
    homePlaceId: profile.homePlaceId,
    homeAssumptions: createHomeModel(profile).assumptions,
  };
}
