import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import {
  ReduceMotion,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '@/theme';

/** A delayed first frame can pass a negative `timeFraction`, which would show a negative amount. */
function easeOutCubic(timeFraction: number): number {
  'worklet';
  return 1 - (1 - Math.max(timeFraction, 0)) ** 3;
}

interface DialReveal {
  /** Rises from 0 to 1. With Reduce Motion on, it starts at 1. */
  progress: SharedValue<number>;
  /** Falls from 1 to 0. */
  nightOpacity: SharedValue<number>;
}

/** Runs once for each mount, when the screen has the focus. */
export function useDialReveal(): DialReveal {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const nightOpacity = useSharedValue(1);

  useFocusEffect(
    useCallback(() => {
      progress.set(withTiming(1, { duration: durations.dialReveal, easing: easeOutCubic }));
      nightOpacity.set(
        withTiming(0, {
          duration: durations.sceneFade,
          easing: easeOutCubic,
          reduceMotion: ReduceMotion.Never,
        }),
      );
    }, [progress, nightOpacity]),
  );

  return { progress, nightOpacity };
}
