import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/theme';

export function LegendDot({ color }: { color: string }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
