import * as v from 'valibot';

import { createPersistedStore } from './createPersistedStore';

export const preferencesStore = createPersistedStore({
  name: 'preferences',
  schema: v.object({ areAmountsHidden: v.boolean() }),
  initialState: { areAmountsHidden: false },
});

export function useAreAmountsHidden(): boolean {
  return preferencesStore.useStore((state) => state.areAmountsHidden);
}

export function setAmountsHidden(areAmountsHidden: boolean): Promise<boolean> {
  return preferencesStore.saveState({ areAmountsHidden });
}
