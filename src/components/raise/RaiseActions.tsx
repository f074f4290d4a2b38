import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { calculateRaiseResult, createRaiseInput } from '@/calculations/raise';
import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { Footnote } from '@/components/Footnote';
import { showToast } from '@/components/Toast';
import { type ParseResultStore, useParseResult } from '@/hooks/useLiveForm';
import { saveRaiseTerms } from '@/store/saveRaiseTerms';
import { spacing } from '@/theme';
import type { RaiseDecision, RaiseTerms } from '@/types/decision';
import type { Kit } from '@/types/kit';
import { playHaptic } from '@/utils/haptics';
import { isDeepEqual } from '@/utils/isDeepEqual';

import { SaveRaiseSheet } from './SaveRaiseSheet';

/** The screen that the user sees after a successful save. */
type SaveDestination = 'form' | 'kit';

interface RaiseActionsProps {
  form: ParseResultStore<RaiseTerms>;
  decision: RaiseDecision;
  kit: Kit | undefined;
}

export function RaiseActions({ form, decision, kit }: RaiseActionsProps): ReactElement {
  const navigation = useNavigation();
  const isValid = useParseResult(form, ({ output }) => output !== null);
  const isSaved = useParseResult(
    form,
    ({ output }) => output !== null && isDeepEqual(output, decision.terms),
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [sheetDestination, setSheetDestination] = useState<SaveDestination>('form');
  const sheetWrite = useRef<Promise<boolean> | null>(null);

  async function writeDecision(namedDecision: RaiseDecision): Promise<boolean> {
    const { output } = form.getResult();
    return output !== null && saveRaiseTerms(namedDecision, output, kit);
  }

  function openKit(): void {
    const params = { decisionId: decision.id };
    navigation.navigate(kit ? 'KitDetail' : 'KitPurchase', params, { pop: true });
  }

  async function finishSave(write: Promise<boolean>, destination: SaveDestination): Promise<void> {
    if (!(await write)) return;
    playHaptic('success');
    if (destination === 'kit') openKit();
    else showToast({ tone: 'positive', icon: Check, title: 'Saved to Decide' });
  }

  function startSave(destination: SaveDestination): void {
    Keyboard.dismiss();
    if (decision.terms !== null) {
      void finishSave(writeDecision(decision), destination);
      return;
    }
    sheetWrite.current = null;
    setSheetDestination(destination);
    setIsSheetVisible(true);
  }

  function submitSheet(namedDecision: RaiseDecision): void {
    sheetWrite.current = writeDecision(namedDecision);
    setIsSheetVisible(false);
  }

  function shareResult(): void {
    const { output } = form.getResult();
    if (output === null) return;
    const { headlineRaise, realRaise, realLifeHourChange } = calculateRaiseResult(
      createRaiseInput(output),
    );
    navigation.navigate('Share', { kind: 'raise', headlineRaise, realRaise, realLifeHourChange });
  }

  function getSaveLabel(): string {
    if (isSaved) return 'Saved';
    if (kit) return 'Save and open kit';
    return decision.terms === null ? 'Save as decision' : 'Save changes';
  }

  return (
    <View style={styles.actions}>
      <Button
        label={getSaveLabel()}
        icon={isSaved ? Check : undefined}
        isDisabled={!isValid || isSaved}
        onPress={() => startSave(kit ? 'kit' : 'form')}
      />
      <Columns>
        <Button
          variant="secondary"
          label="Share"
          icon={Share}
          isDisabled={!isValid}
          onPress={shareResult}
        />
        {(!kit || isSaved) && (
          <Button
            variant={isSaved ? 'primary' : 'secondary'}
            label={kit ? 'Open kit' : 'Buy kit'}
            isDisabled={!isValid}
            onPress={() => (isSaved ? openKit() : startSave('kit'))}
          />
        )}
      </Columns>
      <Footnote>An illustrative estimate, not advice.</Footnote>
      <SaveRaiseSheet
        decision={decision}
        isVisible={isSheetVisible}
        onSubmit={submitSheet}
        onClose={() => setIsSheetVisible(false)}
        onHidden={() => sheetWrite.current && void finishSave(sheetWrite.current, sheetDestination)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.medium, marginTop: spacing.small },
});
