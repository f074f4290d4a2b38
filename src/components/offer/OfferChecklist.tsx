import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { CheckboxRow } from '@/components/CheckboxRow';
import { RowCard } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { OFFER_FACTOR_TEXT } from '@/text/offer';
import type { OfferFactor } from '@/types/offer';

interface OfferChecklistProps {
  factors: OfferFactor[];
  checkedFactors: OfferFactor[];
  onChange: (checkedFactors: OfferFactor[]) => void;
}

/** A tick is the user's own note. The app verifies nothing, so every row keeps its badge. */
export function OfferChecklist({
  factors,
  checkedFactors,
  onChange,
}: OfferChecklistProps): ReactElement {
  function setFactorChecked(factor: OfferFactor, isChecked: boolean): void {
    const otherFactors = checkedFactors.filter((checked) => checked !== factor);
    onChange(isChecked ? [...otherFactors, factor] : otherFactors);
  }

  return (
    <Section title="What numbers cannot tell you">
      <RowCard>
        {factors.map((factor) => (
          <CheckboxRow
            key={factor}
            label={OFFER_FACTOR_TEXT[factor].label}
            caption={OFFER_FACTOR_TEXT[factor].question}
            isChecked={checkedFactors.includes(factor)}
            onChange={(isChecked) => setFactorChecked(factor, isChecked)}
            accessory={<Badge label="verify" tone="warning" />}
          />
        ))}
      </RowCard>
    </Section>
  );
}
