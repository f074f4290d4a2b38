import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { showToast } from '@/components/Toast';
import { type ParseResultStore, useParseResult } from '@/hooks/useLiveForm';
import { saveDecisionTerms } from '@/store/decisionStore';
import type { Decision, DecisionTerms } from '@/types/decision';
import { playHaptic } from '@/utils/haptics';
import { isDeepEqual } from '@/utils/isDeepEqual';

import { DecisionNameSheet } from './DecisionNameSheet';

interface SaveDecisionButtonProps<Edited extends Decision> {
  decision: Edited;
  form: ParseResultStore<DecisionTerms<Edited>>;
}

/** Saves the form's output as the decision's terms. The first save asks for a name. */
export function SaveDecisionButton<Edited extends Decision>({
  decision,
  form,
}: SaveDecisionButtonProps<Edited>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [submittedName, setSubmittedName] = useState<string | null>(null);
  const isValid = useParseResult(form, ({ output }) => output !== null);
  const isUnchanged = useParseResult(form, ({ output }) => isDeepEqual(output, decision.terms));

  async function saveTerms(name: string): Promise<void> {
    const { output } = form.getResult();
    if (output === null || !(await saveDecisionTerms({ ...decision, name }, output))) return;
    playHaptic('success');
    showToast({ tone: 'positive', icon: Check, title: 'Saved to Decide' });
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setSubmittedName(null);
    setIsSheetVisible(true);
  }

  function submitName(name: string): void {
    setSubmittedName(name);
    setIsSheetVisible(false);
  }

  // A failed write opens a dialog, which iOS cannot present until the sheet has closed.
  function saveSubmittedName(): void {
    if (submittedName !== null) void saveTerms(submittedName);
  }

  return (
    <>
      {decision.terms === null ? (
        <Button label="Save as decision" isDisabled={!isValid} onPress={openSheet} />
      ) : (
        <Button
          label={isUnchanged ? 'Saved' : 'Save changes'}
          icon={isUnchanged ? Check : undefined}
          isDisabled={!isValid || isUnchanged}
          onPress={() => void saveTerms(decision.name)}
        />
      )}
      <DecisionNameSheet
        title="Save as decision"
        initialName={decision.name}
        isVisible={isSheetVisible}
        onSubmit={submitName}
        onClose={() => setIsSheetVisible(false)}
        onHidden={saveSubmittedName}
      />
    </>
  );
}
