import * as v from 'valibot';

import { decisionBaseSchema, jobTermsSchema, placeIdSchema, taxRateSchema } from './commonSchemas';
import { jobValuesSchema } from './jobValuesSchema';

export const raiseDecisionSchema = v.object({
  ...decisionBaseSchema.entries,
  type: v.picklist(['raise', 'promotion']),
  homePlaceId: placeIdSchema,
  terms: v.nullable(
    v.object({
      currentJob: jobTermsSchema,
      newJob: jobTermsSchema,
      taxRate: taxRateSchema,
      marginalTaxRate: v.nullable(taxRateSchema),
      inflation: v.pipe(v.number(), v.finite(), v.gtValue(-1)),
    }),
  ),
  draftValues: v.optional(
    v.object({
      currentJob: jobValuesSchema,
      newJob: jobValuesSchema,
      taxRate: v.string(),
      marginalTaxRate: v.string(),
      inflation: v.string(),
    }),
  ),
});
