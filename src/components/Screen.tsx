import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, use } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme';

interface ScreenProps {
  /** A StackHeader or StepHeader. Tab screens get the AppHeader from their navigator. */
  header?: ReactNode;
  /** Full-width artwork that scrolls with the content, above it. */
  hero?: ReactNode;
  /** Actions that stay visible at the bottom edge. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A scrolling screen without text fields. A screen with text fields uses FormScreen. */
export function Screen({
  header,
  hero,
  footer,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <View style={screenStyles.screen}>
      {header}
      <ScrollView
        // Otherwise it takes the first tap in a child modal whose keyboard is open.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[screenStyles.scrollArea, !footer && { paddingBottom: bottomInset }]}
      >
        {hero}
        <View style={[screenStyles.content, contentStyle]}>{children}</View>
      </ScrollView>
      {footer && (
        <View style={[screenStyles.footer, { paddingBottom: bottomInset + spacing.medium }]}>
          {footer}
        </View>
      )}
    </View>
  );
}

export const screenStyles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollArea: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.cardGap,
    paddingTop: spacing.cardPadding,
    paddingBottom: spacing.sectionGap,
    paddingHorizontal: spacing.screenPadding,
  },
  footer: {
    gap: spacing.medium,
    paddingTop: spacing.medium,
    paddingHorizontal: spacing.screenPadding,
  },
});
