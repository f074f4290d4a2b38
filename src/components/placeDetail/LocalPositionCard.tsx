import type { ReactElement } from 'react';

import { convertCurrency } from '@/calculations/currency';
import { calculateAnnualPay } from '@/calculations/job';
import { calculateLocalPercentile } from '@/calculations/position';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DistributionCurve } from '@/components/charts/DistributionCurve';
import type { Baseline } from '@/types/baseline';
import type { IncomeDistribution } from '@/types/incomeOverview';
import type { Place } from '@/types/place';

interface LocalPositionCardProps {
  place: Place;
  distribution: IncomeDistribution;
  baseline: Baseline;
}

/** Where today's gross pay would rank in `place`. */
export function LocalPositionCard({
  place,
  distribution,
  baseline,
}: LocalPositionCardProps): ReactElement {
  const grossIncome = calculateAnnualPay(baseline.job.pay, baseline.job.weeklyHours);
  const localIncome = convertCurrency(grossIncome, baseline.currency, place.country.currency);
  const scope = place.profile ? `in ${place.name}` : 'on national figures';

  return (
    <Card>
      <AppText role="heading" variant="subheading">{`Your income ${scope}`}</AppText>
      <DistributionCurve
        percentile={calculateLocalPercentile(localIncome, distribution)}
        incomeSpread={distribution.incomeSpread}
        scope={scope}
      />
    </Card>
  );
}
