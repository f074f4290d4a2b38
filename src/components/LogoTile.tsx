import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, tones } from '@/theme';

const RAY_ANGLES = Array.from({ length: 12 }, (_, index) => index * 30);

export function LogoTile({ size = 36 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-18 -18 36 36">
        <Rect
          x={-17.5}
          y={-17.5}
          width={35}
          height={35}
          rx={10}
          fill={colors.logoBackground}
          stroke={tones.accent.border}
        />
        <G stroke={colors.accent} strokeWidth={1.3} strokeLinecap="round">
          <Circle r={10.6} fill={colors.inputBackground} />
          {RAY_ANGLES.map((angle) => (
            <Path key={angle} d="M0 -13V-15" transform={`rotate(${angle})`} />
          ))}
          <Path d="M-7 2H7M-3.2 5.2H3.2" strokeWidth={1.1} />
        </G>
        <G transform="translate(0 2)" fill={colors.accentBright}>
          <Path d="M-3.8 0A3.8 3.8 0 0 1 3.8 0Z" />
          <Path d="M0 -10.6L1.4 -6L0 -4.6L-1.4 -6Z" transform="rotate(30)" />
        </G>
      </Svg>
    </View>
  );
}
