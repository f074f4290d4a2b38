import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { COVERAGE_LABELS } from '@/text/place';
import type { Place } from '@/types/place';

// Shared elements, so that React skips the badge of a list row whose coverage is unchanged.
const profileBadge = <Badge label={COVERAGE_LABELS.profiled} tone="accent" />;
const assumptionsBadge = <Badge label={COVERAGE_LABELS.unprofiled} />;

export function PlaceBadge({ place }: { place: Place }): ReactElement {
  return place.profile ? profileBadge : assumptionsBadge;
}
