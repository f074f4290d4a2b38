import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { buildTicksPath, listAngles } from '@/components/artwork/dialGeometry';
import { colors, fonts, tones, typography } from '@/theme';

const SIZE = 46;
const FACE_RADIUS = 17.5;
const TICKS_PATH = buildTicksPath(listAngles(15), 20.5, 22.5);
const VIEW_BOX = `${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`;

interface CountrySealProps {
  iso3: string;
  /** Gold, for a place with a profile. */
  isLit: boolean;
}

/** A country code on a small dial. */
export function CountrySeal({ iso3, isLit }: CountrySealProps): ReactElement {
  return (
    <View style={styles.seal}>
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox={VIEW_BOX}
        stroke={isLit ? colors.accent : colors.borderButton}
        style={StyleSheet.absoluteFill}
      >
        <Path d={TICKS_PATH} strokeLinecap="round" />
        <Circle r={FACE_RADIUS} fill={isLit ? tones.accent.fill : colors.surface} />
      </Svg>
      <Text allowFontScaling={false} style={[styles.code, isLit && styles.litCode]}>
        {iso3}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  seal: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  code: {
    fontFamily: fonts.semibold,
    fontSize: typography.overline.fontSize,
    color: colors.textSecondary,
  },
  litCode: { color: colors.accent },
});
