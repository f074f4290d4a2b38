import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { getMaxFontScale } from '@/hooks/useFontScale';
import { colors, fonts, sizes, spacing } from '@/theme';

/** iOS makes the highlight translucent itself; Android draws the color as given. */
const SELECTION_COLOR = Platform.OS === 'android' ? colors.textSelection : colors.accent;

/** A text input in the app's colors and font, without a box. It belongs inside an InputBox. */
export function AppTextInput(props: TextInputProps & { ref: Ref<TextInput> }): ReactElement {
  return (
    <TextInput
      keyboardAppearance="dark"
      placeholderTextColor={colors.textMuted}
      selectionColor={SELECTION_COLOR}
      selectionHandleColor={colors.accent}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={getMaxFontScale('subheading')}
      {...props}
      style={[styles.input, props.style]}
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
