import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { RowCard } from '@/components/RowGroup';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Stepper } from '@/components/Stepper';
import { PAYMENTS_PER_YEAR_LIMITS } from '@/forms/limits';
import { type JobFormValues, type JobName, usePayPeriod } from '@/hooks/useJobFields';
import { PAY_PERIOD_OPTIONS } from '@/text/pay';
import type { PayPeriod } from '@/types/job';

interface PeriodFieldProps<Value> {
  name: JobName;
  label: string;
  onEdit?: (value: Value) => void;
}

export function PayPeriodField({ name, label, onEdit }: PeriodFieldProps<PayPeriod>): ReactElement {
  const { field } = useController<JobFormValues, `${JobName}.pay.period`>({
    name: `${name}.pay.period`,
  });

  function changePeriod(period: PayPeriod): void {
    field.onChange(period);
    onEdit?.(period);
  }

  return (
    <SegmentedControl
      label={label}
      options={PAY_PERIOD_OPTIONS}
      value={field.value}
      onChange={changePeriod}
    />
  );
}

/** The payments per year of the job at `name`. It renders only for monthly pay. */
export function PaymentsField({
  name,
  label,
  onEdit,
}: PeriodFieldProps<number>): ReactElement | null {
  const period = usePayPeriod(name);
  const { field } = useController<JobFormValues, `${JobName}.pay.paymentsPerYear`>({
    name: `${name}.pay.paymentsPerYear`,
  });
  if (period !== 'month') return null;

  function changeCount(paymentCount: number): void {
    field.onChange(paymentCount);
    onEdit?.(paymentCount);
  }

  return (
    <RowCard>
      <Stepper
        {...PAYMENTS_PER_YEAR_LIMITS}
        label={label}
        caption="With extra months"
        value={field.value}
        onChange={changeCount}
      />
    </RowCard>
  );
}
