import * as v from 'valibot';

import { calculateAnnualPay, calculateTaxRate } from '@/calculations/job';
import type { JobValues } from '@/types/formValues';
import type { JobTerms } from '@/types/job';
import { roundNumber } from '@/utils/rounding';

import type { MoneyContext } from './fieldText';
import { createJobSchema, formatJobValues } from './jobForm';
import { TAX_RATE_RULE } from './limits';

/** `job` is the user's job with take-home pay in place of gross pay. */
export interface TakeHomeValues {
  job: JobValues;
}

/** Starts with the monthly period, which is how most payslips state take-home pay. */
export function createTakeHomeValues(grossJob: JobTerms, context: MoneyContext): TakeHomeValues {
  const job = formatJobValues(grossJob, context);
  return { job: { ...job, pay: { ...job.pay, amount: '', period: 'month' } } };
}

/** Converts take-home pay to the tax rate of `grossJob`, at the precision of the tax rate field. */
export function createTakeHomeSchema(
  grossJob: JobTerms,
  context: MoneyContext,
): v.GenericSchema<TakeHomeValues, number> {
  const grossIncome = calculateAnnualPay(grossJob.pay, grossJob.weeklyHours);

  function deriveTaxRate({ job }: { job: JobTerms }): number {
    const netIncome = calculateAnnualPay(job.pay, job.weeklyHours);
    return roundNumber(
      calculateTaxRate(grossIncome, netIncome),
      TAX_RATE_RULE.maxFractionDigits + 2,
    );
  }

  return v.pipe(
    v.object({ job: createJobSchema(context) }),
    v.forward(
      v.check(
        (values) => deriveTaxRate(values) >= 0,
        'That is more than your pay before tax. Check the amount and its period.',
      ),
      ['job', 'pay', 'amount'] as const,
    ),
    v.forward(
      v.check(
        (values) => deriveTaxRate(values) <= TAX_RATE_RULE.max / 100,
        `That would be a tax rate above ${TAX_RATE_RULE.max}%. Check the amount and its period.`,
      ),
      ['job', 'pay', 'amount'] as const,
    ),
    v.transform(deriveTaxRate),
  );
}
