import { type ReactElement, type RefObject, useEffect } from 'react';
import { Platform, StyleSheet, type TextInput } from 'react-native';

import { AppTextInput } from '@/components/AppTextInput';
import { useFontScale } from '@/hooks/useFontScale';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { type FocusState, useNumberField } from '@/hooks/useNumberField';
import { useAreAmountsHidden } from '@/store/preferencesStore';
import { colors, fonts, type TextVariant, typography } from '@/theme';
import { estimateTextWidth } from '@/utils/estimateTextWidth';
import { HIDDEN_AMOUNT } from '@/utils/formatter';

/** The decimal keypad has no minus key. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
/** Fits the longest valid amount in the narrowest field. Longer text scrolls. */
const MIN_FONT_SIZE = 8;
const CARET_WIDTH = 3;

export interface NumberInputOptions {
  name: string;
  /** Makes the field an amount: it shows the symbol, and is masked while amounts are hidden. */
  currency?: string;
  placeholder?: string;
  isSigned?: boolean;
  isLocked?: boolean;
  /** Called for the user's edits only. */
  onEdit?: (text: string) => void;
}

interface NumberInputProps extends NumberInputOptions {
  inputRef: RefObject<TextInput | null>;
  label: string;
  /** What a screen reader adds while there is no error. */
  accessibilityHint: string;
  variant: TextVariant;
  focusState: FocusState;
  onFocusStateChange: (focusState: FocusState) => void;
  onErrorChange: (error: string | undefined) => void;
}

/** The text of a NumberField, which shrinks to fit. It is the only part that a keystroke renders. */
export function NumberInput({
  name,
  currency,
  placeholder,
  isSigned = false,
  isLocked = false,
  onEdit,
  inputRef,
  label,
  accessibilityHint,
  variant,
  focusState,
  onFocusStateChange,
  onErrorChange,
}: NumberInputProps): ReactElement {
  const field = useNumberField(name, currency, focusState);
  const isFocused = focusState === 'focused';
  const isHidden = useAreAmountsHidden() && currency !== undefined;
  // `secureTextEntry` would offer the amount to password managers, so the placeholder masks it.
  const isMasked = isHidden && !isFocused && field.text !== '';
  const value = isMasked ? '' : field.text;

  const { width, onLayout } = useLayoutWidth(Infinity);
  const fontScale = useFontScale(variant);
  const fittedFontSize = Math.max(
    MIN_FONT_SIZE,
    Math.floor((width - CARET_WIDTH) / estimateTextWidth(field.text, 1)),
  );
  const fontSize = Math.min(typography[variant].fontSize * fontScale, fittedFontSize);

  // A message can quote the amount.
  const error = isMasked && field.error !== undefined ? 'Check this amount.' : field.error;
  useEffect(() => onErrorChange(error), [error, onErrorChange]);

  function editText(text: string): void {
    field.changeText(text);
    onEdit?.(text);
  }

  function handleBlur(): void {
    onFocusStateChange('blurred');
    field.reformatText();
  }

  return (
    <AppTextInput
      inputRef={inputRef}
      aria-label={label}
      accessibilityHint={error ?? accessibilityHint}
      value={value}
      placeholder={isMasked ? HIDDEN_AMOUNT : placeholder}
      editable={!isLocked}
      keyboardType={isSigned ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
      autoComplete="off"
      autoCorrect={false}
      // While this is true, Android also selects all text at the next layout, in mid-typing.
      selectTextOnFocus={!isFocused}
      allowFontScaling={false}
      onChangeText={editText}
      onFocus={() => onFocusStateChange('focused')}
      onBlur={handleBlur}
      onLayout={onLayout}
      style={[styles.input, isLocked && styles.lockedInput, { fontSize }]}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fonts.semibold, fontVariant: ['tabular-nums'] },
  lockedInput: { color: colors.textMuted },
});
