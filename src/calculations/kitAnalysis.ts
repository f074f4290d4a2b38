import type { RaiseDecision, RaiseTerms } from '@/types/decision';
import type { KitAnalysis, OfferPosition } from '@/types/kitAnalysis';
import type { RaiseInput } from '@/types/raise';

import { countCommuteDays } from './job';
import { calculateRaiseResult, createRaiseInput } from './raise';
import { calculateScenarios } from './scenarios';
import {
  calculateRealThresholdIncome,
  calculateThresholdIncome,
  isLifeHourHeld,
} from './threshold';
import { calculateTimeAlternatives } from './timeAlternatives';

/** A smaller loss of Real Raise is displayed as 0%. */
const MIN_REAL_LOSS = 0.0005;

/** `thresholdIncome` is whole, so an offer less than one unit above it counts as equal. */
function getOfferPosition(input: RaiseInput, thresholdIncome: number): OfferPosition {
  if (!isLifeHourHeld(input)) return 'below';
  return input.newJob.grossIncome - thresholdIncome < 1 ? 'equal' : 'above';
}

export function calculateKitAnalysis(type: RaiseDecision['type'], terms: RaiseTerms): KitAnalysis {
  const input = createRaiseInput(terms);
  const { currentJob, newJob } = input;
  const offerResult = calculateRaiseResult(input);
  const thresholdIncome = calculateThresholdIncome(input);
  const offerPosition = getOfferPosition(input, thresholdIncome);
  const isPayCut = newJob.grossIncome < currentJob.grossIncome;

  return {
    currentIncome: currentJob.grossIncome,
    offeredIncome: newJob.grossIncome,
    offerResult,
    thresholdIncome,
    realThresholdIncome: calculateRealThresholdIncome(input),
    offerPosition,
    facts: {
      isPromotion: type === 'promotion',
      isPayCut,
      hasMoreHours: newJob.weeklyHours > currentJob.weeklyHours,
      hasFewerHours: newJob.weeklyHours < currentJob.weeklyHours,
      hasLongerCommute:
        newJob.commuteMinDaily > currentJob.commuteMinDaily && countCommuteDays(newJob) > 0,
      // Dropping a remote workday is not a return to the office.
      hasFewerRemoteDays:
        newJob.remoteDaysWeek < currentJob.remoteDaysWeek &&
        countCommuteDays(newJob) > countCommuteDays(currentJob),
      isBelowInflation: !isPayCut && offerResult.realRaise <= -MIN_REAL_LOSS,
      isAboveThreshold: offerPosition === 'above',
    },
    timeAlternatives: calculateTimeAlternatives(input, terms.newJob.pay.period),
    scenarios: calculateScenarios(input),
  };
}
