import type { ReactElement } from 'react';

import { getBounds } from '@/calculations/estimate';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { BarRow } from '@/components/charts/BarRow';
import { ChangeBadge } from '@/components/place/ChangeBadge';
import { SplitRow } from '@/components/SplitRow';
import { useFormatter } from '@/hooks/useFormatter';
import {
  DIRECTION_TONES,
  formatEstimatedChange,
  getEstimateDirection,
} from '@/text/estimateDirection';
import type { OfferResult } from '@/types/offer';

export function OfferLifeHourCard({
  result,
  currency,
}: {
  result: OfferResult;
  currency: string;
}): ReactElement {
  const formatter = useFormatter();
  const { lifeHourBefore, lifeHourAfter, lifeHourChange } = result;
  const maxValue = Math.max(lifeHourBefore, getBounds(lifeHourAfter).max);

  return (
    <Card>
      <SplitRow>
        <AppText role="heading" variant="subheading">
          Life-Hour
        </AppText>
        <ChangeBadge
          change={lifeHourChange}
          label={formatEstimatedChange(lifeHourChange, formatter)}
        />
      </SplitRow>
      <BarRow
        label="This offer"
        valueLabel={formatter.formatMoney(lifeHourAfter, currency)}
        value={lifeHourAfter}
        maxValue={maxValue}
        tone={DIRECTION_TONES[getEstimateDirection(lifeHourChange)]}
      />
      <BarRow
        label="Today"
        valueLabel={formatter.formatMoney(lifeHourBefore, currency)}
        value={lifeHourBefore}
        maxValue={maxValue}
      />
    </Card>
  );
}
