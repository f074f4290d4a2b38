import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/providers/servicesContext';
import type { IdentityProvider } from '@/services/identityProvider';
import type { Session } from '@/services/sessionStore';

/** Returns null while signed out. Token renewal changes the object, but not its `userId`. */
export function useSession(): Session | null {
  return useStore(useServices().sessionStore.stateStore, (state) => state.session);
}

export function useIsSessionRevoked(): boolean {
  return useStore(useServices().sessionStore.stateStore, (state) => state.isRevoked);
}

export function useSignIn(): UseMutationResult<void, Error, IdentityProvider> {
  const { apiClient, sessionStore } = useServices();
  return useMutation({
    async mutationFn(identityProvider) {
      const credential = await identityProvider.requestCredential();
      if (credential === null) return;
      await sessionStore.saveSession(await apiClient.createSession(credential));
    },
  });
}
