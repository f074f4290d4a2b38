import { useController, useWatch } from 'react-hook-form';

import { parseAnnualPay } from '@/forms/jobForm';
import { WORKDAYS_LIMITS } from '@/forms/limits';
import type { NumberRange } from '@/types/estimate';
import type { JobValues } from '@/types/formValues';
import type { PayPeriod } from '@/types/job';

import { useFormatter } from './useFormatter';
import { useFormValue } from './useLiveForm';
import { useNumberLocale } from './useNumberLocale';

/** The keys under which a form can hold JobValues. */
export type JobName = 'job' | 'currentJob' | 'newJob';
export type JobFormValues = Record<JobName, JobValues>;

export interface CountField extends NumberRange {
  value: number;
  onChange: (value: number) => void;
}

/** Connects the two day counts of a job. Remote days never exceed workdays. */
export function useDayFields(name: JobName): { workdays: CountField; remoteDays: CountField } {
  const { field: workdays } = useController<JobFormValues, `${JobName}.workdaysWeek`>({
    name: `${name}.workdaysWeek`,
  });
  const { field: remoteDays } = useController<JobFormValues, `${JobName}.remoteDaysWeek`>({
    name: `${name}.remoteDaysWeek`,
  });

  function changeWorkdays(dayCount: number): void {
    if (remoteDays.value > dayCount) remoteDays.onChange(dayCount);
    workdays.onChange(dayCount);
  }

  function changeRemoteDays(dayCount: number): void {
    remoteDays.onChange(Math.min(dayCount, workdays.value));
  }

  return {
    workdays: { ...WORKDAYS_LIMITS, value: workdays.value, onChange: changeWorkdays },
    remoteDays: {
      min: 0,
      max: workdays.value,
      value: remoteDays.value,
      onChange: changeRemoteDays,
    },
  };
}

export function usePayPeriod(name: JobName): PayPeriod {
  return useWatch<JobFormValues, `${JobName}.pay.period`>({ name: `${name}.pay.period` });
}

/** Returns the formatted annual total of monthly or hourly pay, or null when there is none. */
export function useAnnualTotal(name: JobName, currency: string): string | null {
  const locale = useNumberLocale();
  const formatter = useFormatter();
  const annualPay = useFormValue(({ [name]: job }: JobFormValues) =>
    job.pay.period === 'year' ? null : parseAnnualPay(job, { locale, currency }),
  );
  return annualPay === null ? null : formatter.formatWholeMoney(annualPay, currency);
}
