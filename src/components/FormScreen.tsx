import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardToolbar,
  type KeyboardToolbarProps,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme';

import { screenStyles } from './Screen';

/** Space kept below the focused field, for its error message and the keyboard toolbar. */
const FOCUSED_FIELD_OFFSET = 120;
const TOOLBAR_HEIGHT = 42;

const toolbarColors = {
  primary: colors.accent,
  disabled: colors.borderInput,
  background: colors.surfaceRaised,
  ripple: colors.divider,
};
const toolbarTheme: KeyboardToolbarProps['theme'] = { light: toolbarColors, dark: toolbarColors };

interface FormScreenProps {
  header: ReactNode;
  /** Full-width artwork that scrolls with the content, above it. */
  hero?: ReactNode;
  children: ReactNode;
}

/**
 * A screen with text fields. It scrolls the focused field above the keyboard, and adds a toolbar
 * with Previous, Next and Done, because the iOS numeric keypad has no key that dismisses it.
 */
export function FormScreen({ header, hero, children }: FormScreenProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View style={screenStyles.screen}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_OFFSET}
        extraKeyboardSpace={TOOLBAR_HEIGHT}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[screenStyles.scrollArea, { paddingBottom: insets.bottom }]}
      >
        {hero}
        <View style={screenStyles.content}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardToolbar theme={toolbarTheme} />
    </View>
  );
}
