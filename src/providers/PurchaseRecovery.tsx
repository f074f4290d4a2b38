import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useEffect } from 'react';

import { showToast } from '@/components/Toast';
import { useUnfinishedPurchases } from '@/hooks/useUnfinishedPurchases';

import { useServices } from './servicesContext';

/** Keeps purchase recovery running, whichever screen is open. */
export function PurchaseRecovery(): null {
  const { billing } = useServices();
  const { data: purchases = [], refetch } = useUnfinishedPurchases();
  const hasDuplicate = purchases.some(({ status }) => status === 'duplicate');

  useEffect(() => billing.addPurchaseListener(() => void refetch()), [billing, refetch]);

  useEffect(() => {
    if (!hasDuplicate) return;
    showToast({
      tone: 'warning',
      icon: ReceiptText,
      title: 'You paid twice for one kit',
      message: 'Open Settings to ask the store for a refund.',
    });
  }, [hasDuplicate]);

  return null;
}
