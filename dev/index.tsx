import { registerRootComponent } from 'expo';
import { type ReactElement, useMemo } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { App } from '../app/App';
import { BrowserFrame } from './browser/BrowserFrame';
import { createDevServices } from './createDevServices';
import { useDevSettings } from './devSettings';
import { getTestApiPort } from './getApiUrl';
import { DevPanel } from './panel/DevPanel';

// A phone detaches inactive tabs by default. Without this call, a browser keeps drawing them.
enableScreens();

function DevRoot(): ReactElement {
  const apiMode = useDevSettings((settings) => settings.apiMode);
  const services = useMemo(() => createDevServices(apiMode), [apiMode]);
  const isTestRun = getTestApiPort() !== null;

  const app = (
    <>
      <App key={apiMode} services={services} />
      {!isTestRun && <DevPanel billing={services.billing} />}
    </>
  );
  return Platform.OS === 'web' ? <BrowserFrame>{app}</BrowserFrame> : app;
}

registerRootComponent(DevRoot);
