import { encodeDocument } from '@/store/storedDocument';
import type { Decision } from '@/types/decision';
import type { Kit } from '@/types/kit';
import type { PlaceAssumptions } from '@/types/placeAssumptions';
import type { Profile } from '@/types/profile';

/** What is on the phone before the app starts. Without a profile, it starts at onboarding. */
export interface StoredData {
  profile?: Profile;
  areAmountsHidden?: boolean;
  assumptions?: PlaceAssumptions[];
  decisions?: Decision[];
  kits?: Kit[];
  pendingDecisionIds?: string[];
}

export function buildStorageEntries({
  profile,
  areAmountsHidden = false,
  assumptions = [],
  decisions = [],
  kits = [],
  pendingDecisionIds = [],
}: StoredData): [string, string][] {
  if (profile === undefined) return [];
  return [
    ['wagedial/profile', encodeDocument({ profile })],
    ['wagedial/preferences', encodeDocument({ areAmountsHidden })],
    ['wagedial/assumptions', encodeDocument({ assumptions })],
    ['wagedial/decisions', encodeDocument({ decisions })],
    ['wagedial/kits', encodeDocument({ kits, pendingDecisionIds })],
  ];
}
