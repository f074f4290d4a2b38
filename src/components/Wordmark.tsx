import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Stop, Text } from 'react-native-svg';

import { colors, typography } from '@/theme';

const { fontFamily, fontSize: BASE_FONT_SIZE, lineHeight: HEIGHT } = typography.wordmark;
const WIDTH = 122;

export function Wordmark({ fontSize = BASE_FONT_SIZE }: { fontSize?: number }): ReactElement {
  const gradientId = useId();
  const scale = fontSize / BASE_FONT_SIZE;

  return (
    <View accessible role="img" aria-label="Wagedial">
      <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} x2={WIDTH}>
            <Stop offset={0} stopColor={colors.accentBright} />
            <Stop offset={0.35} stopColor={colors.accent} />
            <Stop offset={0.65} stopColor={colors.accentDeep} />
            <Stop offset={1} stopColor={colors.accentBright} />
          </LinearGradient>
        </Defs>
        <Text
          x={WIDTH / 2}
          y={22}
          textAnchor="middle"
          fontFamily={fontFamily}
          fontSize={BASE_FONT_SIZE}
          fill={`url(#${gradientId})`}
        >
          Wagedial
        </Text>
      </Svg>
    </View>
  );
}
