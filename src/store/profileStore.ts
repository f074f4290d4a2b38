import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';

import { getCurrencyForNewHome } from '@/calculations/homeCurrency';
import type { HomeSetup, Profile } from '@/types/profile';

import {
  currencySchema,
  jobTermsSchema,
  nonNegativeNumberSchema,
  placeIdSchema,
  positiveNumberSchema,
  taxRateSchema,
  timestampSchema,
} from './commonSchemas';
import { createPersistedStore } from './createPersistedStore';
import { homeAssumptionsSchema } from './homeAssumptionsSchema';

const profileSchema = v.object({
  id: v.string(),
  homePlaceId: placeIdSchema,
  currency: currencySchema,
  adults: positiveNumberSchema,
  children: nonNegativeNumberSchema,
  income: v.nullable(
    v.object({
      ...jobTermsSchema.entries,
      taxRate: taxRateSchema,
      otherAdultsNetIncome: v.nullable(nonNegativeNumberSchema),
    }),
  ),
  homeAssumptions: v.nullable(homeAssumptionsSchema),
  updatedAt: timestampSchema,
});

/** `profile` is null until onboarding, with its acknowledgment, is complete. */
export const profileStore = createPersistedStore<{ profile: Profile | null }>({
  name: 'profile',
  schema: v.object({ profile: v.nullable(profileSchema) }),
  initialState: { profile: null },
});

export function useIsOnboarded(): boolean {
  return profileStore.useStore((state) => state.profile !== null);
}

function requireProfile(profile: Profile | null): Profile {
  if (profile === null) throw new Error('profile is null: onboarding is not complete');
  return profile;
}

/** Returns the profile. Only screens that follow onboarding may call it. */
export function useProfile(): Profile {
  return requireProfile(profileStore.useStore((state) => state.profile));
}

export function createProfile(homeSetup: HomeSetup): Promise<boolean> {
  return profileStore.saveState({
    profile: {
      ...homeSetup,
      id: randomUUID(),
      income: null,
      homeAssumptions: null,
      updatedAt: new Date().toISOString(),
    },
  });
}

export function updateProfile(
  changes: Partial<Omit<Profile, 'id' | 'updatedAt'>>,
): Promise<boolean> {
  const profile = requireProfile(profileStore.getState().profile);
  return profileStore.saveState({
    profile: { ...profile, ...changes, updatedAt: new Date().toISOString() },
  });
}

export function changeHomePlace(homePlaceId: string): Promise<boolean> {
  const profile = requireProfile(profileStore.getState().profile);
  const currency = getCurrencyForNewHome(profile, homePlaceId, profile.income !== null);
  return updateProfile({ homePlaceId, currency });
}
