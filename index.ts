import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { appleIdentityProvider } from '@/services/device/appleIdentityProvider';
import { createDeviceBilling } from '@/services/device/deviceBilling';
import { deviceFileExporter } from '@/services/device/deviceFileExporter';
import { deviceNetworkMonitor } from '@/services/device/deviceNetworkMonitor';
import { deviceTokenStorage } from '@/services/device/deviceTokenStorage';
import { createGoogleIdentityProvider } from '@/services/device/googleIdentityProvider';
import { createServerServices, type Services } from '@/services/services';
import type { ReleaseSettings } from '@/types/releaseSettings';

import { App } from './app/App';

const settings: ReleaseSettings = Constants.expoConfig?.extra?.releaseSettings;

const googleIdentityProvider = createGoogleIdentityProvider({
  webClientId: settings.googleWebClientId,
  iosClientId: settings.googleIosClientId,
});

const services: Services = {
  ...createServerServices(settings.apiUrl, deviceTokenStorage),
  billing: createDeviceBilling(settings.kitProductId),
  fileExporter: deviceFileExporter,
  identityProviders:
    Platform.OS === 'ios'
      ? [appleIdentityProvider, googleIdentityProvider]
      : [googleIdentityProvider],
  networkMonitor: deviceNetworkMonitor,
};

registerRootComponent(() => createElement(App, { services }));
