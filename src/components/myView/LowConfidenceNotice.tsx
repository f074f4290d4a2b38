import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { getBounds } from '@/calculations/estimate';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import type { IncomeOverview } from '@/types/incomeOverview';

const WIDE_POSITION_RANGE_POINTS = 40;

interface LowConfidenceNoticeProps {
  overview: IncomeOverview;
  onEditAssumptions: () => void;
}

export function LowConfidenceNotice({
  overview,
  onEditAssumptions,
}: LowConfidenceNoticeProps): ReactElement {
  const { place } = overview.home;
  const { min, max } = getBounds(overview.localPercentile);
  const isRangeWide = max - min > WIDE_POSITION_RANGE_POINTS;
  const cause = place.profile
    ? `Median pay in ${place.name} is modelled, not measured.`
    : `${place.name} has no verified data, so these ranges rest on assumptions.`;
  const advice = isRangeWide
    ? 'Know what people typically earn there? That narrows your local position.'
    : 'Real pay and prices may be quite different.';

  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title="Treat these as rough figures"
      message={`${cause} ${advice}`}
    >
      {isRangeWide && (
        <Button variant="secondary" label="Enter typical local pay" onPress={onEditAssumptions} />
      )}
    </Banner>
  );
}
