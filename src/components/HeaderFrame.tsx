import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gradients, sizes, spacing } from '@/theme';

import { GradientFill } from './GradientFill';

/** The bar below the status bar, with its gold hairline. */
export function HeaderFrame({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top }}>
      <GradientFill colors={gradients.header} />
      <View style={styles.bar}>{children}</View>
      <View style={styles.hairline}>
        <GradientFill colors={gradients.hairline} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.small,
  },
  hairline: { height: 1 },
});
