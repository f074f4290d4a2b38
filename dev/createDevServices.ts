import { deviceFileExporter } from '@/services/device/deviceFileExporter';
import type { Services } from '@/services/services';
import { Platform } from 'react-native';

import { browserFileExporter } from './browser/browserFileExporter';

export function createDevServices(): Services {
  return { fileExporter: Platform.OS === 'web' ? browserFileExporter : deviceFileExporter };
}
