import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_API_PORT = '8000';

/** The development server runs on the computer that serves the bundle. */
export function getApiUrl(): string {
  if (Platform.OS === 'web') {
    const port = new URLSearchParams(location.search).get('apiPort') ?? DEFAULT_API_PORT;
    return `http://${location.hostname}:${port}`;
  }
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${DEFAULT_API_PORT}`;
}
