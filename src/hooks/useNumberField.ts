import { useEffect, useState } from 'react';
import { type FieldValues, get, useFormContext } from 'react-hook-form';

import { formatAmountInput } from '@/forms/fieldText';
import { formatDecimalInput, MAX_INPUT_FRACTION_DIGITS } from '@/utils/formatDecimalInput';
import { parseDecimalInput } from '@/utils/parseDecimalInput';

import { useFieldError, useFormValue } from './useLiveForm';
import { useNumberLocale } from './useNumberLocale';

/** A half-typed number such as "1,200,0" is invalid, so its error waits for a pause in typing. */
const ERROR_DELAY_MS = 900;

export type FocusState = 'untouched' | 'focused' | 'blurred';

interface NumberFieldState {
  text: string;
  /** The error to display, which can lag behind the form's validity. */
  error: string | undefined;
  changeText: (text: string) => void;
  /** Rewrites valid text in the device's format, which shows the user how it was read. */
  reformatText: () => void;
}

export function useNumberField(
  name: string,
  currency: string | undefined,
  focusState: FocusState,
): NumberFieldState {
  const locale = useNumberLocale();
  const { setValue } = useFormContext();
  const text = useFormValue((values: FieldValues): string => get(values, name));
  const error = useFieldError(name);
  const [debouncedError, setDebouncedError] = useState(error);

  if (error === undefined && debouncedError !== undefined) setDebouncedError(undefined);
  useEffect(() => {
    if (error === debouncedError) return;
    const timer = setTimeout(() => setDebouncedError(error), ERROR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, error, debouncedError]);

  function isErrorVisible(): boolean {
    if (text.trim() === '') return focusState === 'blurred';
    return focusState !== 'focused' || error === debouncedError;
  }

  function changeText(newText: string): void {
    setValue(name, newText, { shouldDirty: true });
  }

  function reformatText(): void {
    const result = parseDecimalInput(text, {
      decimalSeparator: locale.decimalSeparator,
      maxFractionDigits: MAX_INPUT_FRACTION_DIGITS,
    });
    if (error !== undefined || 'error' in result) return;
    changeText(
      currency === undefined
        ? formatDecimalInput(result.value, locale)
        : formatAmountInput(result.value, { locale, currency }),
    );
  }

  return {
    text,
    error: isErrorVisible() ? error : undefined,
    changeText,
    reformatText,
  };
}
