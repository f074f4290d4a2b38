import type { ReactElement, RefObject } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { getMaxFontScale } from '@/hooks/useFontScale';
import { colors, fonts, sizes, spacing } from '@/theme';

/** iOS makes the highlight translucent itself; Android draws the color as given. */
const SELECTION_COLOR = Platform.OS === 'android' ? colors.textSelection : colors.accent;

export interface AppTextInputProps extends TextInputProps {
  inputRef: RefObject<TextInput | null>;
}

/** A text input in the app's colors and font, without a box. It belongs inside an InputBox. */
export function AppTextInput({
  inputRef,
  onFocus,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  return (
    <TextInput
      ref={inputRef}
      keyboardAppearance="dark"
      placeholderTextColor={colors.textMuted}
      selectionColor={SELECTION_COLOR}
      selectionHandleColor={colors.accent}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={getMaxFontScale('subheading')}
      {...inputProps}
      onFocus={(event) => {
        // iOS applies `selectTextOnFocus` to `focus()`, but not to a tap on the text.
        if (Platform.OS === 'ios' && inputProps.selectTextOnFocus) {
          inputRef.current?.setSelection(0, inputProps.value?.length ?? 0);
        }
        onFocus?.(event);
      }}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.small,
    paddingHorizontal: 0,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.textPrimary,
  },
});
