import * as v from 'valibot';

import { placeIdSchema, positiveRangeSchema } from './commonSchemas';

export const homeAssumptionsSchema = v.object({
  placeId: placeIdSchema,
  priceFactor: positiveRangeSchema,
  medianIncome: positiveRangeSchema,
});
