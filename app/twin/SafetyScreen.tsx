import { type ReactElement, useState } from 'react';

import { SafetyDialog, type SafetyRequest } from '@/components/twin/safety/SafetyDialog';
import { SafetyView } from '@/components/twin/safety/SafetyView';
import { TwinStackScreen } from '@/components/twin/TwinStackScreen';

export function SafetyScreen(): ReactElement {
  const [request, setRequest] = useState<SafetyRequest | null>(null);

  return (
    <>
      <TwinStackScreen title="Safety" renderContent={() => <SafetyView onRequest={setRequest} />} />
      {request && <SafetyDialog {...request} onHidden={() => setRequest(null)} />}
    </>
  );
}
