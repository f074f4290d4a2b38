import type { Estimate, NumberRange } from '@/types/estimate';
import type { IncomeOverview } from '@/types/incomeOverview';
import type { Profile, ProfileIncome } from '@/types/profile';
import type { PositionBands, RaiseBands } from '@/types/shareBands';
import { roundEstimate } from '@/utils/rounding';

import { getBounds } from './estimate';
import { calculateIncomeOverview } from './incomeOverview';
import { calculateAnnualPay } from './job';

const INCOME_BUCKET_RATIO = 1.4;
const BAND_STEP_POINTS = 5;
const LIFE_HOUR_STEPS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** Returns 1.4ⁿ to 1.4ⁿ⁺¹, for the integer n at which that range contains `grossIncome`. */
function getIncomeBucket(grossIncome: number): NumberRange {
  const exponent = Math.floor(Math.log(grossIncome) / Math.log(INCOME_BUCKET_RATIO));
  return { min: INCOME_BUCKET_RATIO ** exponent, max: INCOME_BUCKET_RATIO ** (exponent + 1) };
}

function listStepsAround(lifeHour: number): number[] {
  const powerOfTen = 10 ** Math.floor(Math.log10(lifeHour));
  return LIFE_HOUR_STEPS.map((step) => step * powerOfTen);
}

function createLifeHourBand(lowest: number, highest: number): NumberRange {
  return {
    min: Math.max(...listStepsAround(lowest).filter((step) => step <= lowest)),
    max: Math.min(...listStepsAround(highest).filter((step) => step >= highest)),
  };
}

/** Returns the multiples of 5 points that enclose `lowest` and `highest`. */
function createPointBand(lowest: Estimate, highest: Estimate): NumberRange {
  const stepCounts = {
    min: getBounds(lowest).min / BAND_STEP_POINTS,
    max: getBounds(highest).max / BAND_STEP_POINTS,
  };
  const { min, max } = getBounds(roundEstimate(stepCounts, 0));
  return { min: min * BAND_STEP_POINTS, max: max * BAND_STEP_POINTS };
}

/**
 * Returns bands that each cover the whole bucket of `income`. Bands taken from the exact income
 * could be intersected to within 1% of it.
 */
export function calculatePositionBands(profile: Profile, income: ProfileIncome): PositionBands {
  function calculateOverviewAt(amount: number): IncomeOverview {
    return calculateIncomeOverview(profile, {
      ...income,
      pay: { ...income.pay, amount, period: 'year' },
    });
  }

  const bucket = getIncomeBucket(calculateAnnualPay(income.pay, income.weeklyHours));
  const lowest = calculateOverviewAt(bucket.min);
  const highest = calculateOverviewAt(bucket.max);

  return {
    globalPercentile: createPointBand(lowest.globalPercentile, highest.globalPercentile),
    localPercentile: createPointBand(lowest.localPercentile, highest.localPercentile),
    lifeHour: createLifeHourBand(lowest.lifeHour, highest.lifeHour),
    currency: profile.currency,
    dataYear: lowest.home.dataYear,
    isUnverified: lowest.home.place.profile === null,
  };
}

/** A `change` on a boundary takes the band above it, so that no band is a single value. */
function createChangeBand(change: number): NumberRange {
  const { min } = createPointBand(change * 100, change * 100);
  return { min: min / 100, max: (min + BAND_STEP_POINTS) / 100 };
}

export function calculateRaiseBands(changes: Record<keyof RaiseBands, number>): RaiseBands {
  return {
    headlineRaise: createChangeBand(changes.headlineRaise),
    realRaise: createChangeBand(changes.realRaise),
    realLifeHourChange: createChangeBand(changes.realLifeHourChange),
  };
}
