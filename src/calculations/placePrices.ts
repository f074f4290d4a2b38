import type { Estimate, NumberRange } from '@/types/estimate';
import type { HomeModel } from '@/types/incomeOverview';
import type { Place } from '@/types/place';

import { divideEstimates, getBounds, multiplyEstimates, widenPointRange } from './estimate';
import { DEFAULT_PRICE_FACTOR } from './home';

interface PlacePrices {
  /** A multiple of US prices. */
  priceLevel: Estimate;
  /** A multiple of home prices. */
  relativePrice: Estimate;
}

export function needsPriceAssumption(place: Place, homePlaceId: string): boolean {
  return place.profile === null && place.id !== homePlaceId;
}

/** `assumedRelativePrice` is required exactly where `needsPriceAssumption` is true. */
export function calculatePlacePrices(
  place: Place,
  home: HomeModel,
  assumedRelativePrice: NumberRange | null,
): PlacePrices {
  if (place.id === home.place.id) return { priceLevel: home.priceLevel, relativePrice: 1 };
  if (place.profile) {
    const { priceLevel } = place.profile;
    return { priceLevel, relativePrice: divideEstimates(priceLevel, home.priceLevel) };
  }
  if (!assumedRelativePrice) {
    throw new Error(`assumedRelativePrice is null for the unprofiled placeId=${place.id}`);
  }
  const relativePrice = widenPointRange(assumedRelativePrice);
  return { priceLevel: multiplyEstimates(home.priceLevel, relativePrice), relativePrice };
}

/**
 * Returns a starting assumption for the prices of `place` relative to home, from its national price
 * level. Returns null within one country, where national figures cannot tell two cities apart.
 */
export function calculateNationalRelativePrice(place: Place, home: HomeModel): NumberRange | null {
  if (place.country.iso3 === home.place.country.iso3) return null;
  const priceLevel = multiplyEstimates(place.country.priceLevel, DEFAULT_PRICE_FACTOR);
  return getBounds(divideEstimates(priceLevel, home.priceLevel));
}
