import { deviceFileExporter } from '@/services/device/deviceFileExporter';
import { deviceNetworkMonitor } from '@/services/device/deviceNetworkMonitor';
import { deviceTokenStorage } from '@/services/device/deviceTokenStorage';
import { createServerServices, type ServerServices, type Services } from '@/services/services';
import { createSessionStore } from '@/services/sessionStore';
import { Platform } from 'react-native';

import { browserFileExporter } from './browser/browserFileExporter';
import { browserTokenStorage } from './browser/browserTokenStorage';
import { type DevSettings, useDevSettings } from './devSettings';
import { createFakeApiClient } from './fakeApiClient';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { idleRealtimeClient } from './fakeTwinApi';
import { getApiUrl } from './getApiUrl';
import { testIdentityProviders } from './identity/testIdentityProviders';
import { createMemoryTokenStorage } from './memoryTokenStorage';

interface DevServices extends Services {
  billing: FakeBilling;
}

function createFakeServerServices(): ServerServices {
  const sessionStore = createSessionStore(createMemoryTokenStorage());
  return {
    sessionStore,
    apiClient: createFakeApiClient(sessionStore, () => useDevSettings.getState().fakeApiStatus),
    realtimeClient: idleRealtimeClient,
  };
}

export function createDevServices(apiMode: DevSettings['apiMode']): DevServices {
  const isBrowser = Platform.OS === 'web';
  const serverServices =
    apiMode === 'fake'
      ? createFakeServerServices()
      : createServerServices(getApiUrl(), isBrowser ? browserTokenStorage : deviceTokenStorage);

  return {
    ...serverServices,
    billing: createFakeBilling(() => useDevSettings.getState().purchaseOutcome),
    fileExporter: isBrowser ? browserFileExporter : deviceFileExporter,
    identityProviders: testIdentityProviders,
    networkMonitor: deviceNetworkMonitor,
  };
}
