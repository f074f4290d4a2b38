import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Footnote } from '@/components/Footnote';
import { InputLimits } from '@/components/method/InputLimits';
import { MethodSection } from '@/components/method/MethodSection';
import { MethodLimitsCard } from '@/components/onboarding/MethodLimitsCard';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useFormatter } from '@/hooks/useFormatter';
import { listDecisionTopics, listIncomeTopics, listPlaceTopics } from '@/text/methodFormulas';
import { SOURCE_TOPICS } from '@/text/methodSources';

export function MethodScreen(): ReactElement {
  const formatter = useFormatter();

  return (
    <Screen header={<StackHeader title="Method" />}>
      <AppText role="heading" variant="title">
        How the figures are made
      </AppText>
      <MethodLimitsCard />
      <MethodSection title="Your income" topics={listIncomeTopics(formatter)} />
      <MethodSection title="Places" topics={listPlaceTopics(formatter)} />
      <MethodSection title="Decisions" topics={listDecisionTopics(formatter)} />
      <MethodSection title="Data sources" topics={SOURCE_TOPICS} />
      <InputLimits />
      <Footnote>Wagedial version {Constants.expoConfig?.version}</Footnote>
    </Screen>
  );
}
