import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactElement, useMemo, useState } from 'react';

import { countCorrectionDaysLeft } from '@/calculations/correctionPeriod';
import { DraftGuard } from '@/components/decision/DraftGuard';
import { Footnote } from '@/components/Footnote';
import { LiveFormProvider } from '@/components/form/LiveFormProvider';
import { FormScreen } from '@/components/FormScreen';
import { HideAmountsButton } from '@/components/HideAmountsButton';
import { JobComparisonFields } from '@/components/raise/JobComparisonFields';
import { RaiseActions } from '@/components/raise/RaiseActions';
import { RaiseResultSection } from '@/components/raise/RaiseResultSection';
import { RaiseSummaryBar } from '@/components/raise/RaiseSummaryBar';
import { RateFields } from '@/components/raise/RateFields';
import { StackHeader } from '@/components/StackHeader';
import { createRaiseSchema, formatRaiseValues, getInitialRaiseValues } from '@/forms/raiseForm';
import { useLiveForm } from '@/hooks/useLiveForm';
import { useNumberLocale } from '@/hooks/useNumberLocale';
import { useRaiseDecision } from '@/hooks/useRaiseDecision';
import { useKit } from '@/store/kitStore';
import { useProfile } from '@/store/profileStore';
import { describeCorrectionPeriod } from '@/text/raiseFormText';
import type { ScreenProps } from '@/types/navigation';

export function RaiseTestScreen({ route }: ScreenProps<'RaiseTest'>): ReactElement {
  const profile = useProfile();
  const locale = useNumberLocale();
  const decision = useRaiseDecision(route.params?.decisionId);
  const { currency } = decision;
  const schema = useMemo(() => createRaiseSchema({ locale, currency }), [locale, currency]);
  const form = useLiveForm(getInitialRaiseValues(decision, profile, locale), schema);

  const kit = useKit(decision.id);
  const [openedAt] = useState(() => new Date());
  const correctionDaysLeft = kit?.figuresBoundAt
    ? countCorrectionDaysLeft(kit.figuresBoundAt, openedAt)
    : null;
  const isTodayLocked = correctionDaysLeft === 0;

  const header = (
    <>
      <StackHeader
        title={decision.terms ? decision.name : 'Raise Test'}
        action={<HideAmountsButton />}
      />
      <RaiseSummaryBar form={form} />
    </>
  );

  return (
    <LiveFormProvider form={form}>
      <FormScreen header={header}>
        <DraftGuard
          decision={decision}
          form={form}
          formatTerms={(terms) => formatRaiseValues(terms, { locale, currency })}
        />
        {correctionDaysLeft !== null && (
          <Footnote icon={isTodayLocked ? Lock : LockOpen} color="textSecondary" align="left">
            {describeCorrectionPeriod(correctionDaysLeft)}
          </Footnote>
        )}
        <JobComparisonFields currency={currency} isTodayLocked={isTodayLocked} />
        <RateFields currency={currency} />
        <RaiseResultSection form={form} currency={currency} />
        <RaiseActions form={form} decision={decision} kit={kit} />
      </FormScreen>
    </LiveFormProvider>
  );
}
