import { ApiError, type ApiErrorCode } from '@/services/api/apiError';
import type { TwinApi } from '@/services/api/twinApi';
import type { Hub, JourneyBand } from '@/services/api/twinTypes';
import type { RealtimeClient } from '@/services/realtime/realtimeClient';

function buildHub(journeyBand: JourneyBand | null): Hub {
  const nextUtcMidnight = new Date(new Date().setUTCHours(24, 0, 0, 0));
  return {
    optIn: journeyBand !== null,
    eligible: journeyBand !== null,
    suspended: false,
    journeyBand,
    match: null,
    lastMatchEndedAt: null,
    waveQuota: { limit: 3, remaining: 3, resetsAt: nextUtcMidnight.toISOString() },
  };
}

function createRefusal(errorCode: ApiErrorCode): () => Promise<never> {
  return () => Promise.reject(new ApiError(errorCode));
}

/** Answers as a server with a single account: it stores the opt-in, and never finds a match. */
export function createFakeTwinApi(): TwinApi {
  let storedBand: JourneyBand | null = null;

  async function storeBand(journeyBand: JourneyBand | null): Promise<Hub> {
    storedBand = journeyBand;
    return buildHub(storedBand);
  }

  return {
    getHub: async () => buildHub(storedBand),
    optIn: storeBand,
    optOut: () => storeBand(null),
    getCatalogue: async () => ({ topics: [], roomPrompts: [] }),
    listMessages: createRefusal('match_not_found'),
    sendWave: createRefusal('no_match'),
    compareJourneys: createRefusal('no_match'),
    sendMessage: createRefusal('no_match'),
    openRoom: createRefusal('no_match'),
    getRoom: createRefusal('room_not_found'),
    closeRoom: createRefusal('room_not_found'),
    listRecentMatches: async () => [],
    leaveMatch: createRefusal('match_not_found'),
    blockTwin: createRefusal('match_not_found'),
    reportTwin: createRefusal('match_not_found'),
  };
}

/** Never connects, so every message goes to the ApiClient. */
export const idleRealtimeClient: RealtimeClient = {
  openConnection: () => () => undefined,
  sendMessage: async () => null,
};
