import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '@/services/networkMonitor';

export const deviceNetworkMonitor: NetworkMonitor = {
  addListener(listener) {
    function reportState({ isConnected }: NetworkState): void {
      listener(isConnected !== false);
    }

    const subscriptions = [
      addNetworkStateListener(reportState),
      // A suspended app can miss a change.
      AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void getNetworkStateAsync().then(reportState);
      }),
    ];
    void getNetworkStateAsync().then(reportState);

    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
