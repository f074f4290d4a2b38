import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ConfidenceBadge } from '@/components/ConfidenceBadge';
import { SplitRow } from '@/components/SplitRow';
import type { HomeModel } from '@/types/incomeOverview';

export function HomeSummary({ home }: { home: HomeModel }): ReactElement {
  return (
    <View>
      <SplitRow>
        <AppText role="heading" variant="subheading">
          {home.place.name}
        </AppText>
        <ConfidenceBadge confidence={home.confidence} />
      </SplitRow>
      <AppText variant="caption" color="textMuted">
        Data year {home.dataYear}
        {home.place.profile === null && ' · no verified data'}
      </AppText>
    </View>
  );
}
