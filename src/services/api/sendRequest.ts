import createClient, { type Client } from 'openapi-fetch';

import { ApiError, type ApiErrorCode } from './apiError';
import type { components, paths } from './schema.generated';

export const REQUEST_TIMEOUT_MS = 8000;

export type ApiSchemas = components['schemas'];

interface ApiResult<Data> {
  data?: Data;
  /** Partial because the body of a proxy's error response has no `errorCode`. */
  error?: Partial<ApiSchemas['ErrorResponse']>;
  response: Response;
}

type ApiRequest<Data> = (client: Client<paths>) => Promise<ApiResult<Data>>;

/** Resolves to the response body, or rejects with an ApiError. */
export type SendRequest = <Data>(request: ApiRequest<Data>) => Promise<Data>;

const ERROR_CODE_BY_STATUS: Partial<Record<number, ApiErrorCode>> = {
  401: 'unauthorized',
  429: 'burst_limit',
};

/** Sends `request` once. The timeout also covers reading the response body. */
export async function sendHttpRequest<Data>(
  baseUrl: string,
  request: ApiRequest<Data>,
  sessionToken?: string,
): Promise<Data> {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  const client = createClient<paths>({
    baseUrl,
    signal: abortController.signal,
    headers: sessionToken === undefined ? {} : { Authorization: `Bearer ${sessionToken}` },
  });

  const { data, error, response } = await request(client)
    .catch((cause: unknown) => {
      throw new ApiError('offline', { cause });
    })
    .finally(() => clearTimeout(timer));

  if (response.ok) return data as Data;
  throw new ApiError(
    error?.errorCode ?? ERROR_CODE_BY_STATUS[response.status] ?? 'server_unavailable',
  );
}
