import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/providers/servicesContext';
import type { ApiClient } from '@/services/api/apiClient';
import { hasErrorCode } from '@/services/api/apiError';
import type { Room, TwinMessage } from '@/services/api/twinTypes';
import { updateKit } from '@/store/kitStore';

import { refetchTwinState } from './useTwinQueries';

/** Runs `sendChange`, then refetches. A success stays pending until the screen can show it. */
export function useTwinMutation<Result, Input = void>(
  sendChange: (apiClient: ApiClient, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => sendChange(apiClient, input),
    onSuccess: () => refetchTwinState(queryClient),
    // A refusal means that the screen is outdated, and a timeout may follow a stored change.
    onError: () => void refetchTwinState(queryClient),
  });
}

/** Sends a template over the socket, or over HTTP while the socket is reconnecting. */
export function useSendTemplate(): UseMutationResult<TwinMessage, Error, string> {
  const { realtimeClient } = useServices();
  return useTwinMutation(
    async (apiClient, templateId: string) =>
      (await realtimeClient.sendMessage(templateId)) ?? apiClient.sendMessage(templateId),
  );
}

/** Opens the room of `kitId`, and records on the phone that the kit has used it. */
export function useOpenRoom(kitId: string): UseMutationResult<Room, Error, void> {
  return useTwinMutation(async (apiClient) => {
    try {
      const room = await apiClient.openRoom(kitId);
      await updateKit(kitId, { roomUsed: true, roomId: room.id });
      return room;
    } catch (error) {
      if (hasErrorCode(error, 'room_already_used')) await updateKit(kitId, { roomUsed: true });
      throw error;
    }
  });
}
