import { QueryClient } from '@tanstack/react-query';

/** With `networkMode: 'always'`, a call made offline fails at once instead of being queued. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
}
