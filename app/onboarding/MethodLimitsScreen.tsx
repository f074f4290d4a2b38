import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { CheckboxRow } from '@/components/CheckboxRow';
import { MethodLimitsCard } from '@/components/onboarding/MethodLimitsCard';
import { OnboardingStep } from '@/components/onboarding/OnboardingStep';
import { RowCard } from '@/components/RowGroup';
import type { ScreenProps } from '@/types/navigation';

export function MethodLimitsScreen({ navigation }: ScreenProps<'MethodLimits'>): ReactElement {
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  return (
    <OnboardingStep
      stepNumber={1}
      title="An estimate, not advice"
      subtitle="Four things to know before you begin."
      actions={
        <>
          <RowCard tone="accent">
            <CheckboxRow
              label="I understand that results are estimates, not advice."
              caption="Required to continue"
              isChecked={isAcknowledged}
              onChange={setIsAcknowledged}
            />
          </RowCard>
          <Button
            label="Continue"
            isDisabled={!isAcknowledged}
            onPress={() => navigation.navigate('HomeSetup')}
          />
        </>
      }
    >
      <MethodLimitsCard />
    </OnboardingStep>
  );
}
