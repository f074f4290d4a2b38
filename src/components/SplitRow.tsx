import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme';

/** Places its children at both ends of a line, and wraps them when they do not fit. */
export function SplitRow({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.medium,
    rowGap: spacing.extraSmall,
  },
});
