import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';

import type { HomeSelection } from '@/calculations/homeCurrency';
import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { HomeFields } from '@/components/home/HomeFields';
import { OnboardingStep } from '@/components/onboarding/OnboardingStep';
import { createProfile } from '@/store/profileStore';
import type { Household } from '@/types/profile';

const INITIAL_VALUES: HomeSelection & Household = {
  homePlaceId: null,
  currency: null,
  adults: 1,
  children: 0,
};

export function HomeSetupScreen(): ReactElement {
  const [values, setValues] = useState(INITIAL_VALUES);
  const { homePlaceId, currency } = values;
  const isComplete = homePlaceId !== null && currency !== null;

  function finishOnboarding(): void {
    if (isComplete) void createProfile({ ...values, homePlaceId, currency });
  }

  return (
    <OnboardingStep
      stepNumber={2}
      title="Where is home?"
      subtitle="It sets the prices you are compared with."
      actions={
        <>
          <Footnote icon={Pencil}>You can change these at any time.</Footnote>
          <Button
            label="Go to My View"
            haptic="success"
            isDisabled={!isComplete}
            onPress={finishOnboarding}
          />
        </>
      }
    >
      <HomeFields values={values} onChange={(changes) => setValues({ ...values, ...changes })} />
    </OnboardingStep>
  );
}
