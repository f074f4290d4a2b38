import type { LucideIcon } from 'lucide-react-native';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Equal from 'lucide-react-native/icons/equal';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import {
  DIRECTION_TONES,
  type EstimateDirection,
  getEstimateDirection,
} from '@/text/estimateDirection';
import type { Estimate } from '@/types/estimate';

const ICONS: Record<EstimateDirection, LucideIcon> = {
  increase: ArrowUpRight,
  decrease: ArrowDownRight,
  unchanged: Equal,
  uncertain: ArrowUpDown,
};

/** A badge for a fractional `change` in which an increase is a gain. */
export function ChangeBadge({ change, label }: { change: Estimate; label: string }): ReactElement {
  const direction = getEstimateDirection(change);
  return <Badge label={label} tone={DIRECTION_TONES[direction]} icon={ICONS[direction]} />;
}
