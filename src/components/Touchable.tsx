import { type ReactElement, type ReactNode, useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { type HapticEffect, playHaptic } from '@/services/haptics';
import { durations } from '@/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  /** What a screen reader says in place of the children. */
  label: string;
  onPress: () => void;
  role?: Role;
  haptic?: HapticEffect;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it requires a label and shows that it is pressed. */
export function Touchable({
  label,
  onPress,
  role = 'button',
  haptic,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();

  function handlePress(): void {
    if (haptic) playHaptic(haptic);
    onPress();
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      aria-label={label}
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        { transitionProperty: ['opacity', 'transform'], transitionDuration: durations.press },
        isPressed && styles.dimmed,
        isPressed && !isMotionReduced && styles.scaled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.98 }] },
});
