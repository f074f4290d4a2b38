import { type ReactElement, useState } from 'react';

import { Columns } from '@/components/Columns';
import { Field } from '@/components/Field';

import { NumberField, type NumberFieldProps } from './NumberField';

interface RangeFieldProps extends Pick<NumberFieldProps, 'name' | 'unit' | 'currency' | 'hint'> {
  minLabel: string;
  maxLabel: string;
}

/** The two fields of the RangeValues at `name`, with one message below both. */
export function RangeField({
  name,
  minLabel,
  maxLabel,
  hint,
  ...unitProps
}: RangeFieldProps): ReactElement {
  const [minError, setMinError] = useState<string>();
  const [maxError, setMaxError] = useState<string>();

  return (
    <Field isLabelHidden label={minLabel} hint={hint} error={minError ?? maxError}>
      <Columns>
        <NumberField
          {...unitProps}
          name={`${name}.min`}
          label={minLabel}
          onErrorChange={setMinError}
        />
        <NumberField
          {...unitProps}
          name={`${name}.max`}
          label={maxLabel}
          onErrorChange={setMaxError}
        />
      </Columns>
    </Field>
  );
}
