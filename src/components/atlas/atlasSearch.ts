import { searchPlaces } from '@/data/places';
import type { Place, Region } from '@/types/place';

export type AtlasFilter = 'all' | 'profile' | Region;

function matchesFilter(place: Place, filter: AtlasFilter): boolean {
  if (filter === 'all') return true;
  return filter === 'profile' ? place.profile !== null : place.country.region === filter;
}

/** Lists the places that match both `query` and `filter`, best match first. */
export function findPlaces(query: string, filter: AtlasFilter): Place[] {
  return searchPlaces(query).filter((place) => matchesFilter(place, filter));
}
