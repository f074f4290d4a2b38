import { memoizeFunction } from './memoizeFunction';

const getCachedNumberFormat = memoizeFunction(
  ([languageTag, options]: [string, Intl.NumberFormatOptions]) =>
    new Intl.NumberFormat(languageTag, options),
  JSON.stringify,
);

/** Returns a cached instance: on Hermes, each construction calls into the platform. */
export function getNumberFormat(
  languageTag: string,
  options: Intl.NumberFormatOptions,
): Intl.NumberFormat {
  return getCachedNumberFormat([languageTag, options]);
}
