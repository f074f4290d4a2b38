import * as v from 'valibot';

import { getDefaultInflation, getTypicalTaxRate } from '@/data/countries';
import { getCurrency } from '@/data/currencies';
import { getPlace } from '@/data/places';
import type { RaiseDecision, RaiseTerms } from '@/types/decision';
import type { PayValues, RaiseValues } from '@/types/formValues';
import type { NumberLocale } from '@/types/numberLocale';
import type { Profile } from '@/types/profile';
import { roundNumber } from '@/utils/rounding';

import { readRaiseDraft } from './draftValues';
import { formatAmountInput, formatPercentInput, type MoneyContext } from './fieldText';
import { createJobSchema, createPaySchema, DEFAULT_JOB_VALUES, formatJobValues } from './jobForm';
import { INFLATION_RULE, TAX_RATE_RULE } from './limits';
import { allowBlank, createPercentSchema } from './numberSchemas';

/** Applies when no rate is known. One rate on both sides cancels out of every percentage. */
export const ASSUMED_TAX_RATE = 0.25;

/** Returns the user's own tax rate, else the typical one of their country, else null. */
export function getKnownTaxRate(profile: Profile): number | null {
  return profile.income?.taxRate ?? getTypicalTaxRate(getPlace(profile.homePlaceId).country);
}

export function createRaiseSchema(context: MoneyContext): v.GenericSchema<RaiseValues, RaiseTerms> {
  const jobSchema = createJobSchema(context);
  const taxRateSchema = createPercentSchema(TAX_RATE_RULE, context.locale);
  return v.object({
    currentJob: jobSchema,
    newJob: jobSchema,
    taxRate: taxRateSchema,
    marginalTaxRate: allowBlank(taxRateSchema),
    inflation: createPercentSchema(INFLATION_RULE, context.locale),
  });
}

export function formatRaiseValues(terms: RaiseTerms, context: MoneyContext): RaiseValues {
  return {
    currentJob: formatJobValues(terms.currentJob, context),
    newJob: formatJobValues(terms.newJob, context),
    taxRate: formatPercentInput(terms.taxRate, context.locale),
    marginalTaxRate: formatPercentInput(terms.marginalTaxRate, context.locale),
    inflation: formatPercentInput(terms.inflation, context.locale),
  };
}

function prefillRaiseValues(profile: Profile, context: MoneyContext): RaiseValues {
  const job = profile.income ? formatJobValues(profile.income, context) : DEFAULT_JOB_VALUES;
  const inflation = getDefaultInflation(getPlace(profile.homePlaceId).country);
  return {
    currentJob: job,
    newJob: { ...job, pay: { ...job.pay, amount: '' } },
    taxRate: formatPercentInput(getKnownTaxRate(profile) ?? ASSUMED_TAX_RATE, context.locale),
    marginalTaxRate: '',
    inflation: formatPercentInput(inflation?.rate ?? null, context.locale),
  };
}

/** Returns the decision's draft, else its saved terms, else values prefilled from `profile`. */
export function getInitialRaiseValues(
  decision: RaiseDecision,
  profile: Profile,
  locale: NumberLocale,
): RaiseValues {
  const draftValues = readRaiseDraft(decision, locale);
  if (draftValues) return draftValues;
  const { terms, currency } = decision;
  const context = { locale, currency };
  return terms ? formatRaiseValues(terms, context) : prefillRaiseValues(profile, context);
}

/** Returns `pay` increased by the fraction `raise`, or null while its amount is invalid. */
export function increasePayValues(
  pay: PayValues,
  raise: number,
  context: MoneyContext,
): PayValues | null {
  const result = v.safeParse(createPaySchema(context), pay);
  if (!result.success) return null;
  const { fractionDigits } = getCurrency(context.currency);
  const amount = roundNumber(result.output.amount * (1 + raise), fractionDigits);
  return { ...pay, amount: formatAmountInput(amount, context) };
}
