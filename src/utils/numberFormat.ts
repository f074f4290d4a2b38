const numberFormatCache = new Map<string, Intl.NumberFormat>();

/** Returns a cached instance: on Hermes, each construction calls into the platform. */
export function getNumberFormat(
  languageTag: string,
  options: Intl.NumberFormatOptions,
): Intl.NumberFormat {
  const cacheKey = languageTag + JSON.stringify(options);
  const numberFormat =
    numberFormatCache.get(cacheKey) ?? new Intl.NumberFormat(languageTag, options);
  numberFormatCache.set(cacheKey, numberFormat);
  return numberFormat;
}
