import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { UnsavedChangesGuard } from '@/components/form/UnsavedChangesGuard';
import type { IncomeChanges, IncomeValues } from '@/forms/incomeForm';
import { describeNextStep } from '@/forms/nextStep';
import { type LiveForm, useParseResult } from '@/hooks/useLiveForm';
import { playHaptic } from '@/services/haptics';
import { updateProfile } from '@/store/profileStore';
import { spacing } from '@/theme';

const FIELD_NAMES = {
  'job.pay': 'your income',
  'job.weeklyHours': 'your work hours',
  'job.commuteMinDaily': 'your commute',
  taxRate: 'your tax rate',
  otherAdultsNetIncome: 'the other adults’ pay',
  priceFactor: 'the range of prices',
  medianIncome: 'the range of typical pay',
};

interface SaveIncomeButtonProps {
  form: LiveForm<IncomeValues, IncomeChanges>;
}

/** Saves the form and leaves the screen. Leaving any other way asks about unsaved changes. */
export function SaveIncomeButton({ form }: SaveIncomeButtonProps): ReactElement {
  const navigation = useNavigation();
  const nextStep = useParseResult(form, ({ errors }) =>
    describeNextStep(errors, form.methods.getValues(), FIELD_NAMES),
  );
  const { isDirty } = useFormState({ control: form.methods.control });
  const [isFinished, setIsFinished] = useState(false);

  // Navigation waits for the render in which the guard is off.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  async function saveIncome(): Promise<boolean> {
    const { output } = form.getResult();
    const isSaved = output !== null && (await updateProfile(output));
    if (isSaved) playHaptic('success');
    return isSaved;
  }

  return (
    <View style={styles.actions}>
      <Button
        label="Save"
        isDisabled={nextStep !== null}
        onPress={() => void saveIncome().then(setIsFinished)}
      />
      {nextStep !== null && <Footnote>{nextStep} to save.</Footnote>}
      <UnsavedChangesGuard
        hasChanges={isDirty && !isFinished}
        canSave={nextStep === null}
        onSave={saveIncome}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.medium, marginTop: spacing.medium },
});
