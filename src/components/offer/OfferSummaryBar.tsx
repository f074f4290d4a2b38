import type { ReactElement } from 'react';

import { calculateOfferResult } from '@/calculations/offer';
import { SummaryBar, type SummaryFigure, SummaryFigures } from '@/components/decision/SummaryBar';
import { useFormatter } from '@/hooks/useFormatter';
import { type ParseResultStore, useParsedValues } from '@/hooks/useLiveForm';
import { getChangeColor } from '@/text/change';
import { formatEstimatedChange } from '@/text/estimateDirection';
import type { Baseline } from '@/types/baseline';
import type { Estimate } from '@/types/estimate';
import type { OfferTerms } from '@/types/offer';

const LABELS = ['Money', 'Per hour', 'Time a year'];

interface OfferSummaryBarProps {
  form: ParseResultStore<OfferTerms>;
  baseline: Baseline;
}

function OfferFigures({ form, baseline }: OfferSummaryBarProps): ReactElement {
  const formatter = useFormatter();
  const terms = useParsedValues(form);
  const result = terms ? calculateOfferResult(terms, baseline) : undefined;

  function createChangeFigure(change: Estimate): SummaryFigure {
    return { text: formatEstimatedChange(change, formatter), color: getChangeColor(change) };
  }

  const figures: SummaryFigure[] | undefined = result && [
    createChangeFigure(result.relativeMoneyChange),
    createChangeFigure(result.lifeHourChange),
    { text: formatter.formatHoursChange(result.annualHoursChange), color: 'textPrimary' },
  ];
  return <SummaryFigures labels={LABELS} figures={figures} />;
}

export function OfferSummaryBar(props: OfferSummaryBarProps): ReactElement {
  return (
    <SummaryBar labels={LABELS}>
      <OfferFigures {...props} />
    </SummaryBar>
  );
}
