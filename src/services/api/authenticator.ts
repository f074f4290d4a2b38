import type { Session, SessionStore } from '@/services/sessionStore';

import { ApiError, hasErrorCode } from './apiError';
import { type ApiSchemas, sendHttpRequest, type SendRequest } from './sendRequest';

/** A token this close to its expiry is renewed first, so that it cannot expire in transit. */
const RENEWAL_MARGIN_MS = 60_000;

export interface Authenticator {
  /** Sends a request as the signed-in user. A 401 ends the session. */
  sendRequest: SendRequest;
  /** Resolves to an unexpired session token, renewing it if necessary. */
  getSessionToken: () => Promise<string>;
  /** Renews a token that the server refused. Ends the session if the server has ended it. */
  renewSessionToken: () => Promise<string>;
}

export function readSessionToken({
  sessionToken,
  expiresInSeconds,
}: ApiSchemas['SessionTokenResponse']): Pick<Session, 'sessionToken' | 'expiresAt'> {
  return { sessionToken, expiresAt: Date.now() + expiresInSeconds * 1000 };
}

export function createAuthenticator(baseUrl: string, sessionStore: SessionStore): Authenticator {
  const renewalByRefreshToken = new Map<string, Promise<string>>();

  async function requestRenewal(session: Session): Promise<string> {
    const response = await sendHttpRequest(baseUrl, (client) =>
      client.POST('/auth/refresh', { body: { refreshToken: session.refreshToken } }),
    );
    if (sessionStore.isCurrentSession(session)) {
      await sessionStore.saveSession({ ...session, ...readSessionToken(response) });
    }
    return response.sessionToken;
  }

  /** Concurrent callers share one request. */
  function renewToken(session: Session): Promise<string> {
    const { refreshToken } = session;
    const renewal =
      renewalByRefreshToken.get(refreshToken) ??
      requestRenewal(session).finally(() => renewalByRefreshToken.delete(refreshToken));
    renewalByRefreshToken.set(refreshToken, renewal);
    return renewal;
  }

  async function getUnexpiredToken(session: Session): Promise<string> {
    const isExpiring = session.expiresAt - Date.now() < RENEWAL_MARGIN_MS;
    return isExpiring ? renewToken(session) : session.sessionToken;
  }

  async function runWithSession<Result>(
    operation: (session: Session) => Promise<Result>,
  ): Promise<Result> {
    const session = sessionStore.getSession();
    if (session === null) throw new ApiError('unauthorized');
    try {
      return await operation(session);
    } catch (error) {
      // A late 401 for an earlier session must not end the one that replaced it.
      if (hasErrorCode(error, 'unauthorized') && sessionStore.isCurrentSession(session)) {
        await sessionStore.clearSession({ isRevoked: true });
      }
      throw error;
    }
  }

  return {
    getSessionToken: () => runWithSession(getUnexpiredToken),
    renewSessionToken: () => runWithSession(renewToken),

    sendRequest: (request) =>
      runWithSession(async (session) => {
        try {
          return await sendHttpRequest(baseUrl, request, await getUnexpiredToken(session));
        } catch (error) {
          // A token expires before `expiresAt` when the phone's clock has been set back.
          if (!hasErrorCode(error, 'session_expired')) throw error;
          return sendHttpRequest(baseUrl, request, await renewToken(session));
        }
      }),
  };
}
