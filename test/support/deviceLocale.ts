import { type Locale, useLocales } from 'expo-localization';

/** Makes expo-localization report a phone set to `languageTag`, such as `de-DE`. */
export function setDeviceLocale(languageTag: string) {
  const { language, region } = new Intl.Locale(languageTag);
  const parts = new Intl.NumberFormat(languageTag).formatToParts(12_345_678.9);
  const locale = {
    languageTag,
    languageCode: language,
    regionCode: region,
    decimalSeparator: parts.find(({ type }) => type === 'decimal')?.value,
    digitGroupingSeparator: parts.find(({ type }) => type === 'group')?.value,
  } as Locale;

  jest.mocked(useLocales).mockReturnValue([locale]);
}
