import { calculatePositionBands, calculateRaiseBands } from '@/calculations/shareBands';
import { useAreAmountsHidden } from '@/store/preferencesStore';
import { useProfile } from '@/store/profileStore';
import { describePositionBands, describeRaiseBands, type ShareCardText } from '@/text/shareCard';
import type { ShareSubject } from '@/types/navigation';

import { useFormatter } from './useFormatter';

export function useShareCardText(subject: ShareSubject): ShareCardText {
  const profile = useProfile();
  const formatter = useFormatter();
  const areAmountsHidden = useAreAmountsHidden();

  if (subject.kind === 'raise') return describeRaiseBands(calculateRaiseBands(subject), formatter);
  if (profile.income === null) throw new Error('subject.kind=position requires profile.income');
  return describePositionBands(
    calculatePositionBands(profile, profile.income),
    formatter,
    areAmountsHidden,
  );
}
