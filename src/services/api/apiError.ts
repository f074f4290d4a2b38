import type { components } from './schema.generated';

/**
 * The server's error codes, and two that the app assigns: `offline` when no response arrives in
 * time, and `server_unavailable` for an error response without a code, such as a proxy's 502.
 */
export type ApiErrorCode = components['schemas']['ErrorCode'] | 'offline' | 'server_unavailable';

export class ApiError extends Error {
  readonly errorCode: ApiErrorCode;

  constructor(errorCode: ApiErrorCode, options?: ErrorOptions) {
    super(`API request failed with errorCode=${errorCode}`, options);
    this.name = 'ApiError';
    this.errorCode = errorCode;
  }
}

export function hasErrorCode(error: unknown, ...errorCodes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && errorCodes.includes(error.errorCode);
}
