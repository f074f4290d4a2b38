import { deviceFileExporter } from '@/services/device/deviceFileExporter';
import { deviceNetworkMonitor } from '@/services/device/deviceNetworkMonitor';
import { deviceTokenStorage } from '@/services/device/deviceTokenStorage';
import { createServerServices, type Services } from '@/services/services';
import { Platform } from 'react-native';

import { browserFileExporter } from './browser/browserFileExporter';
import { browserTokenStorage } from './browser/browserTokenStorage';
import { getApiUrl } from './getApiUrl';
import { testIdentityProviders } from './identity/testIdentityProviders';

export function createDevServices(): Services {
  const isBrowser = Platform.OS === 'web';
  return {
    ...createServerServices(getApiUrl(), isBrowser ? browserTokenStorage : deviceTokenStorage),
    fileExporter: isBrowser ? browserFileExporter : deviceFileExporter,
    identityProviders: testIdentityProviders,
    networkMonitor: deviceNetworkMonitor,
  };
}
