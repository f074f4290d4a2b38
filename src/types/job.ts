export const PAY_PERIODS = ['year', 'month', 'hour'] as const;
export type PayPeriod = (typeof PAY_PERIODS)[number];

// The next three are type aliases because valibot's issue paths cannot index an interface.

/** Gross pay as the user entered it. `paymentsPerYear` applies only to the `month` period. */
export type Pay = {
  amount: number;
  period: PayPeriod;
  paymentsPerYear: number;
};

export type WorkSchedule = {
  weeklyHours: number;
  /** Round trip, in minutes. */
  commuteMinDaily: number;
  workdaysWeek: number;
  remoteDaysWeek: number;
};

/** A job as it is stored: its pay keeps the period that the user chose. */
export type JobTerms = WorkSchedule & { pay: Pay };

/** A job as calculations take it: `grossIncome` is annual and `taxRate` is a fraction. */
export interface Job extends WorkSchedule {
  grossIncome: number;
  taxRate: number;
}
