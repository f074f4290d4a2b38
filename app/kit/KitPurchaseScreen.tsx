import { useIsFocused } from '@react-navigation/native';
import Equal from 'lucide-react-native/icons/equal';
import { type ReactElement, useEffect, useState } from 'react';

import { calculateAnnualHours } from '@/calculations/job';
import { DialIcon } from '@/components/artwork/DialIcon';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { HideAmountsButton } from '@/components/HideAmountsButton';
import { Checkout } from '@/components/purchase/Checkout';
import { KitContents } from '@/components/purchase/KitContents';
import { KitDisclaimers } from '@/components/purchase/KitDisclaimers';
import { KitPurchaseHero } from '@/components/purchase/KitPurchaseHero';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useFormatter } from '@/hooks/useFormatter';
import { isKitEligible } from '@/services/purchases/purchaseKit';
import { useDecision } from '@/store/decisionStore';
import { useIsPurchasePending, useKit } from '@/store/kitStore';
import { describeRaiseTerms } from '@/text/decisionSummary';
import type { ScreenProps } from '@/types/navigation';

export function KitPurchaseScreen({ navigation, route }: ScreenProps<'KitPurchase'>): ReactElement {
  const { decisionId } = route.params;
  const decision = useDecision(decisionId);
  const hasKit = useKit(decisionId) !== undefined;
  const isPending = useIsPurchasePending(decisionId);
  const [wasOpenedPending] = useState(isPending);
  const isFocused = useIsFocused();
  const formatter = useFormatter();

  // A kit can also arrive through a restore, a late approval or recovery.
  useEffect(() => {
    if (hasKit && isFocused) navigation.replace('KitDetail', { decisionId });
  }, [hasKit, isFocused, navigation, decisionId]);

  const header = <StackHeader title="Decision Kit" action={<HideAmountsButton />} />;

  if (!isKitEligible(decision)) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration={<DialIcon size={88} color="muted" isOutline />}
          title="A kit needs a saved raise"
          message="Test a raise or promotion and save it. Then you can buy its kit."
        >
          <Button variant="secondary" label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }

  const { name, terms, currency } = decision;
  // A user who returns to a pending purchase sees its status without scrolling.
  const isDescriptionVisible = !(wasOpenedPending && isPending);
  const isTimeUnchanged =
    calculateAnnualHours(terms.newJob) === calculateAnnualHours(terms.currentJob);

  return (
    <Screen header={header}>
      <KitPurchaseHero
        decisionName={name}
        decisionSummary={describeRaiseTerms(terms, currency, formatter)}
      />
      {isPending && (
        <Button
          variant="text"
          label="See the figures"
          onPress={() => navigation.navigate('RaiseTest', { decisionId }, { pop: true })}
        />
      )}
      {isDescriptionVisible && (
        <>
          <KitContents />
          {isTimeUnchanged && (
            <Banner
              tone="info"
              icon={Equal}
              title="Your threshold will equal today’s pay"
              message="Your work and commute time stay the same. The kit also shows the pay that keeps up with inflation."
            />
          )}
          <KitDisclaimers />
        </>
      )}
      <Checkout decisionId={decisionId} />
    </Screen>
  );
}
