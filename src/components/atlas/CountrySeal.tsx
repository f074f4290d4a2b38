import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors, fonts, tones, typography } from '@/theme';

const RING_SIZE = 46;
const FACE_SIZE = 38;

interface CountrySealProps {
  iso3: string;
  /** Gold, for a place with a profile. */
  isLit: boolean;
}

/** Borders draw it, because an SVG in each row mounts slowly. */
const SealDial = memo(function SealDial({ isLit }: Pick<CountrySealProps, 'isLit'>): ReactElement {
  return (
    <View style={[styles.ring, isLit && styles.litRing]}>
      <View style={[styles.face, isLit && styles.litFace]} />
    </View>
  );
});

/**
 * A country code over a small dial, for the start of a row that centers its items. The two are
 * siblings, so that a new code does not re-render the dial.
 */
export function CountrySeal({ iso3, isLit }: CountrySealProps): ReactElement {
  return (
    <>
      <SealDial isLit={isLit} />
      <Text allowFontScaling={false} style={[styles.code, isLit && styles.litCode]}>
        {iso3}
      </Text>
    </>
  );
}

const circle = {
  alignItems: 'center',
  justifyContent: 'center',
  borderColor: colors.borderButton,
} as const;

const styles = StyleSheet.create({
  ring: {
    ...circle,
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    borderWidth: 2,
    borderStyle: 'dotted',
  },
  litRing: { borderColor: colors.accentDeep },
  face: {
    ...circle,
    width: FACE_SIZE,
    height: FACE_SIZE,
    borderRadius: FACE_SIZE / 2,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  litFace: { borderColor: colors.accent, backgroundColor: tones.accent.fill },
  code: {
    position: 'absolute',
    width: RING_SIZE,
    textAlign: 'center',
    fontFamily: fonts.semibold,
    fontSize: typography.overline.fontSize,
    color: colors.textSecondary,
  },
  litCode: { color: colors.accent },
});
