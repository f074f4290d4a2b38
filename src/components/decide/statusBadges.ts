import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ComponentProps } from 'react';

import type { Badge } from '@/components/Badge';
import type { DecisionStatus } from '@/types/decision';

export const STATUS_BADGES: Record<DecisionStatus, ComponentProps<typeof Badge>> = {
  draft: { label: 'Draft' },
  saved: { label: 'Saved', tone: 'info' },
  purchasePending: { label: 'Purchase pending', tone: 'warning', icon: Clock },
  kitPurchased: { label: 'Kit purchased', tone: 'accent', icon: Check },
  archived: { label: 'Archived', icon: Archive },
};
