import appJson from '../../app.json';

const withoutDeviceTransfer = jest.requireActual('../../plugins/withoutDeviceTransfer');
const { android, ios, plugins } = appJson.expo;

test('Android backups are disabled', () => {
  expect(android.allowBackup).toBe(false);
});

test('stored data is excluded from iOS backups', () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test.each([
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
])('the unused Android permission %s is blocked', (permission) => {
  expect(android.blockedPermissions).toContain(`android.permission.${permission}`);
});

test('the keychain adds neither backup rules nor the Face ID permission', () => {
  expect(plugins).toContainEqual([
    'expo-secure-store',
    { configureAndroidBackup: false, faceIDPermission: false },
  ]);
});

describe('withoutDeviceTransfer', () => {
  test('is registered', () => {
    expect(plugins).toContain('./plugins/withoutDeviceTransfer');
  });

  test('sets the extraction rules in the manifest', async () => {
    const application = { $: { 'android:name': '.MainApplication' } };
    const { mods } = withoutDeviceTransfer({ name: 'Wagedial', slug: 'wagedial' });

    await mods.android.manifest({
      modRequest: {},
      modResults: { manifest: { application: [application] } },
    });

    expect(application.$).toHaveProperty(
      'android:dataExtractionRules',
      '@xml/data_extraction_rules',
    );
  });
});
