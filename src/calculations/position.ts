import { atlas } from '@/data/atlas';
import type { Estimate } from '@/types/estimate';
import type { IncomeDistribution } from '@/types/incomeOverview';

import { mapEstimate } from './estimate';
import { calculateNormalCdf } from './normalDistribution';

export const MODELLED_COUNTRY_COUNT = atlas.nationalDistributions.length;

/** Returns the percentile (0 to 100) of `income`: 100 × Φ(ln(income / medianIncome) / spread). */
export function calculateLognormalPercentile(
  income: number,
  medianIncome: number,
  incomeSpread: number,
): number {
  const standardScore = Math.log(income / medianIncome) / incomeSpread;
  return 100 * calculateNormalCdf(standardScore);
}

/** `localIncome` is gross annual income in the currency of `distribution`. */
export function calculateLocalPercentile(
  localIncome: number,
  distribution: IncomeDistribution,
): Estimate {
  return mapEstimate(distribution.medianIncome, (medianIncome) =>
    calculateLognormalPercentile(localIncome, medianIncome, distribution.incomeSpread),
  );
}

/**
 * Returns the population-weighted mean of the national percentiles of `pppIncome`, which is gross
 * annual income in US dollars divided by the home price level.
 */
export function calculateGlobalPercentile(pppIncome: number): number {
  let weightedPercentileSum = 0;
  let totalPopulation = 0;
  for (const { population, gdpPerCapitaPpp, incomeSpread } of atlas.nationalDistributions) {
    const percentile = calculateLognormalPercentile(pppIncome, gdpPerCapitaPpp, incomeSpread);
    weightedPercentileSum += population * percentile;
    totalPopulation += population;
  }
  return weightedPercentileSum / totalPopulation;
}
