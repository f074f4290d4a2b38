import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useMemo } from 'react';

import { Footnote } from '@/components/Footnote';
import { LiveFormProvider } from '@/components/form/LiveFormProvider';
import { PayField } from '@/components/form/PayField';
import { DayFields, HoursFields } from '@/components/form/ScheduleFields';
import { TaxRateField } from '@/components/form/TaxRateField';
import { FormScreen } from '@/components/FormScreen';
import { HideAmountsButton } from '@/components/HideAmountsButton';
import { HomeAssumptionFields } from '@/components/income/HomeAssumptionFields';
import { HouseholdFields } from '@/components/income/HouseholdFields';
import { SaveIncomeButton } from '@/components/income/SaveIncomeButton';
import { Section } from '@/components/Section';
import { StackHeader } from '@/components/StackHeader';
import { getPlace } from '@/data/places';
import { createDependentSchema } from '@/forms/formParser';
import { createIncomeSchema, createIncomeValues, type IncomeValues } from '@/forms/incomeForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useLiveForm } from '@/hooks/useLiveForm';
import { useNumberLocale } from '@/hooks/useNumberLocale';
import { useProfile } from '@/store/profileStore';
import { describeTaxRateField } from '@/text/taxRateHint';
import type { ScreenProps } from '@/types/navigation';

export function IncomeScreen({ route }: ScreenProps<'Income'>): ReactElement {
  const profile = useProfile();
  const locale = useNumberLocale();
  const formatter = useFormatter();
  const { currency } = profile;
  const home = getPlace(profile.homePlaceId);
  const schema = useMemo(
    () =>
      createDependentSchema(
        ({ household }: IncomeValues) => household,
        (household) => createIncomeSchema(profile, household, locale),
      ),
    [profile, locale],
  );
  const form = useLiveForm(createIncomeValues(profile, locale), schema);

  const showsAssumptionsFirst = route.params?.showsAssumptionsFirst ?? false;
  const assumptionFields = home.profile === null && <HomeAssumptionFields home={home} />;

  return (
    <LiveFormProvider form={form}>
      <FormScreen header={<StackHeader title="Your income" action={<HideAmountsButton />} />}>
        {showsAssumptionsFirst && assumptionFields}
        <Section title="Pay" accessory={<Footnote icon={Lock}>Kept on this phone only</Footnote>}>
          <PayField name="job" label="Income before tax" currency={currency} />
        </Section>
        <Section title="Time">
          <HoursFields name="job" />
          <DayFields name="job" />
        </Section>
        <Section title="Tax">
          <TaxRateField
            jobName="job"
            currency={currency}
            hint={describeTaxRateField(home.country, formatter)}
          />
        </Section>
        <Section title="Household">
          <HouseholdFields currency={currency} />
        </Section>
        {!showsAssumptionsFirst && assumptionFields}
        <SaveIncomeButton form={form} />
      </FormScreen>
    </LiveFormProvider>
  );
}
