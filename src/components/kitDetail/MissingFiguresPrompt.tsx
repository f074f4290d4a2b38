import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DialIcon } from '@/components/artwork/DialIcon';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { InfoCallout } from '@/components/InfoCallout';

export function MissingFiguresPrompt({ decisionId }: { decisionId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      tone="accent"
      illustration={<DialIcon size={96} />}
      title="Your kit is back"
      message="Enter today’s pay and the offer again to see your threshold, scenarios and questions. There is nothing more to pay."
    >
      <InfoCallout
        title="Why again?"
        message="Your figures, notes and plan never leave your phone, so only the purchase could be restored."
      />
      <Button
        label="Enter the figures"
        onPress={() => navigation.navigate('RaiseTest', { decisionId }, { pop: true })}
      />
    </EmptyState>
  );
}
