import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../app/App';
import { BrowserFrame } from './browser/BrowserFrame';
import { createDevServices } from './createDevServices';

const services = createDevServices();

function DevRoot(): ReactElement {
  const app = <App services={services} />;
  return Platform.OS === 'web' ? <BrowserFrame>{app}</BrowserFrame> : app;
}

registerRootComponent(DevRoot);
