import type { ReactElement } from 'react';

import { calculateOfferResult } from '@/calculations/offer';
import { SummaryBar, type SummaryFigure } from '@/components/decision/SummaryBar';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { type ParseResultStore, useParsedValues } from '@/hooks/useLiveForm';
import { getChangeColor } from '@/text/change';
import { formatEstimatedChange } from '@/text/estimateDirection';
import { summarizeOffer } from '@/text/offer';
import type { Baseline } from '@/types/baseline';
import type { Estimate } from '@/types/estimate';
import type { OfferTerms } from '@/types/offer';

const LABELS = ['Money', 'Per hour', 'Time a year'];

interface OfferSummaryBarProps {
  form: ParseResultStore<OfferTerms>;
  baseline: Baseline;
}

export function OfferSummaryBar({ form, baseline }: OfferSummaryBarProps): ReactElement {
  const formatter = useFormatter();
  const terms = useParsedValues(form);
  const result = terms ? calculateOfferResult(terms, baseline) : undefined;
  useAnnouncement(result && summarizeOffer(result, baseline.currency, formatter));

  function createChangeFigure(change: Estimate): SummaryFigure {
    return { text: formatEstimatedChange(change, formatter), color: getChangeColor(change) };
  }

  const figures: SummaryFigure[] | undefined = result && [
    createChangeFigure(result.relativeMoneyChange),
    createChangeFigure(result.lifeHourChange),
    { text: formatter.formatHoursChange(result.annualHoursChange), color: 'textPrimary' },
  ];
  return <SummaryBar labels={LABELS} figures={figures} />;
}
