import { memo, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

interface HideableViewProps {
  isHidden: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Hides its children from sight, touch and screen readers, but keeps them mounted and in the layout.
 * It suits a control that a keystroke shows, since mounting one is slow.
 */
export const HideableView = memo(function HideableView({
  isHidden,
  style,
  children,
}: HideableViewProps): ReactElement {
  return (
    <View aria-hidden={isHidden} collapsable={false} style={[style, isHidden && styles.hidden]}>
      {children}
    </View>
  );
});

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
});
