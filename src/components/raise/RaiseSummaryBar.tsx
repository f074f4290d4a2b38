import type { ReactElement } from 'react';

import { calculateRaiseResult, createRaiseInput } from '@/calculations/raise';
import { SummaryBar, SummaryFigure } from '@/components/decision/SummaryBar';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { type ParseResultStore, useParsedValues } from '@/hooks/useLiveForm';
import { getChangeColor } from '@/text/change';
import { describeRaiseVerdict } from '@/text/raiseResult';
import type { RaiseTerms } from '@/types/decision';

export function RaiseSummaryBar({ form }: { form: ParseResultStore<RaiseTerms> }): ReactElement {
  const { formatPercentChange, formatHoursChange } = useFormatter();
  const terms = useParsedValues(form);
  const result = terms ? calculateRaiseResult(createRaiseInput(terms)) : undefined;
  useAnnouncement(
    result &&
      `${describeRaiseVerdict(result)}. Real Raise ${formatPercentChange(result.realRaise)}.`,
  );

  return (
    <SummaryBar>
      <SummaryFigure
        label="Headline"
        value={result && formatPercentChange(result.headlineRaise)}
        color={result && 'accent'}
      />
      <SummaryFigure
        label="Real Raise"
        value={result && formatPercentChange(result.realRaise)}
        color={result && getChangeColor(result.realRaise)}
      />
      <SummaryFigure
        label="Per hour"
        value={result && formatPercentChange(result.realLifeHourChange)}
        color={result && getChangeColor(result.realLifeHourChange)}
      />
      <SummaryFigure
        label="Time a year"
        value={result && formatHoursChange(result.annualHoursChange)}
        color={result && 'textPrimary'}
      />
    </SummaryBar>
  );
}
