import type { ReactElement } from 'react';

import { FormScreen } from '@/components/FormScreen';
import { HideAmountsButton } from '@/components/HideAmountsButton';
import { KitContent } from '@/components/kitDetail/KitContent';
import { MissingFiguresPrompt } from '@/components/kitDetail/MissingFiguresPrompt';
import { StackHeader } from '@/components/StackHeader';
import { useDecision } from '@/store/decisionStore';
import { useKit } from '@/store/kitStore';
import type { ScreenProps } from '@/types/navigation';

export function KitDetailScreen({ route }: ScreenProps<'KitDetail'>): ReactElement | null {
  const { decisionId } = route.params;
  const decision = useDecision(decisionId);
  const kit = useKit(decisionId);
  // Both are absent only while local data is being erased.
  if (kit === undefined || decision === undefined || decision.type === 'offer') return null;

  return (
    <FormScreen header={<StackHeader title={decision.name} action={<HideAmountsButton />} />}>
      {decision.terms === null ? (
        <MissingFiguresPrompt decisionId={decisionId} />
      ) : (
        <KitContent decision={decision} terms={decision.terms} kit={kit} />
      )}
    </FormScreen>
  );
}
