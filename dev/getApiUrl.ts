import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_API_PORT = '8000';

/** End-to-end tests, screenshots and benchmarks name their own server's port in the page URL. */
export function getTestApiPort(): string | null {
  return Platform.OS === 'web' ? new URLSearchParams(location.search).get('apiPort') : null;
}

/** The development server runs on the computer that serves the bundle. */
export function getApiUrl(): string {
  const { hostname } =
    Platform.OS === 'web' ? location : new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${getTestApiPort() ?? DEFAULT_API_PORT}`;
}
