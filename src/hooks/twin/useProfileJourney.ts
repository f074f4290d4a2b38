import { useMemo } from 'react';

import { calculateIncomeBand } from '@/calculations/incomeBand';
import { calculateIncomeOverview } from '@/calculations/incomeOverview';
import type { JourneyBand } from '@/services/api/twinTypes';
import { useProfile } from '@/store/profileStore';

type ProfileJourney = Omit<JourneyBand, 'careerStage'>;

/** Returns the parts of the journey band that follow from the profile; null without an income. */
export function useProfileJourney(): ProfileJourney | null {
  const profile = useProfile();
  return useMemo(() => {
    if (profile.income === null) return null;
    const { globalPercentile, home } = calculateIncomeOverview(profile, profile.income);
    return { incomeBand: calculateIncomeBand(globalPercentile), region: home.place.country.region };
  }, [profile]);
}
