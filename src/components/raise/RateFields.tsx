import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/Field';
import { NumberField, type NumberFieldProps } from '@/components/form/NumberField';
import { TakeHomeButton } from '@/components/form/TakeHomeButton';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useProfile } from '@/store/profileStore';
import { describeRateDefaults } from '@/text/raiseFormText';
import { spacing } from '@/theme';
import type { RaiseValues } from '@/types/formValues';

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
  const isRow = !useIsLargeText();
  const [taxError, setTaxError] = useState<string>();
  const [marginalTaxError, setMarginalTaxError] = useState<string>();
  const [inflationError, setInflationError] = useState<string>();

  return (
    <View>
      <Field
        isLabelHidden
        label="Rates"
        hint={hint}
        error={taxError ?? marginalTaxError ?? inflationError}
      >
        <View style={[styles.fields, isRow && styles.row]}>
          <View style={isRow && styles.column}>
            <NumberField
              name="taxRate"
              label="Tax rate"
              size="compact"
              unit="%"
              onErrorChange={setTaxError}
            />
          </View>
          <View style={isRow && styles.wideColumn}>
            <MarginalTaxRateField onErrorChange={setMarginalTaxError} />
          </View>
          <View style={isRow && styles.column}>
            <NumberField
              isSigned
              name="inflation"
              label="Inflation"
              size="compact"
              unit="%"
              onErrorChange={setInflationError}
            />
          </View>
        </View>
      </Field>
      <TakeHomeButton jobName="currentJob" currency={currency} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.small },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1 },
  wideColumn: { flex: 1.3 },
});
