import { memo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { colors } from '@/theme';

import { buildTicksPath, listAngles } from './dialGeometry';
import { Scene } from './Scene';

const SKY_FRACTION = 0.78;
const SUN_RADIUS = 25;
const RAYS_PATH = buildTicksPath(listAngles(15, 75), 31, 37);

interface SkylineProps {
  /** Dusk with the sun for a place with a profile; otherwise night, with the sun's outline. */
  isLit: boolean;
  height?: number;
}

/** The short scene above the name of a place. */
export const Skyline = memo(function Skyline({ isLit, height = 148 }: SkylineProps): ReactElement {
  const skyHeight = Math.round(height * SKY_FRACTION);

  return (
    <Scene
      lighting={isLit ? 'dusk' : 'night'}
      skyHeight={skyHeight}
      waterHeight={height - skyHeight}
    >
      <G
        transform="translate(0 -10)"
        stroke={isLit ? colors.accentBright : colors.info}
        strokeOpacity={isLit ? 0.9 : 0.55}
        strokeLinecap="round"
      >
        <Path d={RAYS_PATH} strokeWidth={1.5} />
        {isLit ? (
          <Circle r={SUN_RADIUS} fill={colors.accentBright} />
        ) : (
          <Circle r={SUN_RADIUS} fill="none" strokeWidth={1.2} strokeDasharray="2 4" />
        )}
      </G>
    </Scene>
  );
});
