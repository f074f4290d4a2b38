import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { DecisionNameSheet } from '@/components/decision/DecisionNameSheet';
import { useDecisionSave } from '@/hooks/useDecisionSave';
import type { ParseResultStore } from '@/hooks/useLiveForm';
import { saveDecisionTerms } from '@/store/decisionStore';
import type { OfferDecision, OfferTerms } from '@/types/offer';

interface SaveOfferButtonProps {
  decision: OfferDecision;
  form: ParseResultStore<OfferTerms>;
}

export function SaveOfferButton({ decision, form }: SaveOfferButtonProps): ReactElement {
  const { isValid, isSaved, saveLabel, startSave, sheetProps, submitSheet } = useDecisionSave(
    decision,
    form,
    saveDecisionTerms,
  );

  return (
    <>
      <Button
        label={saveLabel}
        icon={isSaved ? Check : undefined}
        isDisabled={!isValid || isSaved}
        onPress={() => startSave()}
      />
      <DecisionNameSheet
        {...sheetProps}
        title="Save as decision"
        initialName={decision.name}
        onSubmit={(name) => submitSheet({ ...decision, name })}
      />
    </>
  );
}
