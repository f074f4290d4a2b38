import Ban from 'lucide-react-native/icons/ban';
import LogOut from 'lucide-react-native/icons/log-out';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import type { ReactElement } from 'react';

import { TwinChangeDialog } from '@/components/twin/TwinChangeDialog';
import type { ApiClient } from '@/services/api/apiClient';

import { ReportSheet } from './ReportSheet';

const CONFIRMATIONS = {
  leave: {
    icon: LogOut,
    title: 'Leave this match?',
    message:
      'The thread and any open room close for both of you. Your twin is not told why, and you can be matched with someone new.',
    confirmLabel: 'Leave match',
    successTitle: 'You left the match',
    sendChange: (apiClient: ApiClient, matchId: string) => apiClient.leaveMatch(matchId),
  },
  block: {
    icon: Ban,
    title: 'Block this member?',
    message:
      'Any match between you ends, and you are never matched again. They are not told. This cannot be undone.',
    confirmLabel: 'Block member',
    successTitle: 'Member blocked',
    sendChange: (apiClient: ApiClient, matchId: string) => apiClient.blockTwin(matchId),
  },
  withdraw: {
    icon: ToggleLeft,
    title: 'Withdraw from Member Twin?',
    message:
      'Your match ends, with its thread and any open room. Your journey is erased, and nobody can be matched with you.',
    confirmLabel: 'Withdraw',
    sendChange: (apiClient: ApiClient) => apiClient.optOut(),
  },
};

export type SafetyAction = keyof typeof CONFIRMATIONS | 'report';

/** Keeps the ID of the match on screen, so that a newer match cannot become the target. */
export interface SafetyRequest {
  action: SafetyAction;
  matchId: string;
}

interface SafetyDialogProps extends SafetyRequest {
  onHidden: () => void;
}

export function SafetyDialog({ action, matchId, onHidden }: SafetyDialogProps): ReactElement {
  if (action === 'report') return <ReportSheet matchId={matchId} onHidden={onHidden} />;

  const { sendChange, ...dialogProps } = CONFIRMATIONS[action];
  return (
    <TwinChangeDialog
      {...dialogProps}
      sendChange={(apiClient) => sendChange(apiClient, matchId)}
      onHidden={onHidden}
    />
  );
}
