import type { ReactElement } from 'react';

import { MAX_WORKDAY_HOURS } from '@/calculations/job';
import { MetricRow } from '@/components/MetricRow';
import { RowCard } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import {
  ADULTS_LIMITS,
  CHILDREN_LIMITS,
  COMMUTE_RULE,
  getAmountRule,
  INFLATION_RULE,
  RELATIVE_PRICE_RULE,
  TAX_RATE_RULE,
  WEEKLY_HOURS_RULE,
} from '@/forms/limits';
import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/store/profileStore';
import { describeRelativePrice } from '@/text/place';

export function InputLimits(): ReactElement {
  const { currency } = useProfile();
  const formatter = useFormatter();
  const { formatHours, formatNumber, formatWholeMoney } = formatter;

  return (
    <Section title="What you can enter">
      <RowCard>
        <MetricRow
          label="Yearly pay"
          value={`Up to ${formatWholeMoney(getAmountRule(currency).max, currency)}`}
        />
        <MetricRow label="Work a week" value={formatHours(WEEKLY_HOURS_RULE)} />
        <MetricRow label="Commute a day" value={`${formatNumber(COMMUTE_RULE)} min`} />
        <MetricRow
          label="Work and commute a day"
          value={`Up to ${formatHours(MAX_WORKDAY_HOURS)}`}
        />
        <MetricRow label="Tax rate" value={`${formatNumber(TAX_RATE_RULE)}%`} />
        <MetricRow label="Inflation" value={`${formatNumber(INFLATION_RULE)}%`} />
        <MetricRow
          label="Price level"
          value={describeRelativePrice(RELATIVE_PRICE_RULE, formatter)}
        />
        <MetricRow label="Adults" value={formatNumber(ADULTS_LIMITS)} />
        <MetricRow label="Children" value={formatNumber(CHILDREN_LIMITS)} />
      </RowCard>
    </Section>
  );
}
