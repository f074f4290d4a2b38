import type { Place } from '@/types/place';

export const NO_PLACE_FOUND_HINT = 'Try its country, or the nearest large city.';

export const WIDENED_RANGE_NOTE =
  'You entered the same lowest and highest value, so the range is widened by 5% each way.';

/** Returns "Tokyo, Japan", or only the name of a city-state. */
export function describePlace({ name, country }: Place): string {
  return name === country.name ? name : `${name}, ${country.name}`;
}

export function describeCoverage(place: Place): string {
  return place.profile ? 'profile' : 'assumptions only';
}
