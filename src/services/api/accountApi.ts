import type { Session } from '@/services/sessionStore';

import { readSessionToken } from './authenticator';
import { type ApiSchemas, sendHttpRequest, type SendRequest } from './sendRequest';

export type IdentityCredential = ApiSchemas['SignInRequest'];

export interface AccountApi {
  createSession: (credential: IdentityCredential) => Promise<Session>;
  deleteSession: () => Promise<void>;
  deleteAccount: () => Promise<ApiSchemas['AccountDeletionResponse']>;
}

export function createAccountApi(baseUrl: string, sendRequest: SendRequest): AccountApi {
  return {
    async createSession(credential) {
      const response = await sendHttpRequest(baseUrl, (client) =>
        client.POST('/auth/session', { body: credential }),
      );
      const { userId, refreshToken } = response;
      return { userId, refreshToken, provider: credential.provider, ...readSessionToken(response) };
    },
    deleteSession: () => sendRequest((client) => client.DELETE('/auth/session')),
    deleteAccount: () => sendRequest((client) => client.DELETE('/account')),
  };
}
