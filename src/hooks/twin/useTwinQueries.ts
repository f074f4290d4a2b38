import {
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useSession } from '@/hooks/useSession';
import { useServices } from '@/providers/servicesContext';
import type { Catalogue, Hub, MatchSummary, MessagePage, Room } from '@/services/api/twinTypes';

/** The prefix of every query that a message, a match update or a room update can change. */
const TWIN_STATE_KEY = ['twinState'];

export const CATALOGUE_KEY = ['twinCatalogue'];

/** No event reports a quota reset or an expired match, and the server may drop an event. */
const POLL_INTERVAL_MS = 60_000;

type Thread = Pick<MessagePage, 'messages' | 'unansweredQuestions'>;

/**
 * Refetches the twin state over HTTP. Events and acks only trigger this and are never written to
 * the cache, so a lost, repeated or reordered event cannot leave a gap or a duplicate.
 */
export async function refetchTwinState(queryClient: QueryClient): Promise<void> {
  // Invalidation alone would reuse a first fetch that started before the change.
  await queryClient.cancelQueries({ queryKey: TWIN_STATE_KEY });
  await queryClient.invalidateQueries({ queryKey: TWIN_STATE_KEY });
}

/** Makes no request while signed out. */
export function useHub(): UseQueryResult<Hub> {
  const { apiClient } = useServices();
  const isSignedIn = useSession() !== null;
  return useQuery({
    queryKey: [...TWIN_STATE_KEY, 'hub'],
    queryFn: () => apiClient.getHub(),
    enabled: isSignedIn,
    refetchInterval: ({ state }) => (state.data?.match ? POLL_INTERVAL_MS : false),
  });
}

export function useCatalogue(): UseQueryResult<Catalogue> {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: CATALOGUE_KEY,
    queryFn: () => apiClient.getCatalogue(),
    staleTime: Infinity,
  });
}

export function useThread(matchId: string): UseInfiniteQueryResult<Thread> {
  const { apiClient } = useServices();
  return useInfiniteQuery({
    queryKey: [...TWIN_STATE_KEY, 'thread', matchId],
    queryFn: ({ pageParam }) => apiClient.listMessages(matchId, pageParam),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page.nextBefore,
    refetchInterval: POLL_INTERVAL_MS,
    select: ({ pages }) => ({
      messages: pages.flatMap((page) => page.messages),
      unansweredQuestions: pages.at(0)?.unansweredQuestions ?? [],
    }),
  });
}

export function useRoom(roomId: string): UseQueryResult<Room> {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: [...TWIN_STATE_KEY, 'room', roomId],
    queryFn: () => apiClient.getRoom(roomId),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useRecentMatches(): UseQueryResult<MatchSummary[]> {
  const { apiClient } = useServices();
  return useQuery({
    queryKey: [...TWIN_STATE_KEY, 'recentMatches'],
    queryFn: () => apiClient.listRecentMatches(),
  });
}
