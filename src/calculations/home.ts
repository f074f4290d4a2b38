import { getPlace } from '@/data/places';
import type { NumberRange } from '@/types/estimate';
import type { HomeModel } from '@/types/incomeOverview';
import type { Place } from '@/types/place';
import type { HomeAssumptions, Profile } from '@/types/profile';

import { isPointRange, multiplyEstimates, widenPointRange } from './estimate';

/** A city's assumed prices, as multiples of its national price level. */
export const DEFAULT_PRICE_FACTOR: NumberRange = { min: 0.9, max: 1.2 };

/** Returns `storedAssumptions` if they were entered for `place`, or else its national figures. */
export function getHomeAssumptions(
  place: Place,
  storedAssumptions: HomeAssumptions | null,
): HomeAssumptions {
  if (storedAssumptions?.placeId === place.id) return storedAssumptions;
  return {
    placeId: place.id,
    priceFactor: DEFAULT_PRICE_FACTOR,
    medianIncome: place.country.medianIncomeRange,
  };
}

export function createHomeModel({
  homePlaceId,
  homeAssumptions,
}: Pick<Profile, 'homePlaceId' | 'homeAssumptions'>): HomeModel {
  const place = getPlace(homePlaceId);
  if (place.profile) {
    const { priceLevel, medianIncome, incomeSpread, dataYear, confidence } = place.profile;
    return {
      place,
      priceLevel,
      medianIncome,
      incomeSpread,
      dataYear,
      confidence,
      assumptions: null,
      isWidened: false,
    };
  }

  const assumptions = getHomeAssumptions(place, homeAssumptions);
  const { priceFactor, medianIncome } = assumptions;
  return {
    place,
    priceLevel: multiplyEstimates(place.country.priceLevel, widenPointRange(priceFactor)),
    medianIncome: widenPointRange(medianIncome),
    incomeSpread: place.country.incomeSpread,
    dataYear: place.country.dataYear,
    confidence: 'low',
    assumptions,
    isWidened: isPointRange(priceFactor) || isPointRange(medianIncome),
  };
}
