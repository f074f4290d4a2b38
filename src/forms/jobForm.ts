import * as v from 'valibot';

import { calculateAnnualPay, calculateWorkdayHours, MAX_WORKDAY_HOURS } from '@/calculations/job';
import type { JobValues, PayValues } from '@/types/formValues';
import { type JobTerms, type Pay, PAY_PERIODS, type WorkSchedule } from '@/types/job';
import { formatDecimalInput } from '@/utils/formatDecimalInput';
import { roundNumber } from '@/utils/rounding';

import { formatAmountInput, type MoneyContext } from './fieldText';
import { COMMUTE_RULE, getAmountRule, WEEKLY_HOURS_RULE } from './limits';
import { createNumberSchema } from './numberSchemas';

export const DEFAULT_JOB_VALUES: JobValues = {
  pay: { amount: '', period: 'year', paymentsPerYear: 12 },
  weeklyHours: '40',
  commuteMinDaily: '30',
  workdaysWeek: 5,
  remoteDaysWeek: 0,
};

export function formatJobValues(terms: JobTerms, context: MoneyContext): JobValues {
  return {
    pay: { ...terms.pay, amount: formatAmountInput(terms.pay.amount, context) },
    weeklyHours: formatDecimalInput(terms.weeklyHours, context.locale),
    commuteMinDaily: formatDecimalInput(terms.commuteMinDaily, context.locale),
    workdaysWeek: terms.workdaysWeek,
    remoteDaysWeek: terms.remoteDaysWeek,
  };
}

export function createPaySchema(context: MoneyContext): v.GenericSchema<PayValues, Pay> {
  return v.object({
    amount: createNumberSchema(getAmountRule(context.currency), context.locale),
    period: v.picklist(PAY_PERIODS),
    paymentsPerYear: v.number(),
  });
}

function isWithinWorkdayLimit(schedule: WorkSchedule): boolean {
  const { work, commute } = calculateWorkdayHours(schedule);
  return roundNumber(work + commute, 4) <= MAX_WORKDAY_HOURS;
}

export function createJobSchema(context: MoneyContext): v.GenericSchema<JobValues, JobTerms> {
  const maxAnnualPay = getAmountRule(context.currency).max;

  return v.pipe(
    v.object({
      pay: createPaySchema(context),
      weeklyHours: createNumberSchema(WEEKLY_HOURS_RULE, context.locale),
      commuteMinDaily: createNumberSchema(COMMUTE_RULE, context.locale),
      workdaysWeek: v.number(),
      remoteDaysWeek: v.number(),
    }),
    v.forward(
      v.partialCheck(
        [['pay'], ['weeklyHours']],
        ({ pay, weeklyHours }) => calculateAnnualPay(pay, weeklyHours) <= maxAnnualPay,
        () => `That is over the limit of ${formatAmountInput(maxAnnualPay, context)} a year.`,
      ),
      ['pay', 'amount'] as const,
    ),
    v.forward(
      v.partialCheck(
        [['weeklyHours'], ['commuteMinDaily'], ['workdaysWeek'], ['remoteDaysWeek']],
        isWithinWorkdayLimit,
        `With the commute, that is over ${MAX_WORKDAY_HOURS} hours a workday.`,
      ),
      ['weeklyHours'],
    ),
  );
}

/** Returns the annual pay of `values`, or null while a field that it depends on is invalid. */
export function parseAnnualPay(values: JobValues, context: MoneyContext): number | null {
  const pay = v.safeParse(createPaySchema(context), values.pay);
  if (!pay.success) return null;
  if (pay.output.period !== 'hour') return calculateAnnualPay(pay.output, 0);

  const hoursSchema = createNumberSchema(WEEKLY_HOURS_RULE, context.locale);
  const weeklyHours = v.safeParse(hoursSchema, values.weeklyHours);
  return weeklyHours.success ? calculateAnnualPay(pay.output, weeklyHours.output) : null;
}
