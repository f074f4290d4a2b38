import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { describeError } from '@/text/errorText';
import { colors } from '@/theme';

import { MatchIllustration } from './MatchIllustration';

const OFFLINE_MESSAGE = 'Member Twin needs a connection. Nothing is waiting to be sent.';

interface RequestStatusCardProps {
  /** Null while the first response is awaited. */
  error: Error | null;
  isRetrying?: boolean;
  onRetry?: () => void;
}

/** Stands in for twin data that is loading or could not be read. */
export function RequestStatusCard({
  error,
  isRetrying,
  onRetry,
}: RequestStatusCardProps): ReactElement {
  const errorText = error && describeError(error);
  useAnnouncement(errorText?.title);

  if (errorText === null) {
    return (
      <EmptyState
        illustration={<MatchIllustration scene="idle" />}
        title="One moment"
        message="Getting the latest from Member Twin."
      >
        <ActivityIndicator aria-label="Loading" color={colors.model} />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      illustration={<MatchIllustration scene="disconnected" />}
      title={errorText.title}
      message={errorText.kind === 'offline' ? OFFLINE_MESSAGE : errorText.message}
    >
      {onRetry && (
        <Button
          variant="secondary"
          icon={RefreshCw}
          label="Try again"
          isLoading={isRetrying}
          onPress={onRetry}
        />
      )}
    </EmptyState>
  );
}
