import { screen } from '@testing-library/react-native';

import { openSettings, readStoredEntries } from './openSettings';
import { expectAccessibleControls, getAnnouncements } from '../support/accessibility';
import { failApiCall } from '../support/purchases';
import { advanceTimers, fillField, pressControl } from '../support/renderApp';

async function typeConfirmation(text: string) {
  await pressControl('Delete account');
  await fillField('Type DELETE to confirm', text);
}

async function deleteAccount() {
  await typeConfirmation('DELETE');
  await pressControl('Delete for good');
  await advanceTimers();
}

test('every control of the dialog has a role and a label', async () => {
  await openSettings();

  await pressControl('Delete account');

  expectAccessibleControls();
});

test.each([
  { text: '', disabled: true },
  { text: 'DELET', disabled: true },
  { text: 'DELETE', disabled: false },
  { text: 'delete ', disabled: false },
])('typing "$text" leaves the button disabled=$disabled', async ({ text, disabled }) => {
  await openSettings();

  await typeConfirmation(text);

  expect(screen.getByRole('button', { name: 'Delete for good', disabled })).toBeOnTheScreen();
});

test('the typed word does not outlive a cancelled dialog', async () => {
  await openSettings();
  await typeConfirmation('DELETE');
  await pressControl('Cancel');

  await pressControl('Delete account');

  expect(screen.getByLabelText('Type DELETE to confirm')).toHaveDisplayValue('');
});

test('a deletion leaves no stored key', async () => {
  await openSettings();

  await deleteAccount();

  expect(await readStoredEntries()).toEqual([]);
});

test('the user is told when the Apple sign-in could not be revoked', async () => {
  const { apiClient } = await openSettings();
  jest.mocked(apiClient.deleteAccount).mockResolvedValue({ needsManualAppleRevocation: true });

  await deleteAccount();

  expect(screen.getByText(/remove Wagedial under Sign in with Apple/)).toBeOnTheScreen();
});

test.each(['offline', 'database_unavailable', 'unauthorized'] as const)(
  'a deletion that fails with %s leaves local data intact',
  async (errorCode) => {
    const { apiClient } = await openSettings();
    const expectedEntries = await readStoredEntries();
    failApiCall(apiClient.deleteAccount, errorCode);

    await deleteAccount();

    expect(await readStoredEntries()).toEqual(expectedEntries);
  },
);

test('a failed deletion is announced', async () => {
  const { apiClient } = await openSettings();
  failApiCall(apiClient.deleteAccount, 'offline');

  await deleteAccount();

  expect(getAnnouncements()).toContain('Offline — try again later. Nothing was removed');
});

test('a 401 offers to clear local data', async () => {
  const { apiClient } = await openSettings();
  failApiCall(apiClient.deleteAccount, 'unauthorized');

  await deleteAccount();

  expect(screen.getByText('Your account may already be deleted')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Clear data' })).toBeOnTheScreen();
});
