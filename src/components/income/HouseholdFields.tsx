import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { NumberField } from '@/components/form/NumberField';
import { HouseholdSteppers } from '@/components/home/HouseholdSteppers';
import type { IncomeValues } from '@/forms/incomeForm';
import { PAY_PERIOD_UNITS } from '@/text/pay';

export function HouseholdFields({ currency }: { currency: string }): ReactElement {
  const { field } = useController<IncomeValues, 'household'>({ name: 'household' });

  return (
    <>
      <HouseholdSteppers
        household={field.value}
        onChange={(changes) => field.onChange({ ...field.value, ...changes })}
      />
      {field.value.adults > 1 && (
        <NumberField
          name="otherAdultsNetIncome"
          label="Other adults’ take-home pay"
          hint="Added together. Only for the household figure."
          placeholder="Optional"
          currency={currency}
          unit={PAY_PERIOD_UNITS.year}
        />
      )}
    </>
  );
}
