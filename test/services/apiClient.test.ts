import { createServerServices } from '@/services/services';

import { createMemoryTokenStorage } from '../../dev/memoryTokenStorage';
import { buildSession } from '../support/account';

const API_URL = 'https://api.example.com';
const PURCHASE_LIST = { purchases: [] };
const RENEWED_TOKEN = { sessionToken: 'renewed-token', expiresInSeconds: 900 };
const fetchMock = jest.fn<Promise<Response>, [Request]>();

jest.useFakeTimers();

beforeEach(() => {
  fetchMock.mockReset();
  Object.assign(globalThis, { fetch: fetchMock });
});

function createSignedInServices(session = buildSession()) {
  const tokenStorage = createMemoryTokenStorage(JSON.stringify(session));
  return { tokenStorage, ...createServerServices(API_URL, tokenStorage) };
}

function createExpiringServices() {
  return createSignedInServices(buildSession({ expiresAt: Date.now() + 30_000 }));
}

function queueResponse(status: number, body: object) {
  fetchMock.mockResolvedValueOnce(new Response(JSON.stringify(body), { status }));
}

function listRequests() {
  return fetchMock.mock.calls.map(([request]) => [
    request.url.replace(API_URL, ''),
    request.headers.get('Authorization'),
  ]);
}

test('sends the session token as a Bearer header', async () => {
  queueResponse(200, PURCHASE_LIST);

  await createSignedInServices().apiClient.listPurchases();

  expect(listRequests()).toEqual([['/purchases', 'Bearer session-token']]);
});

test('sends nothing while signed out', async () => {
  const { apiClient } = createServerServices(API_URL, createMemoryTokenStorage());

  await expect(apiClient.listPurchases()).rejects.toMatchObject({ errorCode: 'unauthorized' });
  expect(fetchMock).not.toHaveBeenCalled();
});

describe('token renewal', () => {
  test('precedes concurrent calls once when the token is about to expire', async () => {
    const { apiClient } = createExpiringServices();
    for (const body of [RENEWED_TOKEN, PURCHASE_LIST, PURCHASE_LIST]) queueResponse(200, body);

    await Promise.all([apiClient.listPurchases(), apiClient.listPurchases()]);

    expect(listRequests()).toEqual([
      ['/auth/refresh', null],
      ['/purchases', 'Bearer renewed-token'],
      ['/purchases', 'Bearer renewed-token'],
    ]);
  });

  test('stores the new token', async () => {
    const { apiClient, tokenStorage } = createExpiringServices();
    for (const body of [RENEWED_TOKEN, PURCHASE_LIST]) queueResponse(200, body);

    await apiClient.listPurchases();

    expect(tokenStorage.readTokens()).toContain('renewed-token');
  });

  test('repeats a call whose token the server finds expired', async () => {
    queueResponse(401, { errorCode: 'session_expired' });
    for (const body of [RENEWED_TOKEN, PURCHASE_LIST]) queueResponse(200, body);

    await expect(createSignedInServices().apiClient.listPurchases()).resolves.toEqual([]);
  });

  test('does not restore a session that the user ended meanwhile', async () => {
    const { apiClient, sessionStore } = createExpiringServices();
    for (const body of [RENEWED_TOKEN, PURCHASE_LIST]) queueResponse(200, body);

    await Promise.all([apiClient.listPurchases(), sessionStore.clearSession()]);

    expect(sessionStore.getSession()).toBeNull();
  });
});

describe.each([
  ['a call', createSignedInServices],
  ['a renewal', createExpiringServices],
])('when %s fails', (_name, createServices) => {
  test('a 401 deletes the tokens', async () => {
    const { apiClient, tokenStorage } = createServices();
    queueResponse(401, { errorCode: 'unauthorized' });

    await expect(apiClient.listPurchases()).rejects.toMatchObject({ errorCode: 'unauthorized' });
    expect(tokenStorage.readTokens()).toBeNull();
  });

  test.each([
    [403, 'purchase_claimed'],
    [429, 'limit'],
    [429, 'burst_limit'],
    [503, 'database_unavailable'],
  ])('a %i rejects with %s and keeps the session', async (status, errorCode) => {
    const { apiClient, sessionStore } = createServices();
    queueResponse(status, { errorCode });

    await expect(apiClient.listPurchases()).rejects.toMatchObject({ errorCode });
    expect(sessionStore.getSession()).not.toBeNull();
  });

  test('a network error rejects as offline and keeps the session', async () => {
    const { apiClient, sessionStore } = createServices();
    fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));

    await expect(apiClient.listPurchases()).rejects.toMatchObject({ errorCode: 'offline' });
    expect(sessionStore.getSession()).not.toBeNull();
  });
});

test('a late 401 for an earlier session keeps the new session', async () => {
  const { apiClient, sessionStore } = createSignedInServices();
  const newSession = buildSession();
  queueResponse(401, { errorCode: 'unauthorized' });

  await Promise.allSettled([apiClient.listPurchases(), sessionStore.saveSession(newSession)]);

  expect(sessionStore.getSession()).toEqual(newSession);
});

test('the error page of a proxy rejects as server_unavailable', async () => {
  fetchMock.mockResolvedValueOnce(new Response('<h1>Bad Gateway</h1>', { status: 502 }));

  await expect(createSignedInServices().apiClient.listPurchases()).rejects.toMatchObject({
    errorCode: 'server_unavailable',
  });
});

test('a call without a response rejects as offline after exactly 8 seconds', async () => {
  fetchMock.mockImplementationOnce(
    ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const handleRejection = jest.fn();
  createSignedInServices().apiClient.listPurchases().catch(handleRejection);

  await jest.advanceTimersByTimeAsync(7999);
  expect(handleRejection).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(handleRejection).toHaveBeenCalledWith(expect.objectContaining({ errorCode: 'offline' }));
});

test.each(['{"userId":', '{"userId":"1"}'])('stored tokens %s count as signed out', (tokens) => {
  const { sessionStore } = createServerServices(API_URL, createMemoryTokenStorage(tokens));

  expect(sessionStore.getSession()).toBeNull();
});
