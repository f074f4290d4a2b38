import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createPurchaseManager } from '@/services/purchases/purchaseManager';
import type { Services } from '@/services/services';

import { PurchaseManagerContext } from './purchaseManagerContext';
import { PurchaseRecovery } from './PurchaseRecovery';
import { createQueryClient } from './queryClient';
import { ServicesContext } from './servicesContext';

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  const { networkMonitor, sessionStore } = services;
  const [queryClient] = useState(createQueryClient);
  const [purchaseManager] = useState(() => createPurchaseManager(services));

  useEffect(
    () => networkMonitor.addListener((isOnline) => onlineManager.setOnline(isOnline)),
    [networkMonitor],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(
    () =>
      sessionStore.stateStore.subscribe(({ session }, previousState) => {
        if (session?.userId !== previousState.session?.userId) queryClient.removeQueries();
      }),
    [sessionStore, queryClient],
  );

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <PurchaseManagerContext value={purchaseManager}>
          <PurchaseRecovery />
          {children}
        </PurchaseManagerContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}
