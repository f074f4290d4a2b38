import { useNavigation } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CheckboxRow } from '@/components/CheckboxRow';
import { ErrorBanner } from '@/components/ErrorNotice';
import { FieldError } from '@/components/Field';
import { Footnote } from '@/components/Footnote';
import { OptionGroup } from '@/components/OptionGroup';
import { OptionRow } from '@/components/OptionRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useProfileJourney } from '@/hooks/twin/useProfileJourney';
import { useTwinMutation } from '@/hooks/twin/useTwinMutations';
import type { JourneyBand } from '@/services/api/twinTypes';
import { playHaptic } from '@/services/haptics';
import { CAREER_STAGE_TEXT, CAREER_STAGES } from '@/text/twin/journey';

import { IncomeRequiredBanner } from './hub/IncomeRequiredBanner';
import { JourneySummary } from './JourneySummary';

interface OptInFormProps {
  /** The band on the server. Null until the user opts in, which includes the age confirmation. */
  sharedBand: JourneyBand | null;
}

/** Opts in, or updates the journey of a member who already has. */
export function OptInForm({ sharedBand }: OptInFormProps): ReactElement {
  const navigation = useNavigation();
  const profileJourney = useProfileJourney();
  // Read once: a successful opt-in sets `sharedBand` while this screen is still visible.
  const [isUpdate] = useState(sharedBand !== null);
  const [careerStage, setCareerStage] = useState(sharedBand?.careerStage ?? null);
  const [isAdult, setIsAdult] = useState(isUpdate);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { mutate, isPending, error } = useTwinMutation((apiClient, journeyBand: JourneyBand) =>
    apiClient.optIn(journeyBand),
  );

  function handleSuccess(): void {
    playHaptic('success');
    navigation.goBack();
  }

  function submitForm(): void {
    setIsSubmitted(true);
    if (profileJourney === null || careerStage === null || !isAdult) return;
    mutate({ ...profileJourney, careerStage }, { onSuccess: handleSuccess });
  }

  if (profileJourney === null) {
    return (
      <Screen>
        <IncomeRequiredBanner />
      </Screen>
    );
  }

  return (
    <Screen>
      <AppText role="heading" variant="heading">
        Where are you in your career?
      </AppText>
      <OptionGroup label="Career stage">
        {CAREER_STAGES.map((stage) => (
          <OptionRow
            key={stage}
            {...CAREER_STAGE_TEXT[stage]}
            isSelected={stage === careerStage}
            onSelect={() => setCareerStage(stage)}
          />
        ))}
      </OptionGroup>
      <Section title="All that is sent, and all a twin sees">
        <JourneySummary {...profileJourney} careerStage={careerStage} />
        {isSubmitted && careerStage === null && (
          <FieldError message="Choose your career stage above." />
        )}
        <Footnote icon={LockKeyhole} align="left">
          The band is one of ten, from your global position. Your income, hours and city stay on
          this phone.
        </Footnote>
      </Section>
      {!isUpdate && (
        <View>
          <CheckboxRow label="I am 18 or older" isChecked={isAdult} onChange={setIsAdult} />
          {isSubmitted && !isAdult && (
            <FieldError message="Member Twin is for people aged 18 or older." />
          )}
        </View>
      )}
      {error && <ErrorBanner error={error} />}
      <Button
        label={isUpdate ? 'Update my journey' : 'Take part'}
        isLoading={isPending}
        onPress={submitForm}
        style={styles.submitButton}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  submitButton: { marginTop: 'auto' },
});
