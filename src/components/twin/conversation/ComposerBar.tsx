import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footnote } from '@/components/Footnote';
import { screenStyles } from '@/components/Screen';
import { colors, spacing } from '@/theme';

interface ComposerBarProps {
  caption: string;
  children?: ReactNode;
}

/** The bar below a conversation, whose buttons open a TemplatePicker. */
export function ComposerBar({ caption, children }: ComposerBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[screenStyles.footer, styles.bar, { paddingBottom: insets.bottom + spacing.medium }]}
    >
      {children}
      <Footnote>{caption}</Footnote>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.inputBackground,
  },
});
