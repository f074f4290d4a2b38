import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { BackButton } from './StackHeader';

interface StepHeaderProps {
  /** Counted from 1. */
  stepNumber: number;
  stepCount: number;
}

export function StepHeader({ stepNumber, stepCount }: StepHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <BackButton />
      <View style={styles.segments}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index < stepNumber && styles.reachedSegment]} />
        ))}
      </View>
      <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.5}>
        Step {stepNumber} of {stepCount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.cardGap,
    minHeight: sizes.header,
    paddingLeft: spacing.small,
    paddingRight: spacing.screenPadding,
  },
  segments: { flex: 1, flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 3, borderRadius: radii.pill, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.accent },
});
