import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { createBaseline } from '@/calculations/baseline';
import { calculateAnnualPay } from '@/calculations/job';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { getPlace } from '@/data/places';
import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/store/profileStore';
import type { Baseline } from '@/types/baseline';
import { isDeepEqual } from '@/utils/isDeepEqual';

interface BaselineNoticeProps {
  baseline: Baseline;
  onUpdate: (baseline: Baseline) => void;
}

/**
 * Appears when the profile differs from an offer's `baseline`. The offer's assumed prices are
 * relative to its home, so it can take the current baseline only while the home is the same.
 */
export function BaselineNotice({ baseline, onUpdate }: BaselineNoticeProps): ReactElement | null {
  const formatter = useFormatter();
  const currentBaseline = createBaseline(useProfile());
  if (currentBaseline === null || isDeepEqual(currentBaseline, baseline)) return null;

  const { job, currency, homePlaceId } = baseline;
  const annualPay = formatter.formatWholeMoney(
    calculateAnnualPay(job.pay, job.weeklyHours),
    currency,
  );

  return (
    <Banner
      tone="info"
      icon={Clock}
      title="Your details have changed"
      message={`This offer is still measured against your earlier ones: ${annualPay} a year in ${getPlace(homePlaceId).name}.`}
    >
      {currentBaseline.homePlaceId === homePlaceId && (
        <Button
          variant="secondary"
          label="Use my current details"
          onPress={() => onUpdate(currentBaseline)}
        />
      )}
    </Banner>
  );
}
