import type { PayPeriod } from '@/types/job';
import type { SelectOption } from '@/types/selectOption';

export const PAY_PERIOD_UNITS: Record<PayPeriod, string> = {
  year: 'a year',
  month: 'a month',
  hour: 'an hour',
};

export const PAY_PERIOD_OPTIONS: readonly SelectOption<PayPeriod>[] = [
  { value: 'year', label: 'Year' },
  { value: 'month', label: 'Month' },
  { value: 'hour', label: 'Hour' },
];

export const GROSS_PAY_HINT = 'Include bonuses and shift premiums.';
