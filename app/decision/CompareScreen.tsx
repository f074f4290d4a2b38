import type { ReactElement } from 'react';

import { createBaseline } from '@/calculations/baseline';
import { isCompleteDecision } from '@/calculations/comparison';
import { DialIcon } from '@/components/artwork/DialIcon';
import { Comparison } from '@/components/compare/Comparison';
import { ToolCards } from '@/components/decide/ToolCards';
import { EmptyState } from '@/components/EmptyState';
import { HideAmountsButton } from '@/components/HideAmountsButton';
import { IncomePrompt } from '@/components/IncomePrompt';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { decisionStore } from '@/store/decisionStore';
import { useProfile } from '@/store/profileStore';

function MissingIncome(): ReactElement {
  return (
    <IncomePrompt
      illustration={<DialIcon size={96} />}
      title="Start with today"
      message="Decisions are compared with your current pay and hours. Add them once, and they stay on this phone."
    />
  );
}

function MissingDecisions(): ReactElement {
  return (
    <>
      <EmptyState
        illustration={<DialIcon size={96} />}
        title="Nothing to compare yet"
        message="Finish and save a raise or an offer to see it beside today, in money and in time."
      />
      <ToolCards />
    </>
  );
}

function CompareContent(): ReactElement {
  const baseline = createBaseline(useProfile());
  const decisions = decisionStore
    .useStore((state) => state.decisions)
    .filter(isCompleteDecision)
    .sort((first, second) => Number(first.isArchived) - Number(second.isArchived));

  if (decisions.length === 0) return <MissingDecisions />;
  if (baseline === null) return <MissingIncome />;
  return <Comparison baseline={baseline} decisions={decisions} />;
}

export function CompareScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Compare decisions" action={<HideAmountsButton />} />}>
      <CompareContent />
    </Screen>
  );
}
