import { useFocusEffect } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useCallback } from 'react';

import { Badge } from '@/components/Badge';
import { RequestStatusCard } from '@/components/twin/RequestStatusCard';
import type { SafetyRequest } from '@/components/twin/safety/SafetyDialog';
import { useHub } from '@/hooks/twin/useTwinQueries';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';
import { ApiError, hasErrorCode } from '@/services/api/apiError';

import { HubLayout } from './HubLayout';
import { MatchView } from './MatchView';
import { OptedOutView } from './OptedOutView';
import { SignedOutView } from './SignedOutView';
import { SuspendedView } from './SuspendedView';
import { ToolLinks } from './ToolLinks';
import { WaitingView } from './WaitingView';

const OFFLINE_ERROR = new ApiError('offline');

const BADGES = {
  offline: <Badge tone="warning" icon={WifiOff} label="Offline" />,
  optional: <Badge label="Optional" />,
  suspended: <Badge tone="negative" label="Suspended" />,
  pending: <Badge tone="model" label="Pending" />,
  active: <Badge tone="positive" label="Active match" />,
};

interface HubViewProps {
  onSafetyRequest: (request: SafetyRequest) => void;
}

/** Selects the hub's state. Each layout has its own key, so that a new state starts at the top. */
export function HubView({ onSafetyRequest }: HubViewProps): ReactElement {
  const isSignedIn = useSession() !== null;
  const isOnline = useIsOnline();
  const { data: hub, error: requestError, isFetching, refetch } = useHub();
  const error = isOnline ? requestError : OFFLINE_ERROR;

  // The server runs matching when a waiting member reads the hub.
  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) void refetch({ cancelRefetch: false });
    }, [isSignedIn, refetch]),
  );

  if (error !== null) {
    return (
      <HubLayout key="error" badge={hasErrorCode(error, 'offline') && BADGES.offline}>
        <RequestStatusCard
          error={error}
          isRetrying={isFetching}
          onRetry={isSignedIn ? () => void refetch() : undefined}
        />
        <ToolLinks title="Still works offline" />
      </HubLayout>
    );
  }
  if (!isSignedIn) {
    return (
      <HubLayout key="signedOut" badge={BADGES.optional}>
        <SignedOutView />
      </HubLayout>
    );
  }
  if (hub === undefined) {
    return (
      <HubLayout key="loading">
        <RequestStatusCard error={null} />
      </HubLayout>
    );
  }
  if (hub.suspended) {
    return (
      <HubLayout key="suspended" badge={BADGES.suspended}>
        <SuspendedView />
      </HubLayout>
    );
  }
  if (!hub.optIn || hub.journeyBand === null) {
    return (
      <HubLayout key="optedOut" badge={BADGES.optional}>
        <OptedOutView />
      </HubLayout>
    );
  }
  if (hub.match === null) {
    return (
      <HubLayout key="waiting">
        <WaitingView journeyBand={hub.journeyBand} hasMatchEnded={hub.lastMatchEndedAt !== null} />
      </HubLayout>
    );
  }
  return (
    <HubLayout key={hub.match.id} badge={BADGES[hub.match.state]}>
      <MatchView
        match={hub.match}
        journeyBand={hub.journeyBand}
        waveQuota={hub.waveQuota}
        onSafetyRequest={onSafetyRequest}
      />
    </HubLayout>
  );
}
