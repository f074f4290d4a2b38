import { type ReactElement, type ReactNode, useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { type HapticEffect, playHaptic } from '@/services/haptics';
import { durations } from '@/theme';

const PRESSED_SCALE = 0.98;
const PRESSED_OPACITY = 0.8;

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
        {
          opacity: isPressed ? PRESSED_OPACITY : 1,
          transform: [{ scale: isPressed && !isMotionReduced ? PRESSED_SCALE : 1 }],
          transitionProperty: ['opacity', 'transform'],
          transitionDuration: durations.press,
        },
      ]}
    />
  );
}
