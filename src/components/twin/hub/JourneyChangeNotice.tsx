import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { NoticeLink } from '@/components/twin/NoticeLink';
import { useProfileJourney } from '@/hooks/twin/useProfileJourney';
import type { JourneyBand } from '@/services/api/twinTypes';

/** Offers an update when the profile no longer gives `sharedBand`. Nothing is sent unasked. */
export function JourneyChangeNotice({
  sharedBand,
}: {
  sharedBand: JourneyBand;
}): ReactElement | null {
  const navigation = useNavigation();
  const { incomeBand, region } = useProfileJourney() ?? sharedBand;
  if (incomeBand === sharedBand.incomeBand && region === sharedBand.region) return null;

  return (
    <NoticeLink
      tone="info"
      icon={RefreshCw}
      title="Your journey has changed"
      message="The earlier one is used until you update it."
      onPress={() => navigation.navigate('TwinOptIn')}
    />
  );
}
