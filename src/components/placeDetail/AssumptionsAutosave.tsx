import { type ReactElement, useEffect, useRef, useState } from 'react';

import { UnsavedChangesGuard } from '@/components/form/UnsavedChangesGuard';
import type { PlaceAssumptionValues } from '@/forms/placeAssumptionsForm';
import { type LiveForm, useParsedValues, useParseResult } from '@/hooks/useLiveForm';
import {
  deletePlaceAssumptions,
  findPlaceAssumptions,
  savePlaceAssumptions,
} from '@/store/assumptionStore';
import type { PlaceAssumptions } from '@/types/placeAssumptions';
import { isDeepEqual } from '@/utils/isDeepEqual';

interface AssumptionsAutosaveProps {
  form: LiveForm<PlaceAssumptionValues, PlaceAssumptions>;
  placeId: string;
  homePlaceId: string;
}

/**
 * Stores each valid edit at once. Leaving with an invalid edit asks first, and discarding it
 * restores the original assumptions, because the last valid edit can be a half-typed number.
 */
export function AssumptionsAutosave({
  form,
  placeId,
  homePlaceId,
}: AssumptionsAutosaveProps): ReactElement {
  const [originalAssumptions] = useState(() => findPlaceAssumptions(placeId, homePlaceId));
  const [originalValues] = useState(() => JSON.stringify(form.methods.getValues()));
  const assumptions = useParsedValues(form);
  const lastValidAssumptions = useRef(assumptions);
  const hasInvalidEdits = useParseResult(
    form,
    ({ output }) => output === null && JSON.stringify(form.methods.getValues()) !== originalValues,
  );

  useEffect(() => {
    if (assumptions === null || isDeepEqual(assumptions, lastValidAssumptions.current)) return;
    lastValidAssumptions.current = assumptions;
    void savePlaceAssumptions(assumptions);
  }, [assumptions]);

  function restoreAssumptions(): Promise<boolean> {
    return originalAssumptions
      ? savePlaceAssumptions(originalAssumptions)
      : deletePlaceAssumptions(placeId, homePlaceId);
  }

  return (
    <UnsavedChangesGuard hasChanges={hasInvalidEdits} onDiscard={() => void restoreAssumptions()} />
  );
}
