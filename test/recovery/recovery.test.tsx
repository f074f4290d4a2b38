import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import * as logoTile from '@/components/LogoTile';

import { expectAccessibleControls, getAnnouncements } from '../support/accessibility';
import { buildProfile } from '../support/factories';
import { pressControl, renderApp } from '../support/renderApp';
import { buildStorageEntries } from '../support/storedData';

const DECISIONS_KEY = 'wagedial/decisions';
const PREFERENCES_KEY = 'wagedial/preferences';
const UNREADABLE_TITLE = 'Your saved data could not be read';
const WRITE_FAILURE_TITLE = 'Your change is not saved yet';

async function launchWithDecisionsText(text: string) {
  await AsyncStorage.multiSet(buildStorageEntries({ profile: buildProfile() }));
  await AsyncStorage.setItem(DECISIONS_KEY, text);
  await renderApp();
}

describe.each([
  { kind: 'truncated', text: '{"version":1,"data":{"decisions":[{"id', title: UNREADABLE_TITLE },
  { kind: 'invalid', text: '{"version":1,"data":{"decisions":[7]}}', title: UNREADABLE_TITLE },
  { kind: 'unversioned', text: '{"decisions":[]}', title: UNREADABLE_TITLE },
  { kind: 'newer', text: '{"version":2,"data":[]}', title: 'Update Wagedial to open your data' },
])('$kind stored data', ({ text, title }) => {
  test('opens the recovery screen', async () => {
    await launchWithDecisionsText(text);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test('stays untouched after a retry', async () => {
    await launchWithDecisionsText(text);

    await pressControl('Try again');

    expect(await AsyncStorage.getItem(DECISIONS_KEY)).toBe(text);
  });
});

describe('the recovery screen', () => {
  test('labels every control', async () => {
    await launchWithDecisionsText('{');

    expectAccessibleControls();
  });

  test('opens the app when a failed read succeeds on retry', async () => {
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('SQLITE_BUSY'));
    await renderApp({ profile: buildProfile() });

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('erases only the unreadable document', async () => {
    await launchWithDecisionsText('{');
    const keysBefore = await AsyncStorage.getAllKeys();

    await pressControl('Erase what cannot be read');
    await pressControl('Erase');

    expect(await AsyncStorage.getAllKeys()).toEqual(
      keysBefore.filter((key) => key !== DECISIONS_KEY),
    );
  });
});

describe('a write to a full disk', () => {
  beforeEach(async () => {
    await renderApp({ profile: buildProfile() });
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await pressControl('Hide amounts');
  });

  test('is shown to the user', () => {
    expect(screen.getByRole('heading', { name: WRITE_FAILURE_TITLE })).toBeOnTheScreen();
  });

  test('is announced', () => {
    expect(getAnnouncements()).toContain(WRITE_FAILURE_TITLE);
  });

  test('leaves the stored document untouched', async () => {
    expect(await AsyncStorage.getItem(PREFERENCES_KEY)).toContain('"areAmountsHidden":false');
  });

  test('is completed by a retry', async () => {
    await pressControl('Try again');

    expect(await AsyncStorage.getItem(PREFERENCES_KEY)).toContain('"areAmountsHidden":true');
  });

  test('keeps the change in memory when the user continues', async () => {
    await pressControl('Continue for now');

    expect(screen.getByRole('button', { name: 'Show amounts' })).toBeOnTheScreen();
  });
});

test('a rendering error opens a screen that leads back to the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const failingComponent = jest.spyOn(logoTile, 'LogoTile').mockImplementation(() => {
    throw new Error('render failed');
  });
  await renderApp({ profile: buildProfile() });
  failingComponent.mockRestore();
  consoleError.mockRestore();

  await pressControl('Back to the start');

  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});
