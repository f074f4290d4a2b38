import { useLocales } from 'expo-localization';

import { createTimeFormatter, type TimeFormatter } from '@/text/twin/time';

export function useTimeFormatter(): TimeFormatter {
  const [{ languageTag }] = useLocales();
  return createTimeFormatter(languageTag);
}
