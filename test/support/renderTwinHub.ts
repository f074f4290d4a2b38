import { act } from '@testing-library/react-native';

import type { Hub } from '@/services/api/twinTypes';
import type { RealtimeListeners } from '@/services/realtime/realtimeClient';

import { createSignedInSessionStore } from './account';
import { createMockApiClient, createTestServices } from './createTestServices';
import { buildProfile } from './factories';
import { createFakeRealtimeClient } from './fakeRealtimeClient';
import { advanceTimers, openTab, renderApp } from './renderApp';
import type { StoredData } from './storedData';

/** Launches the app signed in, with a server that answers `hub`, and opens the Twin tab. */
export async function renderTwinHub(hub: Hub | Promise<Hub>, storedData: StoredData = {}) {
  const apiClient = jest.mocked(createMockApiClient({ getHub: jest.fn(async () => hub) }));
  const emitter = createFakeRealtimeClient();
  const sessionStore = createSignedInSessionStore();
  await renderApp(
    { profile: buildProfile(), ...storedData },
    createTestServices({ apiClient, sessionStore, realtimeClient: emitter }),
  );
  await openTab('Twin');

  async function emitEvent<Name extends keyof RealtimeListeners>(
    name: Name,
    ...payload: Parameters<RealtimeListeners[Name]>
  ) {
    act(() => emitter.emitEvent(name, ...payload));
    await advanceTimers();
  }

  return { apiClient, emitter, sessionStore, emitEvent };
}
