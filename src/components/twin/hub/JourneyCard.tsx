import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { showErrorToast } from '@/components/ErrorNotice';
import { JourneyComparison, type Journeys } from '@/components/twin/JourneyComparison';
import { useTwinMutation } from '@/hooks/twin/useTwinMutations';

interface JourneyCardProps {
  journeys: Journeys;
  areCompared: boolean;
}

export function JourneyCard({ journeys, areCompared }: JourneyCardProps): ReactElement {
  const comparison = useTwinMutation((apiClient) => apiClient.compareJourneys());
  if (areCompared) return <JourneyComparison title="Compare journeys" journeys={journeys} />;

  return (
    <Card>
      <View>
        <AppText role="heading" variant="subheading">
          How close are your paths?
        </AppText>
        <AppText variant="small" color="textSecondary">
          You both see each other’s income band, region and career stage, here and in your thread.
        </AppText>
      </View>
      <Button
        variant="secondary"
        icon={Route}
        label="Compare journeys"
        isLoading={comparison.isPending}
        onPress={() => comparison.mutateAsync().catch(showErrorToast)}
      />
    </Card>
  );
}
