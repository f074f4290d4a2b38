import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { NetworkMonitor } from '../networkMonitor';

export const deviceNetworkMonitor: NetworkMonitor = {
  addListener(listener) {
    let hasReceivedEvent = false;
    const subscription = addNetworkStateListener(({ isConnected }) => {
      hasReceivedEvent = true;
      listener(isConnected !== false);
    });
    void getNetworkStateAsync().then(({ isConnected }) => {
      if (!hasReceivedEvent) listener(isConnected !== false);
    });
    return () => subscription.remove();
  },
};
