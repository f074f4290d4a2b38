import { Platform } from 'react-native';

import type { Billing } from '@/services/billing';

import { StoreBilling } from '../../../modules/store-billing';

function requireStoreBilling(): NonNullable<typeof StoreBilling> {
  if (StoreBilling === null) throw new Error('This build has no StoreBilling native module');
  return StoreBilling;
}

/** In a build without the native module, billing is unavailable and has no purchases. */
export function createDeviceBilling(kitProductId: string): Billing {
  return {
    store: Platform.OS === 'ios' ? 'app_store' : 'google_play',
    isAvailable: async () => StoreBilling?.canMakePayments() ?? false,
    getKitPrice: async () => requireStoreBilling().getPrice(kitProductId),
    buyKit: async (decisionId) => requireStoreBilling().purchaseProduct(kitProductId, decisionId),
    restore: async () => StoreBilling?.getUnfinishedPurchases() ?? [],
    finishPurchase: async (purchaseId) => requireStoreBilling().finishPurchase(purchaseId),
    addPurchaseListener(listener) {
      const subscription = StoreBilling?.addListener('onPurchaseUpdate', listener);
      return () => subscription?.remove();
    },
  };
}
