import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { buildArcPath, buildTicksPath, listAngles } from './dialGeometry';
import { DIAL_COLORS, DIAL_PALETTES, type DialPalette } from './palettes';
import { SunEmblem } from './SunEmblem';

/** The ticks end at a radius of 150, and the glow at 210. */
const GLOW_SCALE = 1.4;
const FACE_RADIUS = 109;
const MAJOR_TICKS_PATH = buildTicksPath(listAngles(30), 126, 147);
const MINOR_TICKS_PATH = buildTicksPath(listAngles(7.5), 125, 134);
const WORK_ARC_PATH = buildArcPath(103, -60, 60);

function FilledDial({ palette }: { palette: DialPalette }): ReactElement {
  const gradientId = useId();
  return (
    <G>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.45} stopColor={palette.base} stopOpacity={palette.glowOpacity * 0.4} />
          <Stop offset={1} stopColor={palette.base} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={210} fill={`url(#${gradientId})`} />
      <G stroke={palette.base} strokeWidth={4.5}>
        <Circle r={FACE_RADIUS} fill={DIAL_COLORS.face[1]} />
        <Path d={WORK_ARC_PATH} fill="none" strokeWidth={12} />
        <Path d={MINOR_TICKS_PATH} strokeWidth={2.6} strokeOpacity={0.65} strokeLinecap="round" />
        <Path d={MAJOR_TICKS_PATH} strokeLinecap="round" />
      </G>
      <G transform="translate(0 11)">
        <SunEmblem palette={palette} weight="bold" needleAngle={30} />
      </G>
    </G>
  );
}

function OutlineDial({ palette }: { palette: DialPalette }): ReactElement {
  return (
    <G fill="none" stroke={palette.base} strokeWidth={3.5} strokeLinecap="round">
      <Circle r={FACE_RADIUS} strokeDasharray="7 12" />
      <Path d={MAJOR_TICKS_PATH} strokeOpacity={0.45} />
      <Path d="M-66 11H66M-29 11A29 29 0 0 1 29 11" strokeOpacity={0.7} />
    </G>
  );
}

interface DialIconProps {
  /** The diameter of the ticks, in points. The glow extends beyond it and takes no space. */
  size: number;
  color?: 'gold' | 'violet' | 'muted';
  isOutline?: boolean;
  /** Points the needle to the left, toward a dial on that side. */
  isMirrored?: boolean;
}

export const DialIcon = memo(function DialIcon({
  size,
  color = 'gold',
  isOutline = false,
  isMirrored = false,
}: DialIconProps): ReactElement {
  const Dial = isOutline ? OutlineDial : FilledDial;
  const canvasSize = size * GLOW_SCALE;

  return (
    <View aria-hidden style={[styles.icon, { width: size, height: size }]}>
      <Svg width={canvasSize} height={canvasSize} viewBox="-210 -210 420 420" style={styles.canvas}>
        <G transform={`scale(${isMirrored ? -1 : 1} 1)`}>
          <Dial palette={DIAL_PALETTES[color]} />
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  canvas: { position: 'absolute' },
});
