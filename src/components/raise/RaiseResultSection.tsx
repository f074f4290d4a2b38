import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DialIcon } from '@/components/artwork/DialIcon';
import { LegendDot } from '@/components/charts/LegendDot';
import { EmptyState } from '@/components/EmptyState';
import { Section } from '@/components/Section';
import { useDebouncedForm } from '@/hooks/useDebouncedForm';
import { type LiveForm, useParsedValues } from '@/hooks/useLiveForm';
import { useNextStep } from '@/hooks/useNextStep';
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
  const debouncedForm = useDebouncedForm(form);
  const terms = useParsedValues(debouncedForm);
  const nextStep = useNextStep(debouncedForm, RAISE_FIELD_NAMES);
  if (terms) return <RaiseResultCards terms={terms} currency={currency} />;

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
