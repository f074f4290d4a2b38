import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { showToast } from '@/components/Toast';
import { usePurchaseManager } from '@/providers/purchaseManagerContext';
import { ApiError } from '@/services/api/apiError';
import type { UnfinishedPurchase } from '@/services/purchases/unfinishedPurchase';
import { useIsOnboarded } from '@/store/profileStore';

import { useSession } from './useSession';

export const UNFINISHED_PURCHASES_KEY = ['unfinishedPurchases'];

const RETRY_INTERVAL_MS = 15_000;

function isDelayedByServer({ status, error }: UnfinishedPurchase): boolean {
  return status === 'delayed' && error instanceof ApiError;
}

/**
 * Delivers unfinished purchases, and returns those that remain. As a query, it runs at launch,
 * after sign-in, on resume and on reconnect.
 */
export function useUnfinishedPurchases(): UseQueryResult<UnfinishedPurchase[]> {
  const purchaseManager = usePurchaseManager();
  const isSignedIn = useSession() !== null;
  const isOnboarded = useIsOnboarded();

  async function recoverPurchases(): Promise<UnfinishedPurchase[]> {
    const { deliveredCount, unfinishedPurchases } = await purchaseManager.recoverPurchases();
    if (deliveredCount > 0) {
      showToast({
        tone: 'positive',
        icon: CircleCheck,
        title: 'Your kit is ready',
        message: 'It stays with its decision in Decide.',
      });
    }
    return unfinishedPurchases;
  }

  return useQuery({
    queryKey: UNFINISHED_PURCHASES_KEY,
    queryFn: recoverPurchases,
    enabled: isSignedIn && isOnboarded,
    refetchInterval: ({ state }) =>
      state.data?.some(isDelayedByServer) ? RETRY_INTERVAL_MS : false,
  });
}
