import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { RequestStatusCard } from './RequestStatusCard';
import { Screen } from '../Screen';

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
