import { createContext, use } from 'react';

import type { PurchaseManager } from '@/services/purchases/purchaseManager';

export const PurchaseManagerContext = createContext<PurchaseManager | null>(null);

export function usePurchaseManager(): PurchaseManager {
  const purchaseManager = use(PurchaseManagerContext);
  if (purchaseManager === null) {
    throw new Error('usePurchaseManager requires a ServicesProvider ancestor');
  }
  return purchaseManager;
}
