import { atlas } from '@/data/atlas';
import type { Estimate } from '@/types/estimate';
import type { Household } from '@/types/profile';

import { mapEstimate } from './estimate';
import { calculateNetIncome } from './job';

export const BUYING_POWER_REFERENCE = atlas.buyingPowerReference;

/** US median take-home pay, which has a Buying Power of 100 at US prices. */
export const REFERENCE_NET_INCOME_USD = calculateNetIncome({
  grossIncome: BUYING_POWER_REFERENCE.medianIncome,
  taxRate: BUYING_POWER_REFERENCE.taxRate,
});

// The weights of the OECD-modified equivalence scale.
export const FURTHER_ADULT_WEIGHT = 0.5;
export const CHILD_WEIGHT = 0.3;

/** For netIncomeUsd 45000 and priceLevel 1.126, the index is approximately 87. */
export function calculateBuyingPower(netIncomeUsd: number, priceLevel: Estimate): Estimate {
  return mapEstimate(
    priceLevel,
    (level) => (100 * netIncomeUsd) / level / REFERENCE_NET_INCOME_USD,
  );
}

/** Returns the needs of a household as a multiple of the needs of one adult. */
export function calculateEquivalenceScale({ adults, children }: Household): number {
  return 1 + FURTHER_ADULT_WEIGHT * (adults - 1) + CHILD_WEIGHT * children;
}
