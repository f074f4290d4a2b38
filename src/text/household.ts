import type { Household } from '@/types/profile';

import { formatCount } from './count';

/** Returns "2 adults and 1 child". */
export function describeHousehold({ adults, children }: Household): string {
  const adultCount = formatCount(adults, 'adult');
  return children === 0
    ? adultCount
    : `${adultCount} and ${formatCount(children, 'child', 'children')}`;
}
