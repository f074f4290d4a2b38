import type { ReactElement } from 'react';

import { calculateRaiseResult, createRaiseInput } from '@/calculations/raise';
import { SummaryBar, type SummaryFigure } from '@/components/decision/SummaryBar';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { type ParseResultStore, useParsedValues } from '@/hooks/useLiveForm';
import { getChangeColor } from '@/text/change';
import { describeRaiseVerdict } from '@/text/raiseResult';
import type { RaiseTerms } from '@/types/decision';

const LABELS = ['Headline', 'Real Raise', 'Per hour', 'Time a year'];

export function RaiseSummaryBar({ form }: { form: ParseResultStore<RaiseTerms> }): ReactElement {
  const { formatPercentChange, formatHoursChange } = useFormatter();
  const terms = useParsedValues(form);
  const result = terms ? calculateRaiseResult(createRaiseInput(terms)) : undefined;
  useAnnouncement(
    result &&
      `${describeRaiseVerdict(result)}. Real Raise ${formatPercentChange(result.realRaise)}.`,
  );

  function createChangeFigure(change: number): SummaryFigure {
    return { text: formatPercentChange(change), color: getChangeColor(change) };
  }

  const figures: SummaryFigure[] | undefined = result && [
    { text: formatPercentChange(result.headlineRaise), color: 'accent' },
    createChangeFigure(result.realRaise),
    createChangeFigure(result.realLifeHourChange),
    { text: formatHoursChange(result.annualHoursChange), color: 'textPrimary' },
  ];
  return <SummaryBar labels={LABELS} figures={figures} />;
}
