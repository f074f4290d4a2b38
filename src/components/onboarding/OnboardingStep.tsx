import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Screen } from '@/components/Screen';
import { StepHeader } from '@/components/StepHeader';
import { spacing } from '@/theme';

const STEP_COUNT = 2;

interface OnboardingStepProps {
  stepNumber: number;
  title: string;
  subtitle: string;
  /** They scroll with the content, so that a short screen shows them only after it. */
  actions: ReactNode;
  children: ReactNode;
}

export function OnboardingStep({
  stepNumber,
  title,
  subtitle,
  actions,
  children,
}: OnboardingStepProps): ReactElement {
  return (
    <Screen
      header={<StepHeader stepNumber={stepNumber} stepCount={STEP_COUNT} />}
      contentStyle={styles.content}
    >
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary">{subtitle}</AppText>
      </View>
      {children}
      <View style={styles.actions}>{actions}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.small, paddingBottom: spacing.medium },
  actions: { gap: spacing.cardGap, marginTop: 'auto' },
  heading: { gap: spacing.extraSmall, marginBottom: spacing.extraSmall },
});
