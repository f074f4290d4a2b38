import { useLocales } from 'expo-localization';
import { useMemo } from 'react';

import type { NumberLocale } from '@/types/numberLocale';

export function useNumberLocale(): NumberLocale {
  const [{ languageTag, decimalSeparator }] = useLocales();
  return useMemo(
    () => ({ languageTag, decimalSeparator: decimalSeparator ?? '.' }),
    [languageTag, decimalSeparator],
  );
}
