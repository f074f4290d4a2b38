import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

interface OptionGroupProps {
  label: string;
  children: ReactNode;
}

/** Groups the OptionRows of one choice. */
export function OptionGroup({ label, children }: OptionGroupProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.small },
});
