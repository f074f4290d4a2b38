import type { Country, Inflation } from '@/types/place';

import { atlas } from './atlas';

/** Above this rate, last year's inflation says too little about next year's. */
const MAX_DEFAULT_INFLATION = 1;

const countriesByIso3 = new Map(atlas.countries.map((country) => [country.iso3, country]));

export function getCountry(iso3: string): Country {
  const country = countriesByIso3.get(iso3);
  if (!country) throw new Error(`Unknown country: iso3=${iso3}`);
  return country;
}

/** Returns the typical tax rate of a profiled place in `country`, or null when there is none. */
export function getTypicalTaxRate(country: Country): number | null {
  const profiledPlace = atlas.places.find(
    ({ countryIso3, profile }) => countryIso3 === country.iso3 && profile !== null,
  );
  return profiledPlace?.profile?.typicalTaxRate ?? null;
}

/** Returns the latest inflation of `country`, or null when it is negative or above 100%. */
export function getDefaultInflation({ inflation }: Country): Inflation | null {
  return inflation.rate >= 0 && inflation.rate <= MAX_DEFAULT_INFLATION ? inflation : null;
}
