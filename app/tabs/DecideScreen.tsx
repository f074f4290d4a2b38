import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ToolCards } from '@/components/decide/ToolCards';
import { Screen } from '@/components/Screen';

export function DecideScreen(): ReactElement {
  return (
    <Screen>
      <AppText role="heading" variant="title">
        Decide
      </AppText>
      <ToolCards />
    </Screen>
  );
}
