import Eraser from 'lucide-react-native/icons/eraser';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useRef } from 'react';

import { AppText } from '@/components/AppText';
import { BulletList } from '@/components/BulletList';
import { ConfirmationDialog } from '@/components/ConfirmationDialog';
import { useHub } from '@/hooks/twin/useTwinQueries';
import { useSession } from '@/hooks/useSession';

const TEXT_BY_REASON = {
  requested: {
    title: 'Clear local data?',
    message: 'This cannot be undone. It signs you out and removes from this phone:',
  },
  deletionUnconfirmed: {
    title: 'Your account may already be deleted',
    message:
      'You were signed out before we could confirm it. To be sure, sign in and delete it again. Clearing this phone now removes:',
  },
};

const REMOVED_ITEMS = [
  'Your income, home and household',
  'Your decisions, drafts and kits',
  'Exported cards and PDFs',
].map((text) => ({ icon: X, text }));

/** The opt-in is stored on the server, so it is unknown while the hub cannot be read. */
function TwinNotice(): ReactElement | null {
  const isSignedIn = useSession() !== null;
  const isOptedIn = useHub().data?.optIn;
  if (!isSignedIn || isOptedIn === false) return null;

  return (
    <AppText variant="small" color="textSecondary">
      {isOptedIn ? 'Member Twin stays on' : 'If Member Twin is on, it stays on'}, so you can still
      be matched. To stop it, first switch it off on the Twin tab.
    </AppText>
  );
}

export type ClearDataReason = keyof typeof TEXT_BY_REASON;

interface ClearDataDialogProps {
  reason: ClearDataReason;
  isVisible: boolean;
  onClose: () => void;
  /** Called once the dialog is gone, because clearing unmounts the screen that presents it. */
  onConfirmed: () => void;
}

export function ClearDataDialog({
  reason,
  isVisible,
  onClose,
  onConfirmed,
}: ClearDataDialogProps): ReactElement {
  const isConfirmedRef = useRef(false);

  function closeDialog(isConfirmed: boolean): void {
    isConfirmedRef.current = isConfirmed;
    onClose();
  }

  function reportConfirmation(): void {
    if (isConfirmedRef.current) onConfirmed();
  }

  return (
    <ConfirmationDialog
      isDestructive
      isVisible={isVisible}
      icon={Eraser}
      {...TEXT_BY_REASON[reason]}
      confirmLabel="Clear data"
      onConfirm={() => closeDialog(true)}
      onClose={() => closeDialog(false)}
      onHidden={reportConfirmation}
    >
      <BulletList items={REMOVED_ITEMS} iconColor="negative" color="textPrimary" />
      {reason === 'requested' && (
        <>
          <AppText variant="small" color="textSecondary">
            A kit can be restored after you sign in, but not its figures, notes or plan.
          </AppText>
          <TwinNotice />
        </>
      )}
    </ConfirmationDialog>
  );
}
