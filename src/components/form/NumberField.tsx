import { memo, type ReactElement, useEffect } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import type { FieldProps } from '@/components/Field';
import { TextField } from '@/components/TextField';
import { useFontScale } from '@/hooks/useFontScale';
import { useFormatter } from '@/hooks/useFormatter';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { useNumberField } from '@/hooks/useNumberField';
import { useAreAmountsHidden } from '@/store/preferencesStore';
import { colors, fonts, spacing, typography } from '@/theme';
import { estimateTextWidth } from '@/utils/estimateTextWidth';
import { HIDDEN_AMOUNT } from '@/utils/formatter';

/** The decimal keypad has no minus key. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
/** Fits the longest valid amount in the narrowest field. Longer text scrolls. */
const MIN_FONT_SIZE = 8;
const CARET_WIDTH = 3;
const TEXT_VARIANTS = { compact: 'button', regular: 'button', large: 'title' } as const;
const LONG_SYMBOL_VARIANTS = {
  compact: 'caption',
  regular: 'caption',
  large: 'subheading',
} as const;

export const lockedBoxStyle = { borderColor: colors.border, backgroundColor: colors.surface };

export interface NumberFieldProps extends Omit<FieldProps, 'error'> {
  name: string;
  /** Makes the field an amount: it shows the symbol, and is masked while amounts are hidden. */
  currency?: string;
  unit?: string;
  placeholder?: string;
  size?: keyof typeof TEXT_VARIANTS;
  isSigned?: boolean;
  isLocked?: boolean;
  /** Called for the user's edits only. */
  onEdit?: (text: string) => void;
  /** Receives the error instead of the field showing it, where the field is too narrow for it. */
  onErrorChange?: (error: string | undefined) => void;
}

const CurrencyPrefix = memo(function CurrencyPrefix({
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
});

/** A numeric field of the surrounding LiveFormProvider. Its text shrinks to fit. */
export function NumberField({
  name,
  currency,
  unit,
  placeholder,
  size = 'regular',
  isSigned = false,
  isLocked = false,
  onEdit,
  onErrorChange,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const field = useNumberField(name, currency);
  const isHidden = useAreAmountsHidden() && currency !== undefined;
  // `secureTextEntry` would offer the amount to password managers, so the placeholder masks it.
  const isMasked = isHidden && !field.isFocused && field.text !== '';

  const variant = TEXT_VARIANTS[size];
  const { width, onLayout } = useLayoutWidth(Infinity);
  const fontScale = useFontScale(variant);
  const fittedFontSize = Math.max(
    MIN_FONT_SIZE,
    Math.floor((width - CARET_WIDTH) / estimateTextWidth(field.text, 1)),
  );
  const fontSize = Math.min(typography[variant].fontSize * fontScale, fittedFontSize);

  // A message can quote the amount.
  const error = isMasked && field.error !== undefined ? 'Check this amount.' : field.error;
  useEffect(() => onErrorChange?.(error), [error, onErrorChange]);

  function editText(text: string): void {
    field.changeText(text);
    onEdit?.(text);
  }

  return (
    <TextField
      {...fieldProps}
      value={isMasked ? '' : field.text}
      placeholder={isMasked ? HIDDEN_AMOUNT : placeholder}
      error={onErrorChange ? undefined : error}
      isInvalid={error !== undefined}
      accessibilityHint={error ?? [unit, fieldProps.hint].filter(Boolean).join('. ')}
      editable={!isLocked}
      keyboardType={isSigned ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
      autoComplete="off"
      autoCorrect={false}
      // While this is true, Android also selects all text at the next layout, in mid-typing.
      selectTextOnFocus={!field.isFocused}
      allowFontScaling={false}
      onChangeText={editText}
      onFocus={field.handleFocus}
      onBlur={field.handleBlur}
      onLayout={onLayout}
      prefix={
        currency !== undefined && (
          <CurrencyPrefix currency={currency} size={size} isLocked={isLocked} />
        )
      }
      suffix={
        unit !== undefined && (
          <AppText aria-hidden variant="small" color="textMuted" maxFontSizeMultiplier={1.4}>
            {unit}
          </AppText>
        )
      }
      boxStyle={[styles[size], isLocked && lockedBoxStyle]}
      style={[styles.input, isLocked && styles.lockedInput, { fontSize }]}
    />
  );
}

const styles = StyleSheet.create({
  compact: { gap: 3, paddingLeft: spacing.medium, paddingRight: spacing.small },
  regular: { gap: spacing.extraSmall, paddingHorizontal: spacing.medium },
  large: { minHeight: 68 },
  input: { fontFamily: fonts.semibold, fontVariant: ['tabular-nums'] },
  lockedInput: { color: colors.textMuted },
});
