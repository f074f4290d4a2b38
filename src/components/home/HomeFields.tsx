import type { ReactElement, ReactNode } from 'react';

import { getCurrencyForNewHome, type HomeSelection } from '@/calculations/homeCurrency';
import { Field } from '@/components/Field';
import { CurrencyPicker } from '@/components/place/CurrencyPicker';
import { PlacePicker } from '@/components/place/PlacePicker';
import { getPlace } from '@/data/places';
import type { HomeSetup, Household } from '@/types/profile';

import { CurrencyButton } from './CurrencyButton';
import { HomePlaceCard } from './HomePlaceCard';
import { HouseholdSteppers } from './HouseholdSteppers';

const HOME_PLACE_LABEL = 'Home place';
const CURRENCY_LABEL = 'Currency';

interface HomeFieldsProps {
  values: HomeSelection & Household;
  onChange: (changes: Partial<HomeSetup>) => void;
  hasIncome?: boolean;
  /** Notices below the currency. */
  children?: ReactNode;
}

export function HomeFields({
  values,
  onChange,
  hasIncome = false,
  children,
}: HomeFieldsProps): ReactElement {
  const place = values.homePlaceId === null ? null : getPlace(values.homePlaceId);

  function selectPlace(homePlaceId: string): void {
    onChange({ homePlaceId, currency: getCurrencyForNewHome(values, homePlaceId, hasIncome) });
  }

  return (
    <>
      <PlacePicker
        label={HOME_PLACE_LABEL}
        value={values.homePlaceId}
        onChange={selectPlace}
        renderTrigger={(openPicker) => (
          <HomePlaceCard label={HOME_PLACE_LABEL} place={place} onPress={openPicker} />
        )}
      />
      <CurrencyPicker
        label={CURRENCY_LABEL}
        value={values.currency}
        onChange={(currency) => onChange({ currency })}
        renderTrigger={(openPicker) => (
          <CurrencyButton label={CURRENCY_LABEL} code={values.currency} onPress={openPicker} />
        )}
      />
      {children}
      <Field label="Household">
        <HouseholdSteppers household={values} onChange={onChange} />
      </Field>
    </>
  );
}
