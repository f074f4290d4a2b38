import Equal from 'lucide-react-native/icons/equal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAID_WEEKS_PER_YEAR } from '@/calculations/job';
import { fieldStyles } from '@/components/Field';
import { Footnote } from '@/components/Footnote';
import { type JobName, useAnnualTotal, usePayPeriod } from '@/hooks/useJobFields';
import { GROSS_PAY_HINT, PAY_PERIOD_UNITS } from '@/text/pay';
import { spacing } from '@/theme';

import { NumberField, type NumberFieldProps } from './NumberField';
import { PaymentsField, PayPeriodField } from './PayPeriodFields';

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
  const period = usePayPeriod(name);

  return (
    <View style={styles.fields}>
      <PayPeriodField name={name} label="Pay period" />
      <View style={fieldStyles.field}>
        <NumberField
          name={`${name}.pay.amount`}
          size="large"
          label={label}
          hint={hint}
          currency={currency}
          unit={PAY_PERIOD_UNITS[period]}
        />
        <AnnualTotal name={name} currency={currency} isHourly={period === 'hour'} />
      </View>
      <PaymentsField name={name} label="Payments a year" />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.medium },
});
