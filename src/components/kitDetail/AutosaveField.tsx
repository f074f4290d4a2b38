import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/TextField';
import { isStorableText } from '@/forms/kitTextLimits';
import { useAreAmountsHidden } from '@/store/preferencesStore';
import { spacing, typography } from '@/theme';

interface AutosaveFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'> {
  savedText: string;
  getError: (text: string) => string | undefined;
  onSave: (text: string) => void;
}

/** Any number in the user's own text can be an amount. */
function maskDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, '•');
}

/** A multi-line field that saves on each change, also while `getError` reports a message. */
export function AutosaveField({
  savedText,
  getError,
  onSave,
  style,
  ...fieldProps
}: AutosaveFieldProps): ReactElement {
  const [unsavedText, setUnsavedText] = useState<string | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isMasked = useAreAmountsHidden() && !isFocused;
  const text = unsavedText ?? savedText;

  function handleChangeText(newText: string): void {
    // A change without focus, such as autofill, would store the mask in place of the digits.
    if (isMasked) return;
    const isStorable = isStorableText(newText);
    setUnsavedText(isStorable ? null : newText);
    if (isStorable) onSave(newText);
  }

  return (
    <TextField
      {...fieldProps}
      multiline
      scrollEnabled={false}
      value={isMasked ? maskDigits(text) : text}
      error={getError(text)}
      onChangeText={handleChangeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...typography.bodyCompact, paddingVertical: spacing.medium, textAlignVertical: 'top' },
});
