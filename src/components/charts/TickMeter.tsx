import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { type ColorName, colors } from '@/theme';
import type { NumberRange } from '@/types/estimate';

const INITIAL_WIDTH = 138;
const TICK_PITCH = 5.5;
const HEIGHT = 20;
const SHORT_TICK_TOP = 10;
const TALL_TICK_TOP = 2;

/** Draws the ticks from `startIndex` up to, but not including, `endIndex`. */
function buildMeterPath(startIndex: number, endIndex: number, top: number): string {
  return Array.from(
    { length: endIndex - startIndex },
    (_, offset) => `M${(startIndex + offset + 0.5) * TICK_PITCH} ${top}V${HEIGHT - 2}`,
  ).join('');
}

interface TickMeterProps {
  /** Equal ends mark a single value. */
  bounds: NumberRange;
  /** The value of the last tick, at least `bounds.max`. The first tick is 0. */
  max: number;
  color: ColorName;
}

/** A row of ticks, of which the tall ones cover `bounds`. Its parent's label states the values. */
export function TickMeter({ bounds, max, color }: TickMeterProps): ReactElement {
  const { width, onLayout } = useLayoutWidth(INITIAL_WIDTH);
  const tickCount = Math.floor(width / TICK_PITCH);
  const startIndex = Math.round((bounds.min / max) * (tickCount - 1));
  const endIndex = Math.round((bounds.max / max) * (tickCount - 1)) + 1;

  return (
    <View aria-hidden onLayout={onLayout}>
      <Svg width="100%" height={HEIGHT}>
        <G stroke={colors[color]} strokeWidth={2.2} strokeLinecap="round">
          <Path d={buildMeterPath(0, tickCount, SHORT_TICK_TOP)} stroke={colors.borderButton} />
          <Path d={buildMeterPath(0, endIndex, SHORT_TICK_TOP)} strokeOpacity={0.45} />
          <Path d={buildMeterPath(startIndex, endIndex, TALL_TICK_TOP)} strokeWidth={2.8} />
        </G>
      </Svg>
    </View>
  );
}
