import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { MatchIllustration } from '@/components/twin/MatchIllustration';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const TITLE = 'This match has ended';

export function MatchEndedView(): ReactElement {
  const navigation = useNavigation();
  useAnnouncement(TITLE);

  return (
    <Screen>
      <EmptyState
        illustration={<MatchIllustration scene="idle" />}
        title={TITLE}
        message="Neither of you can read its thread or rooms any more. You can still block or report from Safety."
      >
        <Button
          label="Back to Member Twin"
          onPress={() => navigation.navigate('Tabs', { screen: 'Twin' }, { pop: true })}
        />
      </EmptyState>
    </Screen>
  );
}
