import { PROFILED_PLACES } from '@/data/places';
import type { Estimate } from '@/types/estimate';
import type {
  HomeModel,
  IncomeDistribution,
  IncomeLens,
  IncomeQuartiles,
} from '@/types/incomeOverview';

import { divideEstimates, mapEstimate, multiplyEstimates } from './estimate';

/** Φ⁻¹(0.75). */
const UPPER_QUARTILE_STANDARD_SCORE = 0.6744897501960817;

function calculateIncomeAtScore(
  standardScore: Estimate,
  distribution: IncomeDistribution,
): Estimate {
  const medianMultiple = mapEstimate(standardScore, (score) =>
    Math.exp(score * distribution.incomeSpread),
  );
  return multiplyEstimates(distribution.medianIncome, medianMultiple);
}

export function calculateIncomeQuartiles(distribution: IncomeDistribution): IncomeQuartiles {
  return {
    lowerQuartile: calculateIncomeAtScore(-UPPER_QUARTILE_STANDARD_SCORE, distribution),
    upperQuartile: calculateIncomeAtScore(UPPER_QUARTILE_STANDARD_SCORE, distribution),
  };
}

/** `localIncome` is gross annual income in the currency of the home place. */
export function calculateIncomeLens(localIncome: number, home: HomeModel): IncomeLens {
  const medianMultiple = divideEstimates(localIncome, home.medianIncome);
  const standardScore = mapEstimate(
    medianMultiple,
    (multiple) => Math.log(multiple) / home.incomeSpread,
  );
  return {
    ...calculateIncomeQuartiles(home),
    medianMultiple,
    otherPlaces: PROFILED_PLACES.filter(({ id }) => id !== home.place.id).map((place) => ({
      place,
      income: calculateIncomeAtScore(standardScore, place.profile),
    })),
  };
}
