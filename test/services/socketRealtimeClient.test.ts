import { createSocketRealtimeClient } from '@/services/realtime/socketRealtimeClient';

import { FakeWebSocket } from '../support/fakeWebSocket';
import { buildMessage } from '../support/twinFactories';

const mockCreateWebSocket = jest.fn(() => new FakeWebSocket());

// Only the WebSocket is replaced: the Socket.IO client above it is the real one.
jest.mock('socket.io-client', () => {
  const { io } = jest.requireActual('socket.io-client');
  // The CommonJS build of socket.io-client does not re-export its transports.
  const { WebSocket } = jest.requireActual('engine.io-client');
  class FakeTransport extends WebSocket {
    createSocket() {
      return mockCreateWebSocket();
    }
  }
  return {
    io: (url: string, options: object) => io(url, { ...options, transports: [FakeTransport] }),
  };
});

jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllTimers();
  // Without jitter, each backoff delay is at its maximum.
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

function getLatestSocket(): FakeWebSocket {
  return mockCreateWebSocket.mock.results.at(-1)?.value;
}

async function startClient() {
  const tokenSource = {
    getSessionToken: jest.fn().mockResolvedValue('first-token'),
    renewSessionToken: jest.fn().mockResolvedValue('renewed-token'),
  };
  const listeners = {
    connect: jest.fn(),
    'match:update': jest.fn(),
    'message:new': jest.fn(),
    'room:state': jest.fn(),
  };
  const client = createSocketRealtimeClient('http://api.test', tokenSource);
  const closeConnection = client.openConnection(listeners);
  await jest.advanceTimersByTimeAsync(0);
  return { ...tokenSource, client, listeners, closeConnection };
}

async function connectClient() {
  const context = await startClient();
  await getLatestSocket().acceptHandshake();
  return context;
}

async function acceptNextAttempt(delayMs = 1000) {
  await jest.advanceTimersByTimeAsync(delayMs);
  await getLatestSocket().acceptHandshake();
}

test.each(['match:update', 'message:new', 'room:state'] as const)(
  'passes %s to its listener',
  async (eventName) => {
    const { listeners } = await connectClient();

    await getLatestSocket().receiveFrame('42', [eventName, { matchId: 'match' }]);

    expect(listeners[eventName]).toHaveBeenCalledWith({ matchId: 'match' });
  },
);

describe('reconnection', () => {
  test.each([
    { cause: 'a lost transport', endConnection: () => getLatestSocket().onclose?.() },
    { cause: 'a server disconnect', endConnection: () => getLatestSocket().receiveFrame('41') },
  ])('follows $cause, with the current token', async ({ endConnection }) => {
    const { getSessionToken, listeners } = await connectClient();
    getSessionToken.mockResolvedValue('second-token');

    await endConnection();
    await acceptNextAttempt();

    expect(getLatestSocket().sentFrames).toEqual(['40{"token":"second-token"}']);
    expect(listeners.connect).toHaveBeenCalledTimes(2);
  });

  test.each([
    { errorCode: 'session_expired', expectedToken: 'renewed-token' },
    { errorCode: 'unauthorized', expectedToken: 'renewed-token' },
    { errorCode: 'database_unavailable', expectedToken: 'first-token' },
  ])(
    'uses $expectedToken after a refusal with $errorCode',
    async ({ errorCode, expectedToken }) => {
      await startClient();

      await getLatestSocket().refuseHandshake(errorCode);
      await acceptNextAttempt();

      expect(mockCreateWebSocket).toHaveBeenCalledTimes(2);
      expect(getLatestSocket().sentFrames).toEqual([`40{"token":"${expectedToken}"}`]);
    },
  );

  test('follows a transport that ends during the handshake', async () => {
    await startClient();
    await getLatestSocket().openTransport();

    getLatestSocket().onclose?.();
    await jest.advanceTimersByTimeAsync(1000);

    expect(mockCreateWebSocket).toHaveBeenCalledTimes(2);
  });

  test('continues after a token request fails', async () => {
    const { getSessionToken, listeners } = await connectClient();
    getSessionToken.mockRejectedValueOnce(new Error('offline'));

    getLatestSocket().onclose?.();
    await acceptNextAttempt(1000 + 2000);

    expect(listeners.connect).toHaveBeenCalledTimes(2);
  });

  test('doubles its delay up to 10 seconds', async () => {
    await startClient();
    const delays = [];

    while (delays.length < 6) {
      const failureTime = Date.now();
      getLatestSocket().onerror?.();
      await jest.advanceTimersToNextTimerAsync();
      delays.push(Date.now() - failureTime);
    }

    expect(delays).toEqual([1000, 2000, 4000, 8000, 10_000, 10_000]);
  });

  test('returns to the initial delay after a connection', async () => {
    await startClient();
    getLatestSocket().onerror?.();
    await acceptNextAttempt();

    getLatestSocket().onclose?.();
    await jest.advanceTimersByTimeAsync(1000);

    expect(mockCreateWebSocket).toHaveBeenCalledTimes(3);
  });
});

describe('closing the connection', () => {
  test('closes its socket and opens no other', async () => {
    const { closeConnection } = await connectClient();

    closeConnection();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getLatestSocket().isClosed).toBe(true);
    expect(mockCreateWebSocket).toHaveBeenCalledTimes(1);
  });

  test('cancels an attempt that awaits its token', async () => {
    const { closeConnection } = await connectClient();
    getLatestSocket().onclose?.();
    jest.advanceTimersByTime(1000);

    closeConnection();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(mockCreateWebSocket).toHaveBeenCalledTimes(1);
  });
});

describe('sendMessage', () => {
  async function sendWithAck(ack: object) {
    const { client } = await connectClient();
    const [message] = await Promise.all([
      client.sendMessage('raise.asked'),
      getLatestSocket().receiveFrame('430', [ack]),
    ]);
    return message;
  }

  test('emits the template ID and nothing else', async () => {
    await sendWithAck({ ok: true, message: buildMessage(1) });

    expect(getLatestSocket().sentFrames.at(-1)).toBe(
      '420["message:send",{"templateId":"raise.asked"}]',
    );
  });

  test('resolves with the acknowledged message', async () => {
    expect(await sendWithAck({ ok: true, message: buildMessage(1) })).toEqual(buildMessage(1));
  });

  test('rejects with the error code of a refusal', async () => {
    await expect(sendWithAck({ error: 'limit' })).rejects.toMatchObject({ errorCode: 'limit' });
  });

  test('resolves with null and reconnects when the token has expired', async () => {
    const message = await sendWithAck({ error: 'session_expired' });
    await jest.advanceTimersByTimeAsync(1000);

    expect(message).toBeNull();
    expect(mockCreateWebSocket).toHaveBeenCalledTimes(2);
  });

  test('rejects as offline when no ack arrives in 8 seconds', async () => {
    const { client } = await connectClient();

    const sending = Promise.all([
      client.sendMessage('raise.asked'),
      jest.advanceTimersByTimeAsync(8000),
    ]);

    await expect(sending).rejects.toMatchObject({ errorCode: 'offline' });
  });

  test('queues nothing while disconnected', async () => {
    const { client } = await connectClient();
    getLatestSocket().onclose?.();

    const message = await client.sendMessage('raise.asked');
    await acceptNextAttempt();

    expect(message).toBeNull();
    expect(getLatestSocket().sentFrames).toEqual(['40{"token":"first-token"}']);
  });
});
