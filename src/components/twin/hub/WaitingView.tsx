import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { showErrorToast } from '@/components/ErrorNotice';
import { InfoCallout } from '@/components/InfoCallout';
import { Section } from '@/components/Section';
import { JourneySummary } from '@/components/twin/JourneySummary';
import { MatchIllustration } from '@/components/twin/MatchIllustration';
import { useTwinMutation } from '@/hooks/twin/useTwinMutations';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { JourneyBand } from '@/services/api/twinTypes';

import { HubLinks } from './HubLinks';
import { JourneyChangeNotice } from './JourneyChangeNotice';
import { OptInSwitch } from './OptInSwitch';

const TITLE = 'No eligible member yet';

interface WaitingViewProps {
  journeyBand: JourneyBand;
  hasMatchEnded: boolean;
}

export function WaitingView({ journeyBand, hasMatchEnded }: WaitingViewProps): ReactElement {
  const withdrawal = useTwinMutation((apiClient) => apiClient.optOut());
  useAnnouncement(hasMatchEnded ? null : TITLE);

  return (
    <>
      {hasMatchEnded && (
        <Banner
          isAlert
          tone="info"
          icon={Unlink}
          title="Your last match has ended"
          message="You are still taking part, so your next twin will appear here."
        />
      )}
      <JourneyChangeNotice sharedBand={journeyBand} />
      <OptInSwitch
        isOn
        isDisabled={withdrawal.isPending}
        onChange={() => withdrawal.mutateAsync().catch(showErrorToast)}
      />
      <EmptyState
        tone="model"
        illustration={<MatchIllustration scene="waiting" />}
        title={TITLE}
        message="A match takes two eligible people who have both signed in and opted in."
      >
        <InfoCallout
          tone="model"
          title="Why it matters"
          message="Every twin is a real person. We never invent a member to fill this space."
        />
      </EmptyState>
      <Section title="The journey a twin would see">
        <JourneySummary {...journeyBand} />
      </Section>
      <HubLinks isOptedIn />
    </>
  );
}
