import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, sizes, spacing, type Tone, tones } from '@/theme';

import { GradientFill } from './GradientFill';

interface CardProps extends ViewProps {
  tone?: Tone;
}

export function Card({ tone = 'neutral', style, children, ...viewProps }: CardProps): ReactElement {
  return (
    <View {...viewProps} style={[styles.card, { borderColor: tones[tone].border }, style]}>
      <GradientFill colors={tones[tone].gradient} />
      {children}
    </View>
  );
}

/** The darker box inside a card. */
export function CardInset({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.inset, style]} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.medium,
    padding: spacing.cardPadding,
    borderWidth: sizes.border,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  inset: {
    gap: spacing.extraSmall,
    paddingVertical: spacing.medium,
    paddingHorizontal: spacing.cardGap,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceInset,
  },
});
