import { io, type Socket } from 'socket.io-client';

import { ApiError } from '@/services/api/apiError';
import type { Authenticator } from '@/services/api/authenticator';
import { REQUEST_TIMEOUT_MS } from '@/services/api/sendRequest';
import type { MessageAck, TwinMessage } from '@/services/api/twinTypes';

import type { RealtimeClient, RealtimeListeners, ServerEvents } from './realtimeClient';

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 10_000;

interface ClientEvents {
  'message:send': (body: { templateId: string }, acknowledge: (ack: MessageAck) => void) => void;
}

type TwinSocket = Socket<ServerEvents, ClientEvents>;
type TokenSource = Pick<Authenticator, 'getSessionToken' | 'renewSessionToken'>;

/** The jitter, down to half the delay, spreads the reconnections that follow a server restart. */
function calculateBackoffDelay(retryCount: number): number {
  const maxDelay = Math.min(INITIAL_BACKOFF_MS * 2 ** retryCount, MAX_BACKOFF_MS);
  return maxDelay * (1 - Math.random() / 2);
}

function isTokenRefusal(errorCode: string): boolean {
  return errorCode === 'session_expired' || errorCode === 'unauthorized';
}

/**
 * Socket.IO's own reconnection is off: it stops after a refused handshake or a server disconnect,
 * and it sends buffered events late. Each attempt uses a new socket, whose buffer ends with it.
 */
export function createSocketRealtimeClient(
  apiUrl: string,
  { getSessionToken, renewSessionToken }: TokenSource,
): RealtimeClient {
  let latestSocket: TwinSocket | null = null;

  function openConnection(listeners: RealtimeListeners): () => void {
    let isClosed = false;
    let retryCount = 0;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    /** Replaces any scheduled retry: a refused handshake fires `close`, then `connect_error`. */
    function scheduleRetry(getToken: () => Promise<string>): void {
      if (isClosed) return;
      clearTimeout(retryTimer);
      retryTimer = setTimeout(() => {
        retryCount += 1;
        startAttempt(getToken);
      }, calculateBackoffDelay(retryCount));
    }

    function startAttempt(getToken: () => Promise<string>): void {
      getToken().then(connectSocket, () => scheduleRetry(getToken));
    }

    function connectSocket(token: string): void {
      if (isClosed) return;
      const socket: TwinSocket = io(apiUrl, {
        auth: { token },
        transports: ['websocket'],
        timeout: REQUEST_TIMEOUT_MS,
        reconnection: false,
        forceNew: true,
      });
      latestSocket = socket;
      socket.on('connect', () => {
        retryCount = 0;
        listeners.connect();
      });
      socket.on('connect_error', ({ message }) => {
        // Renewal also signs the user out if the server has ended the session.
        scheduleRetry(isTokenRefusal(message) ? renewSessionToken : getSessionToken);
      });
      // Unlike `disconnect`, `close` also fires when the transport ends during the handshake.
      socket.io.on('close', () => scheduleRetry(getSessionToken));
      socket.on('match:update', listeners['match:update']);
      socket.on('message:new', listeners['message:new']);
      socket.on('room:state', listeners['room:state']);
    }

    startAttempt(getSessionToken);

    return () => {
      isClosed = true;
      clearTimeout(retryTimer);
      latestSocket?.disconnect();
    };
  }

  async function sendMessage(templateId: string): Promise<TwinMessage | null> {
    const socket = latestSocket;
    if (!socket?.connected) return null;
    const ack = await socket
      .timeout(REQUEST_TIMEOUT_MS)
      .emitWithAck('message:send', { templateId })
      .catch((cause: unknown) => {
        // A transport that loses an ack may be losing events too.
        socket.disconnect();
        throw new ApiError('offline', { cause });
      });

    if ('ok' in ack) return ack.message;
    if (!isTokenRefusal(ack.error)) throw new ApiError(ack.error);
    // The server checks the handshake's token for each event, so a new token needs a new socket.
    socket.disconnect();
    return null;
  }

  return { openConnection, sendMessage };
}
