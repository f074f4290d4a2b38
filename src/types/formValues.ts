import type { PayPeriod } from './job';

// Form values hold each typed number as text, so that a draft keeps unfinished input.

export interface PayValues {
  amount: string;
  period: PayPeriod;
  paymentsPerYear: number;
}

export interface JobValues {
  pay: PayValues;
  weeklyHours: string;
  commuteMinDaily: string;
  workdaysWeek: number;
  remoteDaysWeek: number;
}

export interface RangeValues {
  min: string;
  max: string;
}

/** Rates are percentages. */
export interface RaiseValues {
  currentJob: JobValues;
  newJob: JobValues;
  taxRate: string;
  marginalTaxRate: string;
  inflation: string;
}
