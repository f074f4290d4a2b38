import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateRaiseResult, createRaiseInput } from '@/calculations/raise';
import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { Footnote } from '@/components/Footnote';
import { useDecisionSave } from '@/hooks/useDecisionSave';
import type { ParseResultStore } from '@/hooks/useLiveForm';
import { useIsPurchasePending } from '@/store/kitStore';
import { saveRaiseTerms } from '@/store/saveRaiseTerms';
import { ESTIMATE_DISCLAIMER } from '@/text/disclaimer';
import { spacing } from '@/theme';
import type { RaiseDecision, RaiseTerms } from '@/types/decision';
import type { Kit } from '@/types/kit';

import { SaveRaiseSheet } from './SaveRaiseSheet';

interface RaiseActionsProps {
  form: ParseResultStore<RaiseTerms>;
  decision: RaiseDecision;
  kit: Kit | undefined;
}

export function RaiseActions({ form, decision, kit }: RaiseActionsProps): ReactElement {
  const navigation = useNavigation();
  const purchaseLabel = useIsPurchasePending(decision.id) ? 'Kit status' : 'Buy kit';
  const { isValid, isSaved, saveLabel, startSave, sheetProps, submitSheet } = useDecisionSave(
    decision,
    form,
    (namedDecision, terms) => saveRaiseTerms(namedDecision, terms, kit),
  );

  function openKit(): void {
    const params = { decisionId: decision.id };
    navigation.navigate(kit ? 'KitDetail' : 'KitPurchase', params, { pop: true });
  }

  function shareResult(): void {
    const { output } = form.getResult();
    if (output === null) return;
    const { headlineRaise, realRaise, realLifeHourChange } = calculateRaiseResult(
      createRaiseInput(output),
    );
    navigation.navigate('Share', { kind: 'raise', headlineRaise, realRaise, realLifeHourChange });
  }

  const hasKitEdits = kit !== undefined && !isSaved;
  return (
    <View style={styles.actions}>
      <Button
        label={hasKitEdits ? 'Save and open kit' : saveLabel}
        icon={isSaved ? Check : undefined}
        isDisabled={!isValid || isSaved}
        onPress={() => startSave(kit && openKit)}
      />
      <Columns>
        <Button
          variant="secondary"
          label="Share"
          icon={Share}
          isDisabled={!isValid}
          onPress={shareResult}
        />
        {!hasKitEdits && (
          <Button
            variant={isSaved ? 'primary' : 'secondary'}
            label={kit ? 'Open kit' : purchaseLabel}
            isDisabled={!isValid}
            onPress={() => (isSaved ? openKit() : startSave(openKit))}
          />
        )}
      </Columns>
      <Footnote>{ESTIMATE_DISCLAIMER}</Footnote>
      <SaveRaiseSheet {...sheetProps} decision={decision} onSubmit={submitSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.medium, marginTop: spacing.small },
});
