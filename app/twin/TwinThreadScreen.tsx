import type { ReactElement } from 'react';

import { MatchEndedView } from '@/components/twin/conversation/MatchEndedView';
import { ThreadView } from '@/components/twin/conversation/ThreadView';
import { TwinStackScreen } from '@/components/twin/TwinStackScreen';
import type { Hub } from '@/services/api/twinTypes';

function renderThread({ match, journeyBand }: Hub): ReactElement {
  // Only an active match has `twinJourneyBand`. A pending one has replaced this thread's match.
  if (!match?.twinJourneyBand || !journeyBand) return <MatchEndedView />;
  return <ThreadView match={match} journeys={{ you: journeyBand, twin: match.twinJourneyBand }} />;
}

export function TwinThreadScreen(): ReactElement {
  return <TwinStackScreen title="Your twin" hasSafetyButton renderContent={renderThread} />;
}
