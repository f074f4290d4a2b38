import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';

import type { TokenStorage } from './tokenStorage';

const storedSessionSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    userId: v.string(),
    provider: v.picklist(['apple', 'google']),
    sessionToken: v.string(),
    /** When `sessionToken` expires, in epoch milliseconds on this phone's clock. */
    expiresAt: v.number(),
    /** Constant for the life of the session, so it also identifies the session. */
    refreshToken: v.string(),
  }),
);

export type Session = v.InferOutput<typeof storedSessionSchema>;

interface SessionState {
  session: Session | null;
  /** True when the server, not the user, ended the last session. */
  isRevoked: boolean;
}

export interface SessionStore {
  stateStore: StoreApi<SessionState>;
  getSession: () => Session | null;
  isCurrentSession: (session: Session) => boolean;
  saveSession: (session: Session) => Promise<void>;
  clearSession: (options?: { isRevoked: boolean }) => Promise<void>;
}

/** Unreadable tokens count as signed out: the next sign-in replaces them and loses nothing. */
function readSession(tokenStorage: TokenStorage): Session | null {
  try {
    return v.parse(v.nullable(storedSessionSchema), tokenStorage.readTokens());
  } catch {
    return null;
  }
}

export function createSessionStore(tokenStorage: TokenStorage): SessionStore {
  const stateStore = createStore<SessionState>(() => ({
    session: readSession(tokenStorage),
    isRevoked: false,
  }));

  function getSession(): Session | null {
    return stateStore.getState().session;
  }

  return {
    stateStore,
    getSession,
    isCurrentSession: (session) => getSession()?.refreshToken === session.refreshToken,

    async saveSession(session) {
      stateStore.setState({ session, isRevoked: false });
      await tokenStorage.writeTokens(JSON.stringify(session));
    },

    async clearSession({ isRevoked } = { isRevoked: false }) {
      stateStore.setState({ session: null, isRevoked });
      await tokenStorage.deleteTokens();
    },
  };
}
