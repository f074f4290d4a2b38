import { type ReactElement, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { UnsavedChangesGuard } from '@/components/form/UnsavedChangesGuard';
import { HomeFields } from '@/components/home/HomeFields';
import { SavedIncomeNotice } from '@/components/home/SavedIncomeNotice';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { getPlace } from '@/data/places';
import { playHaptic } from '@/services/haptics';
import { updateProfile, useProfile } from '@/store/profileStore';
import type { ScreenProps } from '@/types/navigation';
import type { HomeSetup } from '@/types/profile';

export function HomeSettingsScreen({ navigation }: ScreenProps<'HomeSettings'>): ReactElement {
  const profile = useProfile();
  const [changes, setChanges] = useState<Partial<HomeSetup>>({});
  const values = { ...profile, ...changes };
  const hasChanges = !shallow(values, profile);
  const { income } = profile;
  const isNewCountry =
    getPlace(values.homePlaceId).country.iso3 !== getPlace(profile.homePlaceId).country.iso3;
  const needsIncomeCheck =
    income !== null && (isNewCountry || values.currency !== profile.currency);

  async function saveAndContinue(): Promise<void> {
    if (!(await updateProfile(changes))) return;
    playHaptic('success');
    if (needsIncomeCheck) navigation.replace('Income');
    else navigation.goBack();
  }

  return (
    <Screen
      header={<StackHeader title="Home and household" />}
      footer={
        <Button
          label={needsIncomeCheck ? 'Save and check income' : 'Save'}
          isDisabled={!hasChanges}
          onPress={() => void saveAndContinue()}
        />
      }
    >
      <HomeFields
        values={values}
        hasIncome={income !== null}
        onChange={(newChanges) => setChanges({ ...changes, ...newChanges })}
      >
        {needsIncomeCheck && (
          <SavedIncomeNotice
            income={income}
            savedCurrency={profile.currency}
            newCurrency={values.currency}
          />
        )}
      </HomeFields>
      <Footnote>Saved decisions keep their own figures.</Footnote>
      <UnsavedChangesGuard hasChanges={hasChanges} canSave onSave={() => updateProfile(changes)} />
    </Screen>
  );
}
