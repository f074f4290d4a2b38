import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import {
  Platform,
  Pressable,
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { getMaxFontScale } from '@/hooks/useFontScale';
import { colors, fonts, sizes, spacing } from '@/theme';

import { Field, type FieldProps, fieldStyles } from './Field';

/** iOS makes the highlight translucent itself; Android draws the color as given. */
const SELECTION_COLOR = Platform.OS === 'android' ? colors.textSelection : colors.accent;

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** Content inside the box, before the text. */
  prefix?: ReactNode;
  /** Content inside the box, after the text. */
  suffix?: ReactNode;
  /** Marks the box as invalid when its message is shown elsewhere. */
  isInvalid?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  hintIcon,
  error,
  prefix,
  suffix,
  isInvalid = error !== undefined,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      hintIcon={hintIcon}
      error={error}
    >
      {/* A press on the prefix, suffix or padding focuses the input too. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          isInvalid && fieldStyles.invalidBox,
          boxStyle,
        ]}
      >
        {prefix}
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textMuted}
          selectionColor={SELECTION_COLOR}
          selectionHandleColor={colors.accent}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={getMaxFontScale('subheading')}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            // iOS applies `selectTextOnFocus` to `focus()`, but not to a tap on the text.
            if (Platform.OS === 'ios' && inputProps.selectTextOnFocus) {
              inputRef.current?.setSelection(0, inputProps.value?.length ?? 0);
            }
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
        {suffix}
      </Pressable>
    </Field>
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
