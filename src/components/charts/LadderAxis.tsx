import type { ReactElement } from 'react';
import Svg, { Circle, Path, Text } from 'react-native-svg';

import { useFormatter } from '@/hooks/useFormatter';
import { colors, fonts, tones } from '@/theme';
import {
  calculateLadderLayout,
  LADDER_AXIS_X,
  LADDER_WIDTH,
  type LadderPoint,
  type LadderTone,
} from '@/utils/ladderLayout';

function getToneColor(tone: LadderTone): string {
  return colors[tones[tone].foreground];
}

interface LadderAxisProps {
  points: LadderPoint[];
  height: number;
}

export function LadderAxis({ points, height }: LadderAxisProps): ReactElement {
  const { formatPercentChange } = useFormatter();
  const layout = calculateLadderLayout(points, height, formatPercentChange);

  return (
    <Svg width={LADDER_WIDTH} height={height}>
      <Path d={layout.ticksPath} stroke={colors.borderInput} />
      {layout.tickLabels.map(({ text, ...position }) => (
        <Text
          key={text}
          {...position}
          textAnchor="end"
          fontFamily={fonts.regular}
          fill={colors.textMuted}
        >
          {text}
        </Text>
      ))}
      {layout.axisSegments.map(({ tone, path }) => (
        <Path key={tone} d={path} stroke={getToneColor(tone)} strokeWidth={4} opacity={0.55} />
      ))}
      {layout.markers.map(({ tone, connectorPath }, index) => (
        <Path
          key={index}
          d={connectorPath}
          fill="none"
          stroke={getToneColor(tone)}
          strokeWidth={tone === 'accent' ? 1.5 : 1}
          opacity={tone === 'accent' ? 1 : 0.6}
        />
      ))}
      {layout.markers.map(({ tone, y, radius }, index) => (
        <Circle
          key={index}
          cx={LADDER_AXIS_X}
          cy={y}
          r={radius}
          fill={getToneColor(tone)}
          stroke={colors.surface}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}
