import * as v from 'valibot';

import type { PlaceAssumptions } from '@/types/placeAssumptions';

import { placeIdSchema, positiveRangeSchema, taxRateSchema } from './commonSchemas';
import { createPersistedStore } from './createPersistedStore';

const placeAssumptionsSchema = v.object({
  placeId: placeIdSchema,
  homePlaceId: placeIdSchema,
  taxRate: taxRateSchema,
  relativePrice: v.nullable(positiveRangeSchema),
  rentShare: v.nullable(v.pipe(v.number(), v.minValue(0), v.maxValue(1))),
});

export const assumptionStore = createPersistedStore<{ assumptions: PlaceAssumptions[] }>({
  name: 'assumptions',
  schema: v.object({ assumptions: v.array(placeAssumptionsSchema) }),
  initialState: { assumptions: [] },
});
