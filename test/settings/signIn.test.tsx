import { act, screen } from '@testing-library/react-native';

import { openSettings, readStoredEntries } from './openSettings';
import { getAnnouncements } from '../support/accessibility';
import { createMockIdentityProvider } from '../support/account';
import { createTestServices } from '../support/createTestServices';
import { failApiCall } from '../support/purchases';
import { advanceTimers, pressControl } from '../support/renderApp';

describe('signing in', () => {
  test('announces the provider', async () => {
    await openSettings(createTestServices());

    await pressControl('Sign in with Apple');

    expect(getAnnouncements()).toContain('Signed in with Apple');
  });

  test('shows no error when the user cancels', async () => {
    const provider = { ...createMockIdentityProvider(), requestCredential: async () => null };
    await openSettings(createTestServices({ identityProviders: [provider] }));

    await pressControl('Sign in with Apple');

    expect(screen.getByText('Not signed in')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([
    ['offline', 'Offline — try again later'],
    ['identity_refused', 'Sign-in was not accepted'],
    ['identity_provider_unavailable', 'Sign-in is unavailable right now'],
  ] as const)('failing with %s announces "%s"', async (errorCode, expected) => {
    const { apiClient } = await openSettings(createTestServices());
    failApiCall(apiClient.createSession, errorCode);

    await pressControl('Sign in with Apple');

    expect(getAnnouncements()).toContain(expected);
  });

  test('shows nothing that was cached for the previous account', async () => {
    const { apiClient } = await openSettings();
    await pressControl('Sign out');
    failApiCall(apiClient.getHub, 'offline');

    await pressControl('Sign in with Apple');

    expect(screen.getByLabelText('Member Twin')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  test('ends the session on the server', async () => {
    const { apiClient } = await openSettings();

    await pressControl('Sign out');

    expect(apiClient.deleteSession).toHaveBeenCalledTimes(1);
  });

  test('works offline', async () => {
    const { apiClient } = await openSettings();
    failApiCall(apiClient.deleteSession, 'offline');

    await pressControl('Sign out');

    expect(screen.getByText('Not signed in')).toBeOnTheScreen();
  });

  test('keeps local data', async () => {
    await openSettings();
    const expectedEntries = await readStoredEntries();

    await pressControl('Sign out');

    expect(await readStoredEntries()).toEqual(expectedEntries);
  });
});

test('a session that the server ended is explained', async () => {
  const { sessionStore } = await openSettings();

  await act(() => sessionStore.clearSession({ isRevoked: true }));
  await advanceTimers();

  expect(screen.getByRole('alert')).toHaveTextContent(/You were signed out/);
});
