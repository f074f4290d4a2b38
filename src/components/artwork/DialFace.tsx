import { type ReactElement, type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { buildTicksPath, listAngles } from './dialGeometry';
import { DIAL_COLORS, DIAL_PALETTES } from './palettes';

/** The side of the canvas at scale 1. The ticks span 266 of it, and the rest is glow. */
export const DIAL_CANVAS_SIZE = 340;
export const DIAL_FACE_RADIUS = 114;

const GLOW_RADIUS = DIAL_CANVAS_SIZE / 2;
const QUARTER_HOUR_TICKS_PATH = buildTicksPath(listAngles(3.75), 119, 123);
const HOUR_TICKS_PATH = buildTicksPath(listAngles(15), 119, 128);
const SIX_HOUR_TICKS_PATH = buildTicksPath(listAngles(90), 119, 133);

interface DialFaceProps {
  isLit: boolean;
  scale?: number;
  /** SVG elements on the face. Their origin is its centre. */
  children?: ReactNode;
}

/** The glow, face and 24-hour ticks that the large dials share. */
export function DialFace({ isLit, scale = 1, children }: DialFaceProps): ReactElement {
  const id = useId();
  const palette = isLit ? DIAL_PALETTES.gold : DIAL_PALETTES.unlit;
  const size = DIAL_CANVAS_SIZE * scale;

  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox={`${-GLOW_RADIUS} ${-GLOW_RADIUS} ${DIAL_CANVAS_SIZE} ${DIAL_CANVAS_SIZE}`}
      >
        <Defs>
          <RadialGradient id={`${id}glow`}>
            <Stop offset={0.61} stopColor={DIAL_COLORS.glow[0]} stopOpacity={0.26} />
            <Stop offset={0.8} stopColor={DIAL_COLORS.glow[1]} stopOpacity={0.09} />
            <Stop offset={1} stopColor={DIAL_COLORS.glow[2]} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`${id}face`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={DIAL_COLORS.face[0]} />
            <Stop offset={1} stopColor={DIAL_COLORS.face[1]} />
          </LinearGradient>
        </Defs>
        {isLit && <Circle r={GLOW_RADIUS} fill={`url(#${id}glow)`} />}
        <G stroke={palette.base} strokeLinecap="round">
          <Circle r={DIAL_FACE_RADIUS} fill={`url(#${id}face)`} strokeOpacity={0.75} />
          <Path d={QUARTER_HOUR_TICKS_PATH} strokeOpacity={0.65} />
          <Path d={HOUR_TICKS_PATH} strokeWidth={1.5} />
          <Path d={SIX_HOUR_TICKS_PATH} stroke={palette.bright} strokeWidth={2.2} />
        </G>
        {children}
      </Svg>
    </View>
  );
}
