import { type ReactElement, useId } from 'react';
import { Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { buildTicksPath, listAngles } from './dialGeometry';
import type { DialPalette } from './palettes';

const LINE_WEIGHTS = {
  fine: { rayStep: 15, rayWidth: 1, horizonWidth: 1.8, rippleWidth: 3.4, needleWidth: 6.4 },
  bold: { rayStep: 30, rayWidth: 2.6, horizonWidth: 4.7, rippleWidth: 6.4, needleWidth: 9.6 },
};

interface SunEmblemProps {
  palette: DialPalette;
  weight: keyof typeof LINE_WEIGHTS;
  needleAngle: number;
  /** The outer radius of the rays and the needle. */
  rayRadius?: number;
}

/** The sun, needle and ripples of the logo, as SVG elements within a radius of 100. */
export function SunEmblem({
  palette,
  weight,
  needleAngle,
  rayRadius = 90,
}: SunEmblemProps): ReactElement {
  const gradientId = useId();
  const { rayStep, rayWidth, horizonWidth, rippleWidth, needleWidth } = LINE_WEIGHTS[weight];
  const rayAngles = listAngles(rayStep, 75).filter((angle) => angle !== needleAngle);

  return (
    <G>
      <Defs>
        <RadialGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          cx={0}
          cy={0}
          fx={0}
          fy={0}
          r={100}
        >
          <Stop offset={0.2} stopColor={palette.deep} stopOpacity={palette.glowOpacity} />
          <Stop offset={1} stopColor={palette.deep} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d="M-100 0A100 100 0 0 1 100 0Z" fill={`url(#${gradientId})`} />
      <G stroke={palette.bright} strokeLinecap="round">
        <Path
          d={buildTicksPath(rayAngles, 40, rayRadius)}
          strokeWidth={rayWidth}
          strokeOpacity={0.45}
        />
        <Path d="M-90 0H90" strokeWidth={horizonWidth} />
        <Path d="M-44 19H44" strokeWidth={rippleWidth} strokeOpacity={0.9} />
        <Path d="M-29 37H29" strokeWidth={rippleWidth} strokeOpacity={0.6} />
        <Path d="M-13 55H13" strokeWidth={rippleWidth} strokeOpacity={0.36} />
      </G>
      <G transform={`rotate(${needleAngle})`}>
        <Path d={`M0 ${-rayRadius - 4}L${-needleWidth} -48L0 -36Z`} fill={palette.bright} />
        <Path d={`M0 ${-rayRadius - 4}L${needleWidth} -48L0 -36Z`} fill={palette.deep} />
      </G>
      <Path d="M-29 0A29 29 0 0 1 29 0Z" fill={palette.bright} />
    </G>
  );
}
