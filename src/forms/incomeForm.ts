import * as v from 'valibot';

import { getHomeAssumptions } from '@/calculations/home';
import { getTypicalTaxRate } from '@/data/countries';
import { getPlace } from '@/data/places';
import type { JobValues, RangeValues } from '@/types/formValues';
import type { NumberLocale } from '@/types/numberLocale';
import type { Household, Profile } from '@/types/profile';

import { formatAmountInput, formatPercentInput, formatRangeInput } from './fieldText';
import { createJobSchema, DEFAULT_JOB_VALUES, formatJobValues } from './jobForm';
import { getAmountRule, RELATIVE_PRICE_RULE, TAX_RATE_RULE } from './limits';
import {
  allowBlank,
  createNumberSchema,
  createPercentSchema,
  createRangeSchema,
  ignoredTextSchema,
} from './numberSchemas';

export interface IncomeValues {
  job: JobValues;
  taxRate: string;
  household: Household;
  otherAdultsNetIncome: string;
  /** The two ranges are shown and saved only for a home without a profile. */
  priceFactor: RangeValues;
  medianIncome: RangeValues;
}

export type IncomeChanges = Pick<Profile, 'income' | 'adults' | 'children' | 'homeAssumptions'>;

export function createIncomeValues(profile: Profile, locale: NumberLocale): IncomeValues {
  const { income, currency, adults, children } = profile;
  const context = { locale, currency };
  const home = getPlace(profile.homePlaceId);
  const { priceFactor, medianIncome } = getHomeAssumptions(home, profile.homeAssumptions);

  return {
    job: income ? formatJobValues(income, context) : DEFAULT_JOB_VALUES,
    taxRate: formatPercentInput(income?.taxRate ?? getTypicalTaxRate(home.country), locale),
    household: { adults, children },
    otherAdultsNetIncome: formatAmountInput(income?.otherAdultsNetIncome ?? null, context),
    priceFactor: formatRangeInput(priceFactor, locale),
    medianIncome: formatRangeInput(medianIncome, locale),
  };
}

export function createIncomeSchema(
  profile: Profile,
  { adults }: Household,
  locale: NumberLocale,
): v.GenericSchema<IncomeValues, IncomeChanges> {
  const { currency } = profile;
  const home = getPlace(profile.homePlaceId);
  const otherIncomeSchema = createNumberSchema({ ...getAmountRule(currency), min: 0 }, locale);

  return v.pipe(
    v.object({
      job: createJobSchema({ locale, currency }),
      taxRate: createPercentSchema(TAX_RATE_RULE, locale),
      household: v.object({ adults: v.number(), children: v.number() }),
      otherAdultsNetIncome: adults > 1 ? allowBlank(otherIncomeSchema) : ignoredTextSchema,
      priceFactor: createRangeSchema(createNumberSchema(RELATIVE_PRICE_RULE, locale)),
      medianIncome: createRangeSchema(
        createNumberSchema(getAmountRule(home.country.currency), locale),
      ),
    }),
    v.transform(({ job, taxRate, household, otherAdultsNetIncome, ...ranges }) => ({
      ...household,
      income: { ...job, taxRate, otherAdultsNetIncome },
      homeAssumptions: home.profile ? profile.homeAssumptions : { placeId: home.id, ...ranges },
    })),
  );
}
