import * as v from 'valibot';

import { isCurrencyCode } from '@/data/currencies';
import { isPlaceId } from '@/data/places';
import { PAY_PERIODS } from '@/types/job';

// Stored data is checked for what calculations require, not for the forms' limits, so that a
// stricter form in a later release does not make existing data unreadable.
export const positiveNumberSchema = v.pipe(v.number(), v.finite(), v.gtValue(0));
export const nonNegativeNumberSchema = v.pipe(v.number(), v.finite(), v.minValue(0));
export const taxRateSchema = v.pipe(v.number(), v.minValue(0), v.ltValue(1));
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
export const currencySchema = v.pipe(v.string(), v.check(isCurrencyCode));
export const placeIdSchema = v.pipe(v.string(), v.check(isPlaceId));

export const positiveRangeSchema = v.pipe(
  v.object({ min: positiveNumberSchema, max: positiveNumberSchema }),
  v.check(({ min, max }) => min <= max),
);

export const jobTermsSchema = v.object({
  pay: v.object({
    amount: positiveNumberSchema,
    period: v.picklist(PAY_PERIODS),
    paymentsPerYear: positiveNumberSchema,
  }),
  weeklyHours: positiveNumberSchema,
  commuteMinDaily: nonNegativeNumberSchema,
  workdaysWeek: positiveNumberSchema,
  remoteDaysWeek: nonNegativeNumberSchema,
});

export const decisionBaseSchema = v.object({
  id: v.string(),
  name: v.string(),
  currency: currencySchema,
  draftDecimalSeparator: v.optional(v.string()),
  isArchived: v.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
