import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

import { RequestStatusCard } from './RequestStatusCard';

interface QueryStatusViewProps {
  queries: Pick<UseQueryResult, 'error' | 'refetch'>[];
}

/** Fills a screen until all of `queries` have data. */
export function QueryStatusView({ queries }: QueryStatusViewProps): ReactElement {
  const failedQueries = queries.filter(({ error }) => error !== null);
  return (
    <Screen>
      <RequestStatusCard
        error={failedQueries.at(0)?.error ?? null}
        onRetry={() => failedQueries.forEach(({ refetch }) => void refetch())}
      />
    </Screen>
  );
}
