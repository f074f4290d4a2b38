import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardToolbar,
  type KeyboardToolbarProps,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme';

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

/** Without a keyboard the toolbar waits below the screen, where screen readers would find it. */
function FormToolbar(): ReactElement {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <View aria-hidden={!isKeyboardVisible} style={[StyleSheet.absoluteFill, styles.toolbarLayer]}>
      <KeyboardToolbar theme={toolbarTheme} />
    </View>
  );
}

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
    <>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_OFFSET}
        extraKeyboardSpace={TOOLBAR_HEIGHT}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[
          screenStyles.content,
          { paddingBottom: insets.bottom + spacing.sectionGap },
        ]}
      >
        {hero && <View style={styles.hero}>{hero}</View>}
        {children}
      </KeyboardAwareScrollView>
      <FormToolbar />
    </>
  );
}

const styles = StyleSheet.create({
  hero: { marginTop: -spacing.cardPadding, marginHorizontal: -spacing.screenPadding },
  toolbarLayer: { pointerEvents: 'box-none', overflow: 'hidden' },
});
