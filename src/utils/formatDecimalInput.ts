import type { NumberLocale } from '@/types/numberLocale';

import { getNumberFormat } from './numberFormat';

/** The most fraction digits that any field accepts. */
export const MAX_INPUT_FRACTION_DIGITS = 3;

/** Formats `value` as the text of a field. `parseDecimalInput` reads the text back as `value`. */
export function formatDecimalInput(
  value: number,
  { languageTag, decimalSeparator }: NumberLocale,
  minimumFractionDigits = 0,
): string {
  const options = { minimumFractionDigits, maximumFractionDigits: MAX_INPUT_FRACTION_DIGITS };
  const numberFormat = getNumberFormat(languageTag, options);
  if (numberFormat.format(0.5).includes(decimalSeparator)) return numberFormat.format(value);

  // The device overrides its language's separators, so the language's grouping would be misread.
  return getNumberFormat('en-US', { ...options, useGrouping: false })
    .format(value)
    .replace('.', decimalSeparator);
}
