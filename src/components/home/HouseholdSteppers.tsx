import type { ReactElement } from 'react';

import { RowCard } from '@/components/RowGroup';
import { Stepper } from '@/components/Stepper';
import { ADULTS_LIMITS, CHILDREN_LIMITS } from '@/forms/limits';
import type { Household } from '@/types/profile';

interface HouseholdSteppersProps {
  household: Household;
  onChange: (changes: Partial<Household>) => void;
}

export function HouseholdSteppers({ household, onChange }: HouseholdSteppersProps): ReactElement {
  return (
    <RowCard>
      <Stepper
        label="Adults"
        caption="Including you"
        value={household.adults}
        {...ADULTS_LIMITS}
        onChange={(adults) => onChange({ adults })}
      />
      <Stepper
        label="Children"
        caption="Living with you"
        value={household.children}
        {...CHILDREN_LIMITS}
        onChange={(children) => onChange({ children })}
      />
    </RowCard>
  );
}
