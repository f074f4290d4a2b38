import type { SendRequest } from './sendRequest';
import type {
  Catalogue,
  Hub,
  JourneyBand,
  MatchSummary,
  MessagePage,
  ReportReason,
  Room,
  TwinMessage,
} from './twinTypes';

export interface TwinApi {
  /** For a waiting member, the server runs matching first. */
  getHub: () => Promise<Hub>;
  /** Requires the user's confirmation of being 18 or older. A repeated call updates the band. */
  optIn: (journeyBand: JourneyBand) => Promise<Hub>;
  optOut: () => Promise<Hub>;

  getCatalogue: () => Promise<Catalogue>;
  /** Reads the messages with an ID below `before`, or the newest ones without it. */
  listMessages: (matchId: string, before?: number) => Promise<MessagePage>;
  sendWave: () => Promise<TwinMessage>;
  compareJourneys: () => Promise<TwinMessage>;
  sendMessage: (templateId: string) => Promise<TwinMessage>;

  /** Resolves to the same room for as long as it is open. */
  openRoom: (kitId: string) => Promise<Room>;
  getRoom: (roomId: string) => Promise<Room>;
  closeRoom: (roomId: string) => Promise<Room>;

  listRecentMatches: () => Promise<MatchSummary[]>;
  leaveMatch: (matchId: string) => Promise<void>;
  blockTwin: (matchId: string) => Promise<void>;
  reportTwin: (matchId: string, reason: ReportReason) => Promise<void>;
}

export function createTwinApi(sendRequest: SendRequest): TwinApi {
  return {
    getHub: () => sendRequest((client) => client.GET('/twin/match')),
    optIn: (journeyBand) =>
      sendRequest((client) =>
        client.PUT('/twin/optin', { body: { optIn: true, isAdult: true, journeyBand } }),
      ),
    optOut: () => sendRequest((client) => client.PUT('/twin/optin', { body: { optIn: false } })),

    getCatalogue: () => sendRequest((client) => client.GET('/twin/catalogue')),
    listMessages: (matchId, before) =>
      sendRequest((client) =>
        client.GET('/twin/messages', { params: { query: { matchId, before } } }),
      ),
    sendWave: () => sendRequest((client) => client.POST('/twin/wave')),
    compareJourneys: () => sendRequest((client) => client.POST('/twin/journey')),
    sendMessage: (templateId) =>
      sendRequest((client) => client.POST('/twin/message', { body: { templateId } })),

    openRoom: (kitId) => sendRequest((client) => client.POST('/room', { body: { kitId } })),
    getRoom: (roomId) =>
      sendRequest((client) => client.GET('/room/{roomId}', { params: { path: { roomId } } })),
    closeRoom: (roomId) =>
      sendRequest((client) =>
        client.POST('/room/{roomId}/close', { params: { path: { roomId } } }),
      ),

    async listRecentMatches() {
      const { matches } = await sendRequest((client) => client.GET('/twin/matches'));
      return matches;
    },
    leaveMatch: (matchId) =>
      sendRequest((client) => client.POST('/twin/leave', { body: { matchId } })),
    blockTwin: (matchId) => sendRequest((client) => client.POST('/block', { body: { matchId } })),
    reportTwin: (matchId, reason) =>
      sendRequest((client) => client.POST('/report', { body: { matchId, reason } })),
  };
}
