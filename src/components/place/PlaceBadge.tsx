import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { describeCoverage } from '@/text/place';
import type { Place } from '@/types/place';

export function PlaceBadge({ place }: { place: Place }): ReactElement {
  return <Badge label={describeCoverage(place)} tone={place.profile ? 'accent' : 'neutral'} />;
}
