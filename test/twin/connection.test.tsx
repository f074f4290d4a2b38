import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@/services/api/apiError';

import { createSignedInSessionStore } from '../support/account';
import { createMockApiClient, createTestServices } from '../support/createTestServices';
import { buildProfile } from '../support/factories';
import { createFakeRealtimeClient } from '../support/fakeRealtimeClient';
import { advanceTimers, openTab, pressControl, renderApp } from '../support/renderApp';
import { renderTwinHub } from '../support/renderTwinHub';
import {
  buildActiveHub,
  buildHub,
  buildOptedOutHub,
  buildPendingHub,
  buildQuota,
} from '../support/twinFactories';

async function setInForeground(isInForeground: boolean) {
  act(() => focusManager.setFocused(isInForeground));
  await advanceTimers();
}

beforeEach(() => focusManager.setFocused(true));

test('a signed-out user causes no request and no connection', async () => {
  const realtimeClient = createFakeRealtimeClient();
  const { apiClient } = await renderApp(
    { profile: buildProfile() },
    createTestServices({ realtimeClient }),
  );

  await openTab('Twin');

  expect(apiClient.getHub).not.toHaveBeenCalled();
  expect(realtimeClient.getConnectionCount()).toBe(0);
});

test.each([
  { state: 'opted in', hub: buildHub(), expectedCount: 1 },
  { state: 'opted out', hub: buildOptedOutHub(), expectedCount: 0 },
])('a member who is $state has $expectedCount connections', async ({ hub, expectedCount }) => {
  const { emitter } = await renderTwinHub(hub);

  expect(emitter.getConnectionCount()).toBe(expectedCount);
});

test('a launch during an outage recovers when the socket connects', async () => {
  const getHub = jest.fn().mockRejectedValue(new ApiError('offline'));
  const realtimeClient = createFakeRealtimeClient();
  const apiClient = createMockApiClient({ getHub });
  const sessionStore = createSignedInSessionStore();
  await renderApp(
    { profile: buildProfile() },
    createTestServices({ apiClient, realtimeClient, sessionStore }),
  );
  await openTab('Twin');
  getHub.mockResolvedValue(buildActiveHub());

  realtimeClient.emitEvent('connect');
  await advanceTimers();

  expect(screen.getByText('Active match')).toBeOnTheScreen();
});

describe('the end of the session', () => {
  test('closes the connection and clears the badge', async () => {
    const { emitter, sessionStore } = await renderTwinHub(buildActiveHub({ unansweredCount: 1 }));

    await act(() => sessionStore.clearSession());

    expect(emitter.getConnectionCount()).toBe(0);
    expect(screen.queryByLabelText(/waiting for you/)).toBeNull();
  });

  test('replaces an open thread with sign-in', async () => {
    const { sessionStore } = await renderTwinHub(buildActiveHub());
    await pressControl('Open thread');

    await act(() => sessionStore.clearSession({ isRevoked: true }));

    expect(screen.getByRole('button', { name: 'Sign in with Apple' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Ask a question' })).toBeNull();
  });
});

test('the connection closes in the background', async () => {
  const { emitter } = await renderTwinHub(buildHub());

  await setInForeground(false);

  expect(emitter.getConnectionCount()).toBe(0);
});

test('a return to the foreground refetches without waiting for the socket', async () => {
  const { apiClient } = await renderTwinHub(buildHub());
  await setInForeground(false);
  apiClient.getHub.mockResolvedValue(buildPendingHub());

  await setInForeground(true);

  expect(screen.getByText('You have a twin')).toBeOnTheScreen();
});

test('a return to the tab refetches, so that the server runs matching', async () => {
  const { apiClient } = await renderTwinHub(buildHub());
  await openTab('Decide');
  apiClient.getHub.mockResolvedValue(buildPendingHub());

  await openTab('Twin');

  expect(screen.getByText('You have a twin')).toBeOnTheScreen();
});

test('a quota reset, which has no event, shows within a minute', async () => {
  const { apiClient } = await renderTwinHub({ ...buildActiveHub(), waveQuota: buildQuota(0, 3) });
  apiClient.getHub.mockResolvedValue({ ...buildActiveHub(), waveQuota: buildQuota(3, 3) });

  await advanceTimers(60_000);

  expect(screen.getByText(/3 of 3 Waves left/)).toBeOnTheScreen();
});
