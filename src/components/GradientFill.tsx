import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** Fills its parent with a diagonal gradient. A rounded parent needs `overflow: 'hidden'`. */
export const GradientFill = memo(function GradientFill({
  colors,
}: Pick<LinearGradientProps, 'colors'>): ReactElement {
  return (
    <LinearGradient
      colors={colors}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={StyleSheet.absoluteFill}
    />
  );
});
