import { useMemo } from 'react';

import { useAreAmountsHidden } from '@/store/preferencesStore';
import { createFormatter, type Formatter, maskAmounts } from '@/utils/formatter';

import { useNumberLocale } from './useNumberLocale';

/** Formats in the device locale and ignores "Hide amounts". It is for exported documents. */
export function useUnmaskedFormatter(): Formatter {
  const { languageTag } = useNumberLocale();
  return useMemo(() => createFormatter(languageTag), [languageTag]);
}

/** Formats in the device locale, and masks money while amounts are hidden. */
export function useFormatter(): Formatter {
  const formatter = useUnmaskedFormatter();
  const areAmountsHidden = useAreAmountsHidden();
  return useMemo(
    () => (areAmountsHidden ? maskAmounts(formatter) : formatter),
    [formatter, areAmountsHidden],
  );
}
