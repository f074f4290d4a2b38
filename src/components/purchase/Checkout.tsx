import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignInButtons } from '@/components/account/SignInButtons';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { SplitRow } from '@/components/SplitRow';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { type CheckoutControls, useCheckout } from '@/hooks/useCheckout';
import { useRestorePurchases } from '@/hooks/useRestorePurchases';
import { useSession } from '@/hooks/useSession';
import { spacing } from '@/theme';

import { CheckoutNotice } from './CheckoutNotice';

const PROGRESS_TEXT = 'Completing your purchase…';

function PriceRow({ price }: { price: string }): ReactElement {
  return (
    <SplitRow accessible>
      <View style={styles.priceCaption}>
        <AppText weight="semibold">One-time purchase</AppText>
        <AppText variant="caption" color="textMuted">
          Store price. No subscription.
        </AppText>
      </View>
      <AppText variant="title" isFigure>
        {price}
      </AppText>
    </SplitRow>
  );
}

function CheckoutAction({
  state,
  buyKit,
  refreshState,
  isRefreshing,
}: CheckoutControls): ReactElement {
  const isSignedIn = useSession() !== null;

  if (state.status === 'unavailable') return <Button isDisabled label="Buy kit" onPress={buyKit} />;
  if (!isSignedIn && state.status !== 'offline') {
    return (
      <>
        <AppText variant="bodyCompact" color="textSecondary">
          Sign in to buy, so that your kit can be restored. We store no name or email.
        </AppText>
        <SignInButtons />
      </>
    );
  }
  if (state.status === 'loading') {
    return <Button isDisabled isLoading label="Getting the store price…" onPress={buyKit} />;
  }
  if (state.status === 'buying') return <Button isLoading label={PROGRESS_TEXT} onPress={buyKit} />;
  if ('price' in state) return <Button label={`Buy kit for ${state.price}`} onPress={buyKit} />;
  return (
    <Button
      variant="secondary"
      icon={RefreshCw}
      label={state.status === 'awaitingApproval' ? 'Check again' : 'Try again'}
      isLoading={isRefreshing}
      onPress={refreshState}
    />
  );
}

export function Checkout({ decisionId }: { decisionId: string }): ReactElement {
  const isSignedIn = useSession() !== null;
  const checkout = useCheckout(decisionId);
  const restoration = useRestorePurchases();
  const { state } = checkout;
  useAnnouncement(state.status === 'buying' ? PROGRESS_TEXT : null);

  return (
    <View style={styles.checkout}>
      <CheckoutNotice state={state} />
      {'price' in state && <PriceRow price={state.price} />}
      <CheckoutAction {...checkout} />
      {isSignedIn && (
        <Button
          variant="text"
          label="Restore purchases"
          isDisabled={state.status === 'buying'}
          isLoading={restoration.isPending}
          onPress={() => restoration.mutate()}
        />
      )}
      <Footnote>
        Kits follow the Apple or Google sign-in that bought them. Your figures stay on this phone,
        so a kit restored on another asks for them again, free.
      </Footnote>
    </View>
  );
}

const styles = StyleSheet.create({
  checkout: { gap: spacing.medium, marginTop: spacing.extraSmall },
  priceCaption: { flexShrink: 1 },
});
