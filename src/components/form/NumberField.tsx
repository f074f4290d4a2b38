import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { AppText } from '@/components/AppText';
import { Field, type FieldProps } from '@/components/Field';
import { InputBox } from '@/components/InputBox';
import { useFormatter } from '@/hooks/useFormatter';
import type { FocusState } from '@/hooks/useNumberField';
import { colors, spacing } from '@/theme';

import { NumberInput, type NumberInputOptions } from './NumberInput';

const TEXT_VARIANTS = { compact: 'button', regular: 'button', large: 'title' } as const;
const LONG_SYMBOL_VARIANTS = {
  compact: 'caption',
  regular: 'caption',
  large: 'subheading',
} as const;

export const lockedBoxStyle = { borderColor: colors.border, backgroundColor: colors.surface };

export interface NumberFieldProps extends Omit<FieldProps, 'error'>, NumberInputOptions {
  unit?: string;
  size?: keyof typeof TEXT_VARIANTS;
  /** Receives the error instead of the field showing it, where the field is too narrow for it. */
  onErrorChange?: (error: string | undefined) => void;
}

function CurrencyPrefix({
  currency,
  size,
  isLocked,
}: Required<Pick<NumberFieldProps, 'currency' | 'size' | 'isLocked'>>): ReactElement {
  const symbol = useFormatter().getCurrencySymbol(currency);
  return (
    <AppText
      aria-hidden
      variant={(symbol.length > 1 ? LONG_SYMBOL_VARIANTS : TEXT_VARIANTS)[size]}
      weight="semibold"
      color={isLocked ? 'textMuted' : 'accent'}
      maxFontSizeMultiplier={1.4}
    >
      {symbol}
    </AppText>
  );
}

/** A numeric field of the surrounding LiveFormProvider. */
export function NumberField({
  label,
  isLabelHidden,
  hint,
  hintIcon,
  unit,
  size = 'regular',
  onErrorChange,
  ...inputOptions
}: NumberFieldProps): ReactElement {
  const { currency, isLocked = false } = inputOptions;
  const inputRef = useRef<TextInput>(null);
  const [focusState, setFocusState] = useState<FocusState>('untouched');
  const [error, setError] = useState<string>();
  useEffect(() => onErrorChange?.(error), [error, onErrorChange]);

  const box = (
    <InputBox
      inputRef={inputRef}
      isInvalid={error !== undefined}
      isFocused={focusState === 'focused'}
      style={[styles[size], isLocked && lockedBoxStyle]}
    >
      {currency !== undefined && (
        <CurrencyPrefix currency={currency} size={size} isLocked={isLocked} />
      )}
      <NumberInput
        {...inputOptions}
        inputRef={inputRef}
        label={label}
        accessibilityHint={[unit, hint].filter(Boolean).join('. ')}
        variant={TEXT_VARIANTS[size]}
        focusState={focusState}
        onFocusStateChange={setFocusState}
        onErrorChange={setError}
      />
      {unit !== undefined && (
        <AppText aria-hidden variant="small" color="textMuted" maxFontSizeMultiplier={1.4}>
          {unit}
        </AppText>
      )}
    </InputBox>
  );
  const hasSurroundingText = !isLabelHidden || hint !== undefined || onErrorChange === undefined;
  if (!hasSurroundingText) return box;

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      hintIcon={hintIcon}
      error={onErrorChange ? undefined : error}
    >
      {box}
    </Field>
  );
}

const styles = StyleSheet.create({
  compact: { gap: 3, paddingLeft: spacing.medium, paddingRight: spacing.small },
  regular: { gap: spacing.extraSmall, paddingHorizontal: spacing.medium },
  large: { minHeight: 68 },
});
