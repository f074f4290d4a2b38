import Equal from 'lucide-react-native/icons/equal';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { PAID_WEEKS_PER_YEAR } from '@/calculations/job';
import { fieldStyles } from '@/components/Field';
import { Footnote } from '@/components/Footnote';
import { RowCard } from '@/components/RowGroup';
import { SegmentedControl } from '@/components/SegmentedControl';
import { PAYMENTS_PER_YEAR_LIMITS } from '@/forms/limits';
import { type JobFormValues, type JobName, useAnnualTotal } from '@/hooks/useJobFields';
import { GROSS_PAY_HINT, PAY_PERIOD_OPTIONS, PAY_PERIOD_UNITS } from '@/text/pay';
import { spacing } from '@/theme';

import { NumberField, type NumberFieldProps } from './NumberField';
import { StepperField } from './StepperField';

interface AnnualTotalProps {
  name: JobName;
  currency: string;
  isHourly: boolean;
}

function AnnualTotal({ name, currency, isHourly }: AnnualTotalProps): ReactElement | null {
  const annualTotal = useAnnualTotal(name, currency);
  if (annualTotal === null) return null;

  return (
    <Footnote icon={Equal} color="accent" align="left">
      {`${annualTotal} a year${isHourly ? `, over ${PAID_WEEKS_PER_YEAR} paid weeks` : ''}`}
    </Footnote>
  );
}

interface PayFieldProps extends Pick<NumberFieldProps, 'label' | 'hint'> {
  name: JobName;
  currency: string;
}

/** The pay of the job at `name`: its period, amount, annual total and payments per year. */
export function PayField({
  name,
  currency,
  label,
  hint = GROSS_PAY_HINT,
}: PayFieldProps): ReactElement {
  const { field: period } = useController<JobFormValues, `${JobName}.pay.period`>({
    name: `${name}.pay.period`,
  });

  return (
    <View style={styles.fields}>
      <SegmentedControl
        label="Pay period"
        options={PAY_PERIOD_OPTIONS}
        value={period.value}
        onChange={period.onChange}
      />
      <View style={fieldStyles.field}>
        <NumberField
          name={`${name}.pay.amount`}
          size="large"
          label={label}
          hint={hint}
          currency={currency}
          unit={PAY_PERIOD_UNITS[period.value]}
        />
        <AnnualTotal name={name} currency={currency} isHourly={period.value === 'hour'} />
      </View>
      {period.value === 'month' && (
        <RowCard>
          <StepperField
            name={`${name}.pay.paymentsPerYear`}
            label="Payments a year"
            caption="Count any extra months"
            limits={PAYMENTS_PER_YEAR_LIMITS}
          />
        </RowCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.medium },
});
