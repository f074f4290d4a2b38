import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors, spacing } from '@/theme';

/** Equal columns with a line between them, or one below the other at large text sizes. */
export function DividedColumns({ children }: { children: ReactNode }): ReactElement {
  if (useIsLargeText()) return <View style={styles.stack}>{children}</View>;

  return (
    <View style={styles.row}>
      {Children.map(children, (child, index) => (
        <View style={[styles.column, index > 0 && styles.dividedColumn]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.medium },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  dividedColumn: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
