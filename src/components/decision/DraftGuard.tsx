import { useNavigation } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { UnsavedChangesGuard } from '@/components/form/UnsavedChangesGuard';
import { showToast } from '@/components/Toast';
import { type LiveForm, useParseResult } from '@/hooks/useLiveForm';
import { useNumberLocale } from '@/hooks/useNumberLocale';
import {
  omitDraft,
  saveDecision,
  saveDecisionDraft,
  saveDecisionTerms,
} from '@/store/decisionStore';
import type { Decision, DecisionTerms, DecisionValues } from '@/types/decision';
import { isDeepEqual } from '@/utils/isDeepEqual';

interface DraftGuardProps<Edited extends Decision> {
  /** The stored decision, or a new one with null `terms` that is not stored yet. */
  decision: Edited;
  form: LiveForm<DecisionValues<Edited>, DecisionTerms<Edited>>;
  formatTerms: (terms: DecisionTerms<Edited>) => DecisionValues<Edited>;
}

/**
 * Stores the form's text as `draftValues` when the user leaves the screen or the app. A saved
 * decision's `terms` change only on request: leaving asks first, and restored edits are announced
 * in a banner, so place this component at the top of the form.
 */
export function DraftGuard<Edited extends Decision>({
  decision,
  form,
  formatTerms,
}: DraftGuardProps<Edited>): ReactElement {
  const navigation = useNavigation();
  const { decimalSeparator } = useNumberLocale();
  const savedTerms: Edited['terms'] = decision.terms;
  const [initialValues] = useState(() => JSON.stringify(form.methods.getValues()));
  const [restoredValues] = useState(decision.draftValues);
  const isValid = useParseResult(form, ({ output }) => output !== null);
  const hasUnsavedEdits = useParseResult(
    form,
    ({ output }) => savedTerms !== null && !isDeepEqual(output, savedTerms),
  );
  const hasRestoredEdits =
    hasUnsavedEdits && restoredValues !== undefined && restoredValues === decision.draftValues;

  /** Returns true when it stores a new or changed draft. */
  const storeDraft = useEffectEvent((): boolean => {
    const values = form.methods.getValues();
    const isUnfinished =
      savedTerms === null &&
      (decision.draftValues !== undefined || JSON.stringify(values) !== initialValues);
    if (!isUnfinished && !hasUnsavedEdits) {
      if (decision.draftValues) void saveDecision(omitDraft(decision));
      return false;
    }
    const isStored =
      isDeepEqual(values, decision.draftValues) &&
      decimalSeparator === decision.draftDecimalSeparator;
    if (isStored) return false;
    void saveDecisionDraft(decision, structuredClone(values), decimalSeparator);
    return true;
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') storeDraft();
    });
    return () => subscription.remove();
  }, []);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (storeDraft() && savedTerms === null) {
          const message = 'You can finish it from Decide.';
          showToast({ tone: 'info', icon: FilePen, title: 'Kept as a draft', message });
        }
      }),
    [navigation, savedTerms],
  );

  async function saveEdits(): Promise<boolean> {
    const { output } = form.getResult();
    return output !== null && saveDecisionTerms(decision, output);
  }

  function discardEdits(): void {
    if (savedTerms) form.methods.reset(formatTerms(savedTerms));
    void saveDecision(omitDraft(decision));
  }

  return (
    <>
      {hasRestoredEdits && (
        <Banner
          isAlert
          tone="info"
          icon={FilePen}
          title="You have unsaved changes"
          message="They are from your last visit. The saved decision stays as it was until you save."
        >
          <Button variant="secondary" label="Go back to the saved figures" onPress={discardEdits} />
        </Banner>
      )}
      <UnsavedChangesGuard
        hasChanges={hasUnsavedEdits}
        canSave={isValid}
        onSave={saveEdits}
        onDiscard={discardEdits}
      />
    </>
  );
}
