import { type ApiClient, createApiClient } from './api/apiClient';
import { createAuthenticator } from './api/authenticator';
import type { Billing } from './billing';
import type { FileExporter } from './fileExporter';
import type { IdentityProvider } from './identityProvider';
import type { NetworkMonitor } from './networkMonitor';
import type { RealtimeClient } from './realtime/realtimeClient';
import { createSocketRealtimeClient } from './realtime/socketRealtimeClient';
import { createSessionStore, type SessionStore } from './sessionStore';
import type { TokenStorage } from './tokenStorage';

export interface ServerServices {
  sessionStore: SessionStore;
  apiClient: ApiClient;
  realtimeClient: RealtimeClient;
}

/** Everything outside the app that an entry point hands in. */
export interface Services extends ServerServices {
  billing: Billing;
  fileExporter: FileExporter;
  identityProviders: IdentityProvider[];
  networkMonitor: NetworkMonitor;
}

export function createServerServices(apiUrl: string, tokenStorage: TokenStorage): ServerServices {
  const sessionStore = createSessionStore(tokenStorage);
  const authenticator = createAuthenticator(apiUrl, sessionStore);
  return {
    sessionStore,
    apiClient: createApiClient(apiUrl, authenticator),
    realtimeClient: createSocketRealtimeClient(apiUrl, authenticator),
  };
}
