import * as v from 'valibot';

import { needsPriceAssumption } from '@/calculations/placePrices';
import { getPlace } from '@/data/places';
import { OFFER_FACTORS } from '@/types/offer';

import {
  currencySchema,
  decisionBaseSchema,
  jobTermsSchema,
  placeIdSchema,
  positiveRangeSchema,
  taxRateSchema,
} from './commonSchemas';
import { homeAssumptionsSchema } from './homeAssumptionsSchema';
import { jobValuesSchema } from './jobValuesSchema';

const baselineSchema = v.object({
  job: jobTermsSchema,
  taxRate: taxRateSchema,
  currency: currencySchema,
  homePlaceId: placeIdSchema,
  homeAssumptions: v.nullable(homeAssumptionsSchema),
});

const offerTermsSchema = v.object({
  job: jobTermsSchema,
  taxRate: taxRateSchema,
  currency: currencySchema,
  placeId: placeIdSchema,
  assumedRelativePrice: v.nullable(positiveRangeSchema),
  homePriceFactor: v.nullable(positiveRangeSchema),
});

const rangeValuesSchema = v.object({ min: v.string(), max: v.string() });

const offerValuesSchema = v.object({
  placeId: placeIdSchema,
  currency: currencySchema,
  job: jobValuesSchema,
  taxRate: v.string(),
  assumedRelativePrice: rangeValuesSchema,
  homePriceFactor: rangeValuesSchema,
});

export const offerDecisionSchema = v.pipe(
  v.object({
    ...decisionBaseSchema.entries,
    type: v.literal('offer'),
    baseline: baselineSchema,
    terms: v.nullable(offerTermsSchema),
    draftValues: v.optional(offerValuesSchema),
    checkedFactors: v.array(v.picklist(OFFER_FACTORS)),
  }),
  v.check(
    ({ baseline, terms }) =>
      terms === null ||
      terms.assumedRelativePrice !== null ||
      !needsPriceAssumption(getPlace(terms.placeId), baseline.homePlaceId),
  ),
);
