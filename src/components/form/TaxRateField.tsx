import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NumberField } from './NumberField';
import { TakeHomeButton, type TakeHomeButtonProps } from './TakeHomeButton';

interface TaxRateFieldProps extends TakeHomeButtonProps {
  hint: string;
}

/** The form's `taxRate`, which the user can type or derive from take-home pay. */
export function TaxRateField({ hint, ...buttonProps }: TaxRateFieldProps): ReactElement {
  return (
    <View>
      <NumberField name="taxRate" label="Tax rate" unit="%" hint={hint} />
      <TakeHomeButton {...buttonProps} />
    </View>
  );
}
