import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { buildTicksPath, listAngles } from '@/components/artwork/dialGeometry';
import { colors, tones } from '@/theme';

const SIZE = 48;
const VIEW_BOX = `${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`;
const FACE_RADIUS = 18.5;
const TICKS_PATH = buildTicksPath(listAngles(15), 21.5, 23.5);

const SealRing = memo(function SealRing({ isLit }: { isLit: boolean }): ReactElement {
  const stroke = isLit ? colors.accent : colors.borderButton;
  return (
    <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
      <Path d={TICKS_PATH} stroke={stroke} strokeWidth={1.2} strokeLinecap="round" />
      <Circle r={FACE_RADIUS} stroke={stroke} fill={isLit ? tones.accent.fill : colors.surface} />
    </Svg>
  );
});

interface CountrySealProps {
  iso3: string;
  /** Gold, for a place with a profile. */
  isLit: boolean;
}

/** A country code inside a small dial. */
export function CountrySeal({ iso3, isLit }: CountrySealProps): ReactElement {
  return (
    <View style={styles.seal}>
      <SealRing isLit={isLit} />
      <AppText
        variant="overline"
        color={isLit ? 'accent' : 'textSecondary'}
        maxFontSizeMultiplier={1}
        style={styles.code}
      >
        {iso3}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  seal: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  code: { letterSpacing: 0 },
});
