import type { ReactElement } from 'react';

import { AppText } from '../AppText';
import { CardInset } from '../Card';
import { ConfidenceBadge } from '../ConfidenceBadge';
import type { Metric } from '../MetricStrip';
import { UnverifiedBadge } from '../place/PlaceBadge';
import { SplitRow } from '../SplitRow';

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
