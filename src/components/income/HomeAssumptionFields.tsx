import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { getHomeAssumptions } from '@/calculations/home';
import { AppText } from '@/components/AppText';
import { UnverifiedBadge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { RangeField } from '@/components/form/RangeField';
import { Section } from '@/components/Section';
import { formatRangeInput } from '@/forms/fieldText';
import type { IncomeValues } from '@/forms/incomeForm';
import { useNumberLocale } from '@/hooks/useNumberLocale';
import type { Place } from '@/types/place';
import { isDeepEqual } from '@/utils/isDeepEqual';

function NationalFiguresButton({ home }: { home: Place }): ReactElement | null {
  const locale = useNumberLocale();
  const { control, setValue } = useFormContext<IncomeValues>();
  const ranges = useWatch({ control, name: ['priceFactor', 'medianIncome'] });
  const nationalFigures = getHomeAssumptions(home, null);
  const priceFactor = formatRangeInput(nationalFigures.priceFactor, locale);
  const medianIncome = formatRangeInput(nationalFigures.medianIncome, locale);
  if (isDeepEqual(ranges, [priceFactor, medianIncome])) return null;

  function resetRanges(): void {
    setValue('priceFactor', priceFactor);
    setValue('medianIncome', medianIncome);
  }

  return <Button variant="text" label="Go back to national figures" onPress={resetRanges} />;
}

/** The ranges that replace the profile of an unprofiled `home`. */
export function HomeAssumptionFields({ home }: { home: Place }): ReactElement {
  return (
    <Section title="Starting assumptions" accessory={<UnverifiedBadge />}>
      <AppText variant="small" color="textSecondary">
        {home.name} has no built-in profile, so these ranges start from national figures. Keep them,
        or enter your own.
      </AppText>
      <RangeField
        name="priceFactor"
        minLabel="Prices, lowest"
        maxLabel="Prices, highest"
        unit="times"
        hint={`Prices in ${home.name}, where 1 is the national average.`}
      />
      <RangeField
        name="medianIncome"
        minLabel="Typical pay, lowest"
        maxLabel="Typical pay, highest"
        currency={home.country.currency}
        hint={`A middle earner’s pay there, a year before tax.`}
      />
      <NationalFiguresButton home={home} />
    </Section>
  );
}
