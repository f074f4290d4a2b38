import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { RowCard } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { QueryStatusView } from '@/components/twin/QueryStatusView';
import { useRecentMatches } from '@/hooks/twin/useTwinQueries';

import { EndedMatchCard } from './EndedMatchCard';
import type { SafetyRequest } from './SafetyDialog';

interface SafetyViewProps {
  onRequest: (request: SafetyRequest) => void;
}

export function SafetyView({ onRequest }: SafetyViewProps): ReactElement {
  const matchesQuery = useRecentMatches();
  if (!matchesQuery.isSuccess) return <QueryStatusView queries={[matchesQuery]} />;

  const currentMatch = matchesQuery.data.find(({ state }) => state !== 'ended');
  const endedMatches = matchesQuery.data.filter(({ state }) => state === 'ended');

  return (
    <Screen>
      <Banner
        tone="positive"
        icon={ShieldCheck}
        title="You are always in control"
        message="Each action works at once. The other member learns only that a match ended, never why."
      />
      {currentMatch && (
        <Section title="Your current match">
          <RowCard>
            <ListRow
              icon={LogOut}
              label="Leave"
              caption="End this match and stay open to a new one."
              onPress={() => onRequest({ action: 'leave', matchId: currentMatch.id })}
            />
            <ListRow
              isDestructive
              icon={Ban}
              label="Block"
              caption="End it and never be matched again."
              onPress={() => onRequest({ action: 'block', matchId: currentMatch.id })}
            />
            <ListRow
              isDestructive
              icon={Flag}
              label="Report"
              caption="Tell us that something is wrong."
              value={currentMatch.reportedByYou ? 'Sent' : undefined}
              onPress={() => onRequest({ action: 'report', matchId: currentMatch.id })}
            />
          </RowCard>
        </Section>
      )}
      <Section title="Recent matches">
        {endedMatches.map((match) => (
          <EndedMatchCard
            key={match.id}
            match={match}
            onAction={(action) => onRequest({ action, matchId: match.id })}
          />
        ))}
        {endedMatches.length === 0 && (
          <Card>
            <AppText variant="small" color="textSecondary">
              No earlier matches. One that ends is listed here, so you can still block or report.
            </AppText>
          </Card>
        )}
      </Section>
    </Screen>
  );
}
