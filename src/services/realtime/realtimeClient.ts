import type { MatchUpdateEvent, RoomStateEvent, TwinMessage } from '@/services/api/twinTypes';

export interface ServerEvents {
  'match:update': (event: MatchUpdateEvent) => void;
  'message:new': (message: TwinMessage) => void;
  'room:state': (event: RoomStateEvent) => void;
}

export interface RealtimeListeners extends ServerEvents {
  /** Follows every connection. The server does not replay the events that preceded it. */
  connect: () => void;
}

export interface RealtimeClient {
  /** Keeps one connection open, reconnecting with backoff, until the returned function is called. */
  openConnection: (listeners: RealtimeListeners) => () => void;
  /**
   * Resolves with the stored message, or with null when no connection can carry it: the message
   * was then neither stored nor queued. Rejects with an ApiError for a refusal or a missing ack.
   */
  sendMessage: (templateId: string) => Promise<TwinMessage | null>;
}
