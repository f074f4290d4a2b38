import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Stepper } from '@/components/Stepper';
import type { NumberRange } from '@/types/estimate';

interface StepperFieldProps {
  name: string;
  label: string;
  caption?: string;
  limits: NumberRange;
}

export function StepperField({ name, limits, ...labels }: StepperFieldProps): ReactElement {
  const { field } = useController<Record<string, number>>({ name });
  return <Stepper {...labels} {...limits} value={field.value} onChange={field.onChange} />;
}
