import AsyncStorage from '@react-native-async-storage/async-storage';

import { useStorageStatus } from '@/store/storageStatusStore';

import { setDeviceLocale } from './deviceLocale';

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: jest.requireActual('./MockModal').MockModal,
}));
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
// Screens show final values at once, as they do with Reduce Motion on.
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: jest.fn(() => true),
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-haptics');
jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));

// react-native-modal uses the deprecated InteractionManager, which warns once in each test file.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager')) printWarning(message, ...details);
};

beforeEach(async () => {
  setDeviceLocale('en-US');
  useStorageStatus.setState(useStorageStatus.getInitialState());
  await AsyncStorage.clear();
});
