import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Field } from '@/components/Field';
import { NumberField, type NumberFieldProps } from '@/components/form/NumberField';
import { TakeHomeButton } from '@/components/form/TakeHomeButton';
import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/store/profileStore';
import { describeRateDefaults } from '@/text/raiseFormText';
import { spacing } from '@/theme';
import type { RaiseValues } from '@/types/formValues';

// The narrowest widths that fit each field's label and text. Fields that do not fit wrap.
const COLUMN_WIDTH = 86;
const WIDE_COLUMN_WIDTH = 130;

/** While blank, it takes the overall tax rate, which its placeholder shows. */
function MarginalTaxRateField(fieldProps: Pick<NumberFieldProps, 'onErrorChange'>): ReactElement {
  const taxRateText = useWatch<RaiseValues, 'taxRate'>({ name: 'taxRate' });
  return (
    <NumberField
      {...fieldProps}
      name="marginalTaxRate"
      label="Tax on the extra pay"
      size="compact"
      unit="%"
      placeholder={taxRateText}
    />
  );
}

export function RateFields({ currency }: { currency: string }): ReactElement {
  const hint = describeRateDefaults(useProfile(), useFormatter());
  const { fontScale } = useWindowDimensions();
  const columnStyle = [styles.column, { flexBasis: COLUMN_WIDTH * fontScale }];
  const [taxError, setTaxError] = useState<string>();
  const [marginalTaxError, setMarginalTaxError] = useState<string>();
  const [inflationError, setInflationError] = useState<string>();

  return (
    <View>
      <Field
        isLabelHidden
        label="Rates"
        hint={hint}
        error={inflationError ?? taxError ?? marginalTaxError}
      >
        <View style={styles.fields}>
          <View style={columnStyle}>
            <NumberField
              isSigned
              name="inflation"
              label="Inflation"
              size="compact"
              unit="%"
              onErrorChange={setInflationError}
            />
          </View>
          <View style={columnStyle}>
            <NumberField
              name="taxRate"
              label="Tax rate"
              size="compact"
              unit="%"
              onErrorChange={setTaxError}
            />
          </View>
          <View style={[columnStyle, { flexBasis: WIDE_COLUMN_WIDTH * fontScale }]}>
            <MarginalTaxRateField onErrorChange={setMarginalTaxError} />
          </View>
        </View>
      </Field>
      <TakeHomeButton jobName="currentJob" currency={currency} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.small },
  column: { flexGrow: 1, flexShrink: 1 },
});
