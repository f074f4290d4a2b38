import type { Billing } from '@/services/billing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { DEV_STORAGE_KEYS } from './storageKeys';
import type { StorePurchase } from '../modules/store-billing';

/** `refused` pays with a purchase ID that the development server does not accept. */
export const FAKE_PURCHASE_OUTCOMES = [
  'success',
  'pending',
  'cancel',
  'error',
  'refused',
  'unavailable',
  'priceLoading',
  'priceError',
] as const;
export type FakePurchaseOutcome = (typeof FAKE_PURCHASE_OUTCOMES)[number];

export interface FakeBilling extends Billing {
  approvePendingPurchases: () => Promise<void>;
  declinePendingPurchases: () => Promise<void>;
}

async function readPurchases(): Promise<StorePurchase[]> {
  return JSON.parse((await AsyncStorage.getItem(DEV_STORAGE_KEYS.unfinishedPurchases)) ?? '[]');
}

async function updatePurchases(
  update: (purchases: StorePurchase[]) => StorePurchase[],
): Promise<void> {
  const purchases = update(await readPurchases());
  await AsyncStorage.setItem(DEV_STORAGE_KEYS.unfinishedPurchases, JSON.stringify(purchases));
}

/** Behaves like Google Play: unpaid and unfinished purchases are listed, and outlive the app. */
export function createFakeBilling(getOutcome: () => FakePurchaseOutcome): FakeBilling {
  const listeners = new Set<() => void>();

  function notifyListeners(): void {
    for (const listener of listeners) listener();
  }

  return {
    store: 'google_play',
    isAvailable: async () => getOutcome() !== 'unavailable',
    restore: readPurchases,

    async getKitPrice() {
      const outcome = getOutcome();
      if (outcome === 'priceLoading') return new Promise(() => undefined);
      if (outcome === 'priceError') throw new Error('The fake purchase outcome is "priceError"');
      return '$9.99';
    },

    async buyKit(decisionId) {
      const outcome = getOutcome();
      if (outcome === 'cancel') return { status: 'cancelled' };
      if (outcome === 'error') throw new Error('The fake purchase outcome is "error"');

      const prefix = outcome === 'refused' ? 'invalid-purchase' : 'test-purchase';
      const purchaseId = `${prefix}:${decisionId}:${randomUUID()}`;
      const state = outcome === 'pending' ? 'pending' : 'purchased';
      await updatePurchases((purchases) => [...purchases, { purchaseId, decisionId, state }]);
      return { status: state, purchaseId };
    },

    finishPurchase: (finishedId) =>
      updatePurchases((purchases) =>
        purchases.filter(({ purchaseId }) => purchaseId !== finishedId),
      ),

    addPurchaseListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async approvePendingPurchases() {
      await updatePurchases((purchases) =>
        purchases.map((purchase) => ({ ...purchase, state: 'purchased' })),
      );
      notifyListeners();
    },

    async declinePendingPurchases() {
      await updatePurchases((purchases) => purchases.filter(({ state }) => state !== 'pending'));
      notifyListeners();
    },
  };
}
