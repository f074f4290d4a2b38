import { type ReactElement, useRef, useState } from 'react';
import type { StyleProp, TextInput, TextInputProps, ViewStyle } from 'react-native';

import { AppTextInput } from './AppTextInput';
import { Field, type FieldProps } from './Field';
import { InputBox } from './InputBox';

export interface TextFieldProps extends FieldProps, TextInputProps {
  boxStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  hintIcon,
  error,
  boxStyle,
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
      <InputBox
        inputRef={inputRef}
        isFocused={isFocused}
        isInvalid={error !== undefined}
        style={boxStyle}
      >
        <AppTextInput
          inputRef={inputRef}
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
      </InputBox>
    </Field>
  );
}
