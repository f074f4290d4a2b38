import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';
import { useServices } from '@/providers/servicesContext';

import { CATALOGUE_KEY, refetchTwinState, useHub } from './useTwinQueries';

/** Keeps the twin state live while an opted-in member has the app in the foreground. */
export function useTwinConnection(): void {
  const { realtimeClient } = useServices();
  const queryClient = useQueryClient();
  const userId = useSession()?.userId;
  const { data: hub, errorUpdateCount } = useHub();
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  // If the hub could not be read, the connection's retries detect when the server is back.
  const mayBeOptedIn = hub?.optIn ?? errorUpdateCount > 0;
  const shouldConnect = mayBeOptedIn && isOnline && isInForeground;

  useEffect(() => {
    if (userId === undefined || !shouldConnect) return;

    function refetchState(): void {
      void refetchTwinState(queryClient);
    }

    return realtimeClient.openConnection({
      connect() {
        refetchState();
        // The catalogue changes only with a server release, which closes every connection.
        void queryClient.invalidateQueries({ queryKey: CATALOGUE_KEY });
      },
      'match:update': refetchState,
      'message:new': refetchState,
      'room:state': refetchState,
    });
  }, [realtimeClient, queryClient, userId, shouldConnect]);
}
