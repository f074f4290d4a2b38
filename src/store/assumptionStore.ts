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

export function findPlaceAssumptions(
  placeId: string,
  homePlaceId: string,
): PlaceAssumptions | undefined {
  return assumptionStore
    .getState()
    .assumptions.find((stored) => stored.placeId === placeId && stored.homePlaceId === homePlaceId);
}

function listOtherAssumptions(placeId: string, homePlaceId: string): PlaceAssumptions[] {
  const excluded = findPlaceAssumptions(placeId, homePlaceId);
  return assumptionStore.getState().assumptions.filter((stored) => stored !== excluded);
}

export function savePlaceAssumptions(assumptions: PlaceAssumptions): Promise<boolean> {
  const others = listOtherAssumptions(assumptions.placeId, assumptions.homePlaceId);
  return assumptionStore.saveState({ assumptions: [...others, assumptions] });
}

export function deletePlaceAssumptions(placeId: string, homePlaceId: string): Promise<boolean> {
  return assumptionStore.saveState({ assumptions: listOtherAssumptions(placeId, homePlaceId) });
}
