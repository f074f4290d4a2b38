import type { ReactElement, ReactNode, RefObject } from 'react';
import { Pressable, type StyleProp, type TextInput, type ViewStyle } from 'react-native';

import { fieldStyles } from './Field';

interface InputBoxProps {
  /** The input among `children`. */
  inputRef: RefObject<TextInput | null>;
  isFocused: boolean;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The box around a text input and its prefix and suffix. A press anywhere in it focuses the input. */
export function InputBox({
  inputRef,
  isFocused,
  isInvalid = false,
  style,
  children,
}: InputBoxProps): ReactElement {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[
        fieldStyles.box,
        isFocused && fieldStyles.focusedBox,
        isInvalid && fieldStyles.invalidBox,
        style,
      ]}
    >
      {children}
    </Pressable>
  );
}
