import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { FakeApiStatus } from './fakeApiClient';
import type { FakePurchaseOutcome } from './fakeBilling';
import { DEV_STORAGE_KEYS } from './storageKeys';

export interface DevSettings {
  apiMode: 'server' | 'fake';
  fakeApiStatus: FakeApiStatus;
  purchaseOutcome: FakePurchaseOutcome;
}

export const useDevSettings = create<DevSettings>()(
  persist(
    (): DevSettings => ({ apiMode: 'server', fakeApiStatus: '200', purchaseOutcome: 'success' }),
    {
      name: DEV_STORAGE_KEYS.settings,
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);
