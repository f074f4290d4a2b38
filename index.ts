import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { deviceFileExporter } from '@/services/device/deviceFileExporter';
import type { Services } from '@/services/services';

import { App } from './app/App';

const services: Services = { fileExporter: deviceFileExporter };

registerRootComponent(() => createElement(App, { services }));
