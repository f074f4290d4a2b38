import Ban from 'lucide-react-native/icons/ban';
import LogOut from 'lucide-react-native/icons/log-out';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import type { ReactElement } from 'react';

import { ReportSheet } from './ReportSheet';
import { TwinChangeDialog } from '../TwinChangeDialog';

export type SafetyAction = 'leave' | 'block' | 'report' | 'withdraw';

/** Keeps the ID of the match on screen, so that a newer match cannot become the target. */
export interface SafetyRequest {
  action: SafetyAction;
  matchId: string;
}

interface SafetyDialogProps extends SafetyRequest {
  onHidden: () => void;
}

export function SafetyDialog({ action, matchId, onHidden }: SafetyDialogProps): ReactElement {
  switch (action) {
    case 'report':
      return <ReportSheet matchId={matchId} onHidden={onHidden} />;
    case 'leave':
      return (
        <TwinChangeDialog
          icon={LogOut}
          title="Leave this match?"
          message="The thread and any open room close for both of you. Your twin is not told why, and you can be matched with someone new."
          confirmLabel="Leave match"
          successTitle="You left the match"
          sendChange={(apiClient) => apiClient.leaveMatch(matchId)}
          onHidden={onHidden}
        />
      );
    case 'block':
      return (
        <TwinChangeDialog
          icon={Ban}
          title="Block this member?"
          message="Any match between you ends, and you are never matched again. They are not told. This cannot be undone."
          confirmLabel="Block member"
          successTitle="Member blocked"
          sendChange={(apiClient) => apiClient.blockTwin(matchId)}
          onHidden={onHidden}
        />
      );
    case 'withdraw':
      return (
        <TwinChangeDialog
          icon={ToggleLeft}
          title="Withdraw from Member Twin?"
          message="Your match ends, with its thread and any open room. Your journey is erased, and nobody can be matched with you."
          confirmLabel="Withdraw"
          sendChange={(apiClient) => apiClient.optOut()}
          onHidden={onHidden}
        />
      );
  }
}
