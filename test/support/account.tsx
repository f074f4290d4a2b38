import { randomUUID } from 'node:crypto';

import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { Button } from '@/components/Button';
import type { IdentityProvider } from '@/services/identityProvider';
import { createSessionStore, type Session } from '@/services/sessionStore';

import { createMemoryTokenStorage } from '../../dev/memoryTokenStorage';

export function buildSession(overrides: Partial<Session> = {}): Session {
  return {
    userId: randomUUID(),
    provider: 'apple',
    sessionToken: 'session-token',
    expiresAt: Date.now() + 900_000,
    refreshToken: randomUUID(),
    ...overrides,
  };
}

export function createSignedInSessionStore(session = buildSession()) {
  return createSessionStore(createMemoryTokenStorage(JSON.stringify(session)));
}

export function createMockIdentityProvider(): IdentityProvider {
  return {
    name: 'apple',
    SignInButton: ({ onPress }) => <Button label="Sign in with Apple" onPress={onPress} />,
    requestCredential: jest.fn().mockResolvedValue({ provider: 'apple', identityToken: 'token' }),
  };
}

/** Connects or disconnects the phone of a rendered app. */
export async function setOnline(isOnline: boolean) {
  await act(async () => onlineManager.setOnline(isOnline));
}
