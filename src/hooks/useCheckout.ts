import { useMutation, useQuery } from '@tanstack/react-query';

import { usePurchaseManager } from '@/providers/purchaseManagerContext';
import { useServices } from '@/providers/servicesContext';
import { hasErrorCode } from '@/services/api/apiError';
import { playHaptic } from '@/services/haptics';
import { classifyDeliveryError } from '@/services/purchases/unfinishedPurchase';
import { useIsPurchasePending } from '@/store/kitStore';

import { useIsOnline } from './useIsOnline';
import { useUnfinishedPurchases } from './useUnfinishedPurchases';

export type CheckoutState =
  | { status: 'loading' | 'offline' | 'storeFailed' | 'unavailable' | 'awaitingApproval' }
  | { status: 'deliveryDelayed'; error: unknown }
  | { status: 'ready' | 'buying' | 'cancelled'; price: string }
  | { status: 'failed'; price: string; error: unknown };

export interface CheckoutControls {
  state: CheckoutState;
  buyKit: () => void;
  /** Asks the store and the server again. It never starts a payment. */
  refreshState: () => void;
  isRefreshing: boolean;
}

export function useCheckout(decisionId: string): CheckoutControls {
  const { billing } = useServices();
  const purchaseManager = usePurchaseManager();
  const isOnline = useIsOnline();
  const isPurchasePending = useIsPurchasePending(decisionId);
  const unfinishedQuery = useUnfinishedPurchases();

  const priceQuery = useQuery({
    queryKey: ['kitPrice'],
    queryFn: async () => ((await billing.isAvailable()) ? billing.getKitPrice() : null),
  });

  const purchase = useMutation({
    mutationFn: () => purchaseManager.buyKit(decisionId),
    onSuccess(outcome) {
      if (outcome === 'delivered') playHaptic('success');
    },
    // Even a failed purchase can leave a payment in the store.
    onSettled: () => void unfinishedQuery.refetch(),
  });

  function getCheckoutState(): CheckoutState {
    const price = priceQuery.data;
    const unfinishedPurchase = unfinishedQuery.data?.findLast(
      (item) => item.decisionId === decisionId,
    );
    const error = unfinishedPurchase ? unfinishedPurchase.error : purchase.error;

    if (purchase.isPending && price) return { status: 'buying', price };
    if (isPurchasePending) {
      if (error === null) return { status: 'awaitingApproval' };
      if (classifyDeliveryError(error) === 'delayed') return { status: 'deliveryDelayed', error };
    }
    if (!isOnline) return { status: 'offline' };
    if (price === undefined) return { status: priceQuery.isError ? 'storeFailed' : 'loading' };
    if (price === null) return { status: 'unavailable' };
    // The sign-in buttons explain a 401, which no longer applies after the next sign-in.
    if (error !== null && !hasErrorCode(error, 'unauthorized')) {
      return { status: 'failed', price, error };
    }
    return { status: purchase.data === 'cancelled' ? 'cancelled' : 'ready', price };
  }

  return {
    state: getCheckoutState(),
    buyKit: () => purchase.mutate(),
    refreshState() {
      void priceQuery.refetch();
      void unfinishedQuery.refetch();
    },
    isRefreshing: priceQuery.isFetching || unfinishedQuery.isFetching,
  };
}
