import type { ReactElement } from 'react';

import { calculateRaiseResult, createRaiseInput } from '@/calculations/raise';
import { SummaryBar, type SummaryFigure, SummaryFigures } from '@/components/decision/SummaryBar';
import { useFormatter } from '@/hooks/useFormatter';
import { type ParseResultStore, useParsedValues } from '@/hooks/useLiveForm';
import { getChangeColor } from '@/text/change';
import type { RaiseTerms } from '@/types/decision';

const LABELS = ['Headline', 'Real Raise', 'Per hour', 'Time a year'];

interface RaiseSummaryBarProps {
  form: ParseResultStore<RaiseTerms>;
}

function RaiseFigures({ form }: RaiseSummaryBarProps): ReactElement {
  const { formatPercentChange, formatHoursChange } = useFormatter();
  const terms = useParsedValues(form);
  const result = terms ? calculateRaiseResult(createRaiseInput(terms)) : undefined;

  function createChangeFigure(change: number): SummaryFigure {
    return { text: formatPercentChange(change), color: getChangeColor(change) };
  }

  const figures: SummaryFigure[] | undefined = result && [
    { text: formatPercentChange(result.headlineRaise), color: 'accent' },
    createChangeFigure(result.realRaise),
    createChangeFigure(result.realLifeHourChange),
    { text: formatHoursChange(result.annualHoursChange), color: 'textPrimary' },
  ];
  return <SummaryFigures labels={LABELS} figures={figures} />;
}

export function RaiseSummaryBar(props: RaiseSummaryBarProps): ReactElement {
  return (
    <SummaryBar labels={LABELS}>
      <RaiseFigures {...props} />
    </SummaryBar>
  );
}
