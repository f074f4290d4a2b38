import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';

import { showErrorToast } from '@/components/ErrorNotice';
import { showToast } from '@/components/Toast';
import { usePurchaseManager } from '@/providers/purchaseManagerContext';
import { hasErrorCode } from '@/services/api/apiError';
import { playHaptic } from '@/services/haptics';
import type { DeliveryResult } from '@/services/purchases/purchaseManager';
import { formatCount } from '@/text/count';

import { UNFINISHED_PURCHASES_KEY } from './useUnfinishedPurchases';

const ACCOUNT_HINT = 'Kits follow the Apple or Google sign-in that bought them.';

function showRestoreResult({ deliveredCount, unfinishedPurchases }: DeliveryResult): void {
  const delayedPurchase = unfinishedPurchases.find(({ status }) => status === 'delayed');
  const failedPurchase = unfinishedPurchases.find(({ error }) => error !== null);

  if (deliveredCount > 0 && delayedPurchase === undefined) {
    playHaptic('success');
    showToast({
      tone: 'positive',
      icon: CircleCheck,
      title: `${formatCount(deliveredCount, 'kit')} restored`,
      message: 'Your kits are in Decide. Nothing was charged.',
    });
  } else if (failedPurchase !== undefined) {
    showErrorToast((delayedPurchase ?? failedPurchase).error);
  } else {
    showToast({ tone: 'info', icon: Info, title: 'No kits to restore', message: ACCOUNT_HINT });
  }
}

function showRestoreError(error: Error): void {
  if (hasErrorCode(error, 'unauthorized')) {
    showToast({ tone: 'info', icon: Info, title: 'Sign in to restore', message: ACCOUNT_HINT });
  } else {
    showErrorToast(error);
  }
}

/** Restores the account's kits, and reports the result in a toast. */
export function useRestorePurchases(): UseMutationResult<DeliveryResult, Error, void> {
  const purchaseManager = usePurchaseManager();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: purchaseManager.restorePurchases,
    onSuccess(result) {
      queryClient.setQueryData(UNFINISHED_PURCHASES_KEY, result.unfinishedPurchases);
      showRestoreResult(result);
    },
    onError: showRestoreError,
  });
}
