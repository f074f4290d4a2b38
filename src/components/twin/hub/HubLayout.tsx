import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Screen } from '@/components/Screen';
import { SplitRow } from '@/components/SplitRow';

interface HubLayoutProps {
  badge?: ReactNode;
  children: ReactNode;
}

export function HubLayout({ badge, children }: HubLayoutProps): ReactElement {
  return (
    <Screen>
      <SplitRow>
        <AppText role="heading" variant="title">
          Member Twin
        </AppText>
        {badge}
      </SplitRow>
      {children}
    </Screen>
  );
}
