import { type ReactElement, useState } from 'react';

import { HubView } from '@/components/twin/hub/HubView';
import { SafetyDialog, type SafetyRequest } from '@/components/twin/safety/SafetyDialog';

export function TwinScreen(): ReactElement {
  // The dialog is outside HubView, whose content is replaced when the match ends.
  const [safetyRequest, setSafetyRequest] = useState<SafetyRequest | null>(null);

  return (
    <>
      <HubView onSafetyRequest={setSafetyRequest} />
      {safetyRequest && <SafetyDialog {...safetyRequest} onHidden={() => setSafetyRequest(null)} />}
    </>
  );
}
