import type { ReactElement } from 'react';

import { OptInForm } from '@/components/twin/OptInForm';
import { TwinStackScreen } from '@/components/twin/TwinStackScreen';

export function TwinOptInScreen(): ReactElement {
  return (
    <TwinStackScreen
      title="Your journey"
      renderContent={(hub) => <OptInForm sharedBand={hub.journeyBand} />}
    />
  );
}
