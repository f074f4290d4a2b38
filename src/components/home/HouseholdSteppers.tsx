import type { ReactElement } from 'react';

import { RowCard } from '@/components/RowGroup';
import { Stepper } from '@/components/Stepper';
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
        min={1}
        max={10}
        onChange={(adults) => onChange({ adults })}
      />
      <Stepper
        label="Children"
        caption="Living with you"
        value={household.children}
        min={0}
        max={12}
        onChange={(children) => onChange({ children })}
      />
    </RowCard>
  );
}
