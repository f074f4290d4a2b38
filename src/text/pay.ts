import type { PayPeriod } from '@/types/job';

export const PAY_PERIOD_UNITS: Record<PayPeriod, string> = {
  year: 'a year',
  month: 'a month',
  hour: 'an hour',
};
