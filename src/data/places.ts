import type { Place, ProfiledPlace } from '@/types/place';
import { createSearchIndex } from '@/utils/searchIndex';

import { atlas } from './atlas';
import { getCountry } from './countries';

/** Every place, in alphabetical order: an ID is the place's name in lowercase ASCII. */
export const PLACES: readonly Place[] = atlas.places
  .map(({ countryIso3, ...place }) => ({ ...place, country: getCountry(countryIso3) }))
  .sort((first, second) => (first.id < second.id ? -1 : 1));

export function hasProfile(place: Place): place is ProfiledPlace {
  return place.profile !== null;
}

export const PROFILED_PLACES: readonly ProfiledPlace[] = PLACES.filter(hasProfile);

const placesById = new Map(PLACES.map((place) => [place.id, place]));

export function isPlaceId(placeId: string): boolean {
  return placesById.has(placeId);
}

export function getPlace(placeId: string): Place {
  const place = placesById.get(placeId);
  if (!place) throw new Error(`Unknown place: placeId=${placeId}`);
  return place;
}

/** Lists the places whose name, alias or country matches a query, best match first. */
export const searchPlaces = createSearchIndex(PLACES, ({ name, aliases, country }) => [
  name,
  ...aliases,
  country.name,
  country.iso3,
  ...country.aliases,
]);
