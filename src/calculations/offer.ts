import { getPlace } from '@/data/places';
import type { Baseline } from '@/types/baseline';
import type { Estimate } from '@/types/estimate';
import type { HomeModel } from '@/types/incomeOverview';
import type { OfferFactor, OfferResult, OfferTerms } from '@/types/offer';
import type { Place } from '@/types/place';

import { convertCurrency, getExchangeRate } from './currency';
import { divideEstimates, mapEstimate } from './estimate';
import { createHomeModel, getHomeAssumptions } from './home';
import { calculateAnnualHours, calculateLifeHour, calculateNetIncome, createJob } from './job';
import { calculatePlacePrices } from './placePrices';
import { calculateRelativeChange } from './raise';

function measureOffer(terms: OfferTerms, baseline: Baseline, relativePrice: Estimate): OfferResult {
  const currentJob = createJob(baseline.job, baseline.taxRate);
  const offeredJob = createJob(terms.job, terms.taxRate);
  const currentNetIncome = calculateNetIncome(currentJob);
  const netIncome = convertCurrency(
    calculateNetIncome(offeredJob),
    terms.currency,
    baseline.currency,
  );
  const adjustedNetIncome = divideEstimates(netIncome, relativePrice);
  const annualHours = calculateAnnualHours(offeredJob);
  const lifeHourBefore = calculateLifeHour(currentJob);
  const lifeHourAfter = divideEstimates(adjustedNetIncome, annualHours);

  return {
    exchangeRate: getExchangeRate(terms.currency, baseline.currency),
    relativePrice,
    grossIncome: convertCurrency(offeredJob.grossIncome, terms.currency, baseline.currency),
    netIncome,
    adjustedNetIncome,
    currentNetIncome,
    moneyChange: mapEstimate(adjustedNetIncome, (income) => income - currentNetIncome),
    relativeMoneyChange: mapEstimate(adjustedNetIncome, (income) =>
      calculateRelativeChange(currentNetIncome, income),
    ),
    annualHoursChange: annualHours - calculateAnnualHours(currentJob),
    lifeHourBefore,
    lifeHourAfter,
    lifeHourChange: mapEstimate(lifeHourAfter, (lifeHour) =>
      calculateRelativeChange(lifeHourBefore, lifeHour),
    ),
  };
}

function createOfferHomeModel({ homePriceFactor }: OfferTerms, baseline: Baseline): HomeModel {
  if (homePriceFactor === null) return createHomeModel(baseline);
  const assumptions = getHomeAssumptions(getPlace(baseline.homePlaceId), baseline.homeAssumptions);
  return createHomeModel({
    ...baseline,
    homeAssumptions: { ...assumptions, priceFactor: homePriceFactor },
  });
}

/** Measures an offer against the `baseline` with which its `terms` were entered. */
export function calculateOfferResult(terms: OfferTerms, baseline: Baseline): OfferResult {
  const { relativePrice } = calculatePlacePrices(
    getPlace(terms.placeId),
    createOfferHomeModel(terms, baseline),
    terms.assumedRelativePrice,
  );
  return measureOffer(terms, baseline, relativePrice);
}

/**
 * Measures a saved offer against `currentBaseline`. An assumed price is relative to the home of
 * `savedBaseline`, so after a change of home it is converted through that home's price level.
 */
export function calculateRebasedOfferResult(
  terms: OfferTerms,
  savedBaseline: Baseline,
  currentBaseline: Baseline,
): OfferResult {
  const { homePlaceId } = currentBaseline;
  if (homePlaceId === savedBaseline.homePlaceId || homePlaceId === terms.placeId) {
    return calculateOfferResult(terms, currentBaseline);
  }
  const { priceLevel } = calculatePlacePrices(
    getPlace(terms.placeId),
    createHomeModel(savedBaseline),
    terms.assumedRelativePrice,
  );
  const relativePrice = divideEstimates(priceLevel, createHomeModel(currentBaseline).priceLevel);
  return measureOffer(terms, currentBaseline, relativePrice);
}

/** Returns the factors to verify for an offer in `place`. */
export function listOfferFactors(place: Place, homePlace: Place): OfferFactor[] {
  const factors: OfferFactor[] = ['team', 'growth', 'stability', 'flexibility', 'benefits'];
  if (place.id !== homePlace.id) factors.push('rent', 'movingCosts');
  if (place.country.iso3 !== homePlace.country.iso3) factors.push('visa');
  return factors;
}
