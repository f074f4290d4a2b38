import { type ReactElement, type ReactNode, useId } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { colors } from '@/theme';

import { Cityscape } from './Cityscape';
import { type Lighting, SCENE_PALETTES } from './palettes';
import { HILLS_PATH, REFLECTIONS, SCENE_WIDTH, STARS } from './sceneShapes';

/** Under a lower sky, in scene units, the buildings shrink so that the tallest still fits. */
const FULL_SKY_HEIGHT = 165;

interface SceneProps {
  lighting: Lighting;
  /** In points. */
  skyHeight: number;
  /** In points. */
  waterHeight: number;
  /** SVG elements behind the bridge. Their origin is the centre of the waterline. */
  children?: ReactNode;
}

/** The sky, city and water, as wide as the parent. Both ends fade to the screen background. */
export function Scene({ lighting, skyHeight, waterHeight, children }: SceneProps): ReactElement {
  const id = useId();
  const { width, onLayout } = useLayoutWidth(useWindowDimensions().width);
  const palette = SCENE_PALETTES[lighting];
  const skyUnits = (skyHeight * SCENE_WIDTH) / width;
  const waterUnits = (waterHeight * SCENE_WIDTH) / width;
  const heightScale = Math.min(1, skyUnits / FULL_SKY_HEIGHT);

  return (
    <View aria-hidden onLayout={onLayout}>
      <Svg
        width="100%"
        height={skyHeight + waterHeight}
        viewBox={`0 ${-skyUnits} ${SCENE_WIDTH} ${skyUnits + waterUnits}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <LinearGradient id={`${id}sky`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} />
            <Stop offset={0.3} stopColor={palette.sky[0]} />
            <Stop offset={0.6} stopColor={palette.sky[1]} />
            <Stop offset={0.82} stopColor={palette.sky[2]} />
            <Stop offset={1} stopColor={palette.sky[3]} />
          </LinearGradient>
          <LinearGradient id={`${id}water`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={palette.water[0]} />
            <Stop offset={0.38} stopColor={palette.water[1]} />
            <Stop offset={1} stopColor={colors.background} />
          </LinearGradient>
          <RadialGradient id={`${id}glow`}>
            <Stop offset={0} stopColor={palette.glow} stopOpacity={palette.glowOpacity} />
            <Stop offset={1} stopColor={palette.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect y={-skyUnits} width={SCENE_WIDTH} height={skyUnits + 1} fill={`url(#${id}sky)`} />
        {STARS.map(({ x, altitude, radius, opacity }) => (
          <Circle
            key={`${x},${altitude}`}
            cx={x}
            cy={-altitude * skyUnits}
            r={radius}
            fill={colors.textPrimary}
            fillOpacity={opacity}
          />
        ))}
        <G transform={`scale(1 ${heightScale})`}>
          <Path d={HILLS_PATH} fill={palette.hills} fillOpacity={0.7} />
          <Ellipse cx={SCENE_WIDTH / 2} cy={-6} rx={170} ry={62} fill={`url(#${id}glow)`} />
        </G>
        <G transform={`translate(${SCENE_WIDTH / 2} 0)`}>{children}</G>
        <Cityscape lighting={lighting} heightScale={heightScale} />
        <Rect width={SCENE_WIDTH} height={waterUnits} fill={`url(#${id}water)`} />
        <G stroke={palette.glow} strokeWidth={1.5} strokeLinecap="round">
          {REFLECTIONS.map(({ path, opacity }) => (
            <Path key={path} d={path} strokeOpacity={opacity * palette.reflectionOpacity} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
