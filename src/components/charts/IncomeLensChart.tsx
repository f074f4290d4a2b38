import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { getPositionBounds } from '@/calculations/positionPrecision';
import { buildTicksPath, listAngles } from '@/components/artwork/dialGeometry';
import { useFormatter } from '@/hooks/useFormatter';
import { formatPosition } from '@/text/position';
import { colors } from '@/theme';
import type { Estimate } from '@/types/estimate';

const SIZE = 100;
const DOT_PITCH = 7;
const COLUMN_DOT_COUNTS = [1, 3, 6, 7, 6, 5, 3, 2, 1];
const TICKS_PATH = buildTicksPath(listAngles(7.5), 45, 49);

/** Each dot is an equal share of earners, ordered from the lowest income to the highest. */
const DOTS = COLUMN_DOT_COUNTS.flatMap((dotCount, columnIndex) =>
  Array.from({ length: dotCount }, (_, rowIndex) => ({ columnIndex, rowIndex })),
);

function getColumnIndex(percentile: number): number {
  const dot = DOTS[Math.floor((percentile / 100) * DOTS.length)];
  return dot?.columnIndex ?? COLUMN_DOT_COUNTS.length - 1;
}

/** A dot histogram in a lens. The columns that hold `percentile` are gold. */
export function IncomeLensChart({ percentile }: { percentile: Estimate }): ReactElement {
  const position = formatPosition(percentile, useFormatter());
  const startIndex = getColumnIndex(getPositionBounds(percentile).min);
  const endIndex = getColumnIndex(getPositionBounds(percentile).max);

  return (
    <View accessible role="img" aria-label={`Modelled earners as dots. You: ${position}.`}>
      <Svg width={SIZE} height={SIZE} viewBox="-50 -50 100 100">
        <G stroke={colors.model} strokeOpacity={0.6} strokeLinecap="round">
          <Circle r={41} fill={colors.surfaceInset} />
          <Path d={TICKS_PATH} />
        </G>
        <G transform="translate(-28 18)">
          {DOTS.map(({ columnIndex, rowIndex }) => {
            const isMarked = columnIndex >= startIndex && columnIndex <= endIndex;
            return (
              <Circle
                key={`${columnIndex},${rowIndex}`}
                cx={columnIndex * DOT_PITCH}
                cy={-rowIndex * DOT_PITCH}
                r={2.5}
                fill={isMarked ? colors.accent : colors.model}
                fillOpacity={isMarked ? 1 : 0.6}
              />
            );
          })}
        </G>
      </Svg>
    </View>
  );
}
