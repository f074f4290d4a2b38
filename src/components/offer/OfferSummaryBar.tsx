import type { ReactElement } from 'react';

import { calculateOfferResult } from '@/calculations/offer';
import { SummaryBar, SummaryFigure } from '@/components/decision/SummaryBar';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { type ParseResultStore, useParsedValues } from '@/hooks/useLiveForm';
import { getChangeColor } from '@/text/change';
import { formatEstimatedChange } from '@/text/estimateDirection';
import { summarizeOffer } from '@/text/offer';
import type { Baseline } from '@/types/baseline';
import type { OfferTerms } from '@/types/offer';

interface OfferSummaryBarProps {
  form: ParseResultStore<OfferTerms>;
  baseline: Baseline;
}

export function OfferSummaryBar({ form, baseline }: OfferSummaryBarProps): ReactElement {
  const formatter = useFormatter();
  const terms = useParsedValues(form);
  const result = terms ? calculateOfferResult(terms, baseline) : undefined;
  useAnnouncement(result && summarizeOffer(result, baseline.currency, formatter));

  return (
    <SummaryBar>
      <SummaryFigure
        label="Money"
        value={result && formatEstimatedChange(result.relativeMoneyChange, formatter)}
        color={result && getChangeColor(result.relativeMoneyChange)}
      />
      <SummaryFigure
        label="Per hour"
        value={result && formatEstimatedChange(result.lifeHourChange, formatter)}
        color={result && getChangeColor(result.lifeHourChange)}
      />
      <SummaryFigure
        label="Time a year"
        value={result && formatter.formatHoursChange(result.annualHoursChange)}
        color={result && 'textPrimary'}
      />
    </SummaryBar>
  );
}
