import type { ReactElement } from 'react';

import { Columns } from '@/components/Columns';
import { RowCard } from '@/components/RowGroup';
import { Stepper } from '@/components/Stepper';
import { type JobName, useDayFields } from '@/hooks/useJobFields';

import { NumberField } from './NumberField';

export function HoursFields({ name }: { name: JobName }): ReactElement {
  return (
    <Columns>
      <NumberField name={`${name}.weeklyHours`} label="Work hours" unit="h a week" />
      <NumberField name={`${name}.commuteMinDaily`} label="Round-trip commute" unit="min a day" />
    </Columns>
  );
}

export function DayFields({ name }: { name: JobName }): ReactElement {
  const { workdays, remoteDays } = useDayFields(name);
  return (
    <RowCard>
      <Stepper label="Workdays" caption="Each week" {...workdays} />
      <Stepper label="Remote days" caption="Workdays with no commute" {...remoteDays} />
    </RowCard>
  );
}
