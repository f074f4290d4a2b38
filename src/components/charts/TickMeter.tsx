import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { getBounds } from '@/calculations/estimate';
import { type ColorName, colors } from '@/theme';
import type { Estimate } from '@/types/estimate';

const TICK_COUNT = 26;
const TICK_PITCH = 5;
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
  value: Estimate;
  /** The value of the last tick; the first is 0. A larger `value` marks the last tick. */
  max: number;
  color: ColorName;
  label: string;
}

/** A row of ticks. The tall ones mark a single value or cover a range. */
export function TickMeter({ value, max, color, label }: TickMeterProps): ReactElement {
  function getTickIndex(bound: number): number {
    return Math.round(Math.min(bound / max, 1) * (TICK_COUNT - 1));
  }

  const startIndex = getTickIndex(getBounds(value).min);
  const endIndex = getTickIndex(getBounds(value).max) + 1;

  return (
    <View accessible role="img" aria-label={label}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${TICK_COUNT * TICK_PITCH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <G stroke={colors[color]} strokeWidth={2.2} strokeLinecap="round">
          <Path d={buildMeterPath(0, TICK_COUNT, SHORT_TICK_TOP)} stroke={colors.borderButton} />
          <Path d={buildMeterPath(0, endIndex, SHORT_TICK_TOP)} strokeOpacity={0.45} />
          <Path d={buildMeterPath(startIndex, endIndex, TALL_TICK_TOP)} strokeWidth={2.6} />
        </G>
      </Svg>
    </View>
  );
}
