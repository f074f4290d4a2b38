import { type ReactElement, useId } from 'react';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useDerivedValue,
} from 'react-native-reanimated';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors } from '@/theme';

import { buildDayArcs, type DayHours, RING_WIDTH } from './dayArcs';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface DayRingProps extends DayHours {
  /** From 0 to 1. Without it, the ring is complete. */
  progress?: SharedValue<number>;
}

/** The work, commute and rest-of-day arcs, as SVG elements around the origin. */
export function DayRing({ workHours, commuteHours, progress }: DayRingProps): ReactElement {
  const gradientId = useId();
  const arcs = useDerivedValue(() =>
    buildDayArcs({ workHours, commuteHours }, progress?.get() ?? 1),
  );
  const workProps = useAnimatedProps(() => ({ d: arcs.get().work }));
  const commuteProps = useAnimatedProps(() => ({ d: arcs.get().commute }));
  const restProps = useAnimatedProps(() => ({ d: arcs.get().rest }));

  return (
    <G>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={-90}
          y1={0}
          x2={90}
          y2={0}
        >
          <Stop offset={0} stopColor={colors.accentDeep} />
          <Stop offset={0.25} stopColor={colors.accent} />
          <Stop offset={0.5} stopColor={colors.accentBright} />
          <Stop offset={0.75} stopColor={colors.accent} />
          <Stop offset={1} stopColor={colors.accentDeep} />
        </LinearGradient>
      </Defs>
      <AnimatedPath
        animatedProps={restProps}
        fill="none"
        stroke={colors.dialTrack}
        strokeWidth={4}
      />
      <AnimatedPath
        animatedProps={workProps}
        fill="none"
        stroke={`url(#${gradientId})`}
        strokeWidth={RING_WIDTH}
      />
      <AnimatedPath
        animatedProps={commuteProps}
        fill="none"
        stroke={colors.info}
        strokeWidth={RING_WIDTH}
      />
    </G>
  );
}
