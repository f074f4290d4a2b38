import type { ConfigContext } from 'expo/config';

import createAppConfig from '../../app.config';

const SETTINGS = {
  WAGEDIAL_API_URL: 'https://api.example.com',
  WAGEDIAL_GOOGLE_WEB_CLIENT_ID: '1-web.apps.googleusercontent.com',
  WAGEDIAL_GOOGLE_IOS_CLIENT_ID: '1-ios.apps.googleusercontent.com',
  WAGEDIAL_KIT_PRODUCT_ID: 'decision_kit',
};

function buildConfig(overrides = {}) {
  Object.assign(process.env, SETTINGS, overrides);
  return createAppConfig({ config: {} } as ConfigContext);
}

test('derives the URL scheme of Google sign-in from the iOS client ID', () => {
  expect(buildConfig().plugins).toContainEqual([
    '@react-native-google-signin/google-signin',
    { iosUrlScheme: 'com.googleusercontent.apps.1-ios' },
  ]);
});

test.each(Object.keys(SETTINGS))('refuses to build without %s', (name) => {
  expect(() => buildConfig({ [name]: '' })).toThrow(name);
});

test('refuses an API address without TLS', () => {
  expect(() => buildConfig({ WAGEDIAL_API_URL: 'http://api.example.com' })).toThrow(
    'WAGEDIAL_API_URL',
  );
});
