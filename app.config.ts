import type { ConfigContext } from 'expo/config';

import type { ReleaseSettings } from './src/types/releaseSettings';

const GOOGLE_CLIENT_ID_PATTERN = /^[\w-]+\.apps\.googleusercontent\.com$/;

function requireSetting(name: string, pattern: RegExp): string {
  const { env } = process;
  const value = env[name] ?? '';
  if (!pattern.test(value)) {
    throw new Error(`${name}="${value}" does not match ${pattern}; see .env.example`);
  }
  return value;
}

/** Adds the release settings to app.json. A build fails here rather than ship without one. */
export default function createAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  const releaseSettings: ReleaseSettings = {
    apiUrl: requireSetting('WAGEDIAL_API_URL', /^https:\/\/[^/\s]+$/),
    googleWebClientId: requireSetting('WAGEDIAL_GOOGLE_WEB_CLIENT_ID', GOOGLE_CLIENT_ID_PATTERN),
    googleIosClientId: requireSetting('WAGEDIAL_GOOGLE_IOS_CLIENT_ID', GOOGLE_CLIENT_ID_PATTERN),
    kitProductId: requireSetting('WAGEDIAL_KIT_PRODUCT_ID', /^[a-z0-9][a-z0-9_.]*$/),
  };
  const iosUrlScheme = releaseSettings.googleIosClientId.split('.').reverse().join('.');

  return {
    ...config,
    plugins: [
      ...(config.plugins ?? []),
      ['@react-native-google-signin/google-signin', { iosUrlScheme }],
    ],
    extra: { ...config.extra, releaseSettings },
  };
}
