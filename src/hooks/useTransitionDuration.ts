import { useReducedMotion } from 'react-native-reanimated';

import { durations } from '@/theme';

/** Returns the milliseconds in which a value moves to its new state: 0 with Reduce Motion on. */
export function useTransitionDuration(): number {
  return useReducedMotion() ? 0 : durations.valueChange;
}
