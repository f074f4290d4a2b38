import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { UnverifiedBadge } from '@/components/Badge';
import { CardInset } from '@/components/Card';
import { ConfidenceBadge } from '@/components/ConfidenceBadge';
import type { Metric } from '@/components/MetricStrip';
import { SplitRow } from '@/components/SplitRow';

/** The figures of an offer that depends on an unprofiled place. A range needs a whole line. */
export function RangeMetrics({ metrics }: { metrics: Metric[] }): ReactElement {
  return (
    <>
      <CardInset>
        {metrics.map(({ label, value, color }) => (
          <SplitRow key={label}>
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
            <AppText isFigure weight="semibold" color={color}>
              {value}
            </AppText>
          </SplitRow>
        ))}
      </CardInset>
      <SplitRow>
        <UnverifiedBadge />
        <ConfidenceBadge confidence="low" />
      </SplitRow>
    </>
  );
}
