import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';

interface ColumnsProps {
  /** Relative widths, in the order of the children. The default is equal widths. */
  weights?: number[];
  children: ReactNode;
}

/** Places its children side by side, or one below the other at large text sizes. */
export function Columns({ weights, children }: ColumnsProps): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <View style={[styles.columns, !isStacked && styles.row]}>
      {Children.map(
        children,
        (child, index) =>
          child && <View style={!isStacked && { flex: weights?.[index] ?? 1 }}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { gap: spacing.medium },
  row: { flexDirection: 'row' },
});
