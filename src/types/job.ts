export const PAY_PERIODS = ['year', 'month', 'hour'] as const;
export type PayPeriod = (typeof PAY_PERIODS)[number];

/** Gross pay as the user entered it. `paymentsPerYear` applies only to the `month` period. */
export interface Pay {
  amount: number;
  period: PayPeriod;
  paymentsPerYear: number;
}

export interface WorkSchedule {
  weeklyHours: number;
  /** Round trip, in minutes. */
  commuteMinDaily: number;
  workdaysWeek: number;
  remoteDaysWeek: number;
}

/** A job as it is stored: its pay keeps the period that the user chose. */
export interface JobTerms extends WorkSchedule {
  pay: Pay;
}

/** A job as calculations take it: `grossIncome` is annual and `taxRate` is a fraction. */
export interface Job extends WorkSchedule {
  grossIncome: number;
  taxRate: number;
}
