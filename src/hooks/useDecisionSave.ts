import Check from 'lucide-react-native/icons/check';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { ModalProps } from '@/components/ModalFrame';
import { showToast } from '@/components/Toast';
import { playHaptic } from '@/services/haptics';
import type { Decision, DecisionTerms } from '@/types/decision';
import { isDeepEqual } from '@/utils/isDeepEqual';

import { type ParseResultStore, useParseResult } from './useLiveForm';

interface DecisionSave<Edited> {
  isValid: boolean;
  /** True while the form equals the saved terms. */
  isSaved: boolean;
  saveLabel: string;
  /** Opens the name sheet for a first save, and otherwise saves at once. */
  startSave: (onSaved?: () => void) => void;
  sheetProps: ModalProps;
  submitSheet: (namedDecision: Edited) => void;
}

function showSavedToast(): void {
  showToast({ tone: 'positive', icon: Check, title: 'Saved in Decide' });
}

/** Saves the output of `form` as the terms of `decision`, through `saveTerms`. */
export function useDecisionSave<Edited extends Decision>(
  decision: Edited,
  form: ParseResultStore<DecisionTerms<Edited>>,
  saveTerms: (decision: Edited, terms: DecisionTerms<Edited>) => Promise<boolean>,
): DecisionSave<Edited> {
  const isValid = useParseResult(form, ({ output }) => output !== null);
  const isSaved = useParseResult(
    form,
    ({ output }) => output !== null && isDeepEqual(output, decision.terms),
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const request = useRef<{ onSaved?: () => void; namedDecision?: Edited }>({});

  async function writeTerms(namedDecision: Edited, onSaved = showSavedToast): Promise<void> {
    const { output } = form.getResult();
    if (output === null || !(await saveTerms(namedDecision, output))) return;
    playHaptic('success');
    onSaved();
  }

  function startSave(onSaved?: () => void): void {
    Keyboard.dismiss();
    request.current = { onSaved };
    if (decision.terms === null) setIsSheetVisible(true);
    else void writeTerms(decision, onSaved);
  }

  function submitSheet(namedDecision: Edited): void {
    request.current.namedDecision = namedDecision;
    setIsSheetVisible(false);
  }

  // `onSaved` can navigate, which must wait until the sheet has closed.
  function finishRequest(): void {
    const { namedDecision, onSaved } = request.current;
    if (namedDecision) void writeTerms(namedDecision, onSaved);
  }

  const unsavedLabel = decision.terms === null ? 'Save as decision' : 'Save changes';
  return {
    isValid,
    isSaved,
    saveLabel: isSaved ? 'Saved' : unsavedLabel,
    startSave,
    sheetProps: {
      isVisible: isSheetVisible,
      onClose: () => setIsSheetVisible(false),
      onHidden: finishRequest,
    },
    submitSheet,
  };
}
