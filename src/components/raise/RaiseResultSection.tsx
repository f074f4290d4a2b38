import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DialIcon } from '@/components/artwork/DialIcon';
import { LegendDot } from '@/components/charts/LegendDot';
import { EmptyState } from '@/components/EmptyState';
import { Section } from '@/components/Section';
import { describeNextStep } from '@/forms/nextStep';
import { useDebouncedResult } from '@/hooks/useDebouncedResult';
import type { LiveForm } from '@/hooks/useLiveForm';
import { RAISE_FIELD_NAMES } from '@/text/raiseFormText';
import { colors } from '@/theme';
import type { RaiseTerms } from '@/types/decision';
import type { RaiseValues } from '@/types/formValues';

import { RaiseResultCards } from './RaiseResultCards';

interface RaiseResultSectionProps {
  form: LiveForm<RaiseValues, RaiseTerms>;
  currency: string;
}

function LiveResult({ form, currency }: RaiseResultSectionProps): ReactElement {
  const { output: terms, errors } = useDebouncedResult(form);
  if (terms) return <RaiseResultCards terms={terms} currency={currency} />;

  const nextStep = describeNextStep(errors, form.methods.getValues(), RAISE_FIELD_NAMES);
  return (
    <EmptyState
      illustration={<DialIcon isOutline size={64} />}
      title="No result yet"
      message={`${nextStep} to see what the raise is worth after prices and hours.`}
    />
  );
}

export function RaiseResultSection(props: RaiseResultSectionProps): ReactElement {
  const liveIndicator = (
    <View style={styles.indicator}>
      <LegendDot color={colors.positive} />
      <AppText variant="caption" color="textMuted">
        Updates as you type
      </AppText>
    </View>
  );

  return (
    <Section title="Result" accessory={liveIndicator}>
      <LiveResult {...props} />
    </Section>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
