import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { MatchIllustration } from '@/components/twin/MatchIllustration';

import { HubLinks } from './HubLinks';
import { ToolLinks } from './ToolLinks';

export function SuspendedView(): ReactElement {
  return (
    <>
      <EmptyState
        illustration={<MatchIllustration scene="idle" />}
        title="This account cannot take part"
        message="It was suspended from Member Twin after a report. Your kits and calculations are not affected."
      />
      <HubLinks isOptedIn={false} />
      <ToolLinks title="Still yours to use" />
    </>
  );
}
