import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { type Lighting, SCENE_PALETTES } from './palettes';
import {
  BRIDGE_PATH,
  CLOUDS_PATH,
  FAR_BUILDINGS_PATH,
  MIDDLE_BUILDINGS_PATH,
  MIDDLE_WINDOWS_PATH,
  NEAR_BUILDINGS_PATH,
  NEAR_WINDOWS_PATH,
} from './sceneShapes';

interface CityscapeProps {
  lighting: Lighting;
  heightScale: number;
}

export function Cityscape({ lighting, heightScale }: CityscapeProps): ReactElement {
  const { buildings, clouds, glow } = SCENE_PALETTES[lighting];
  const [farColor, middleColor, nearColor] = buildings;
  const isLit = lighting === 'dusk';

  return (
    <G>
      <G transform={`scale(1 ${heightScale})`}>
        <Path
          d={CLOUDS_PATH}
          stroke={clouds}
          strokeOpacity={0.13}
          strokeWidth={2.2}
          strokeLinecap="round"
        />
        <Path d={FAR_BUILDINGS_PATH} fill={farColor} />
        <Path d={MIDDLE_BUILDINGS_PATH} fill={middleColor} />
        {isLit && <Path d={MIDDLE_WINDOWS_PATH} fill={glow} fillOpacity={0.5} />}
        <Path d={NEAR_BUILDINGS_PATH} fill={nearColor} />
        {isLit && <Path d={NEAR_WINDOWS_PATH} fill={glow} fillOpacity={0.9} />}
      </G>
      <Path d={BRIDGE_PATH} fill={nearColor} />
    </G>
  );
}
