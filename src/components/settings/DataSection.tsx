import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eraser from 'lucide-react-native/icons/eraser';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';

import { ListRow } from '@/components/ListRow';
import { RowCard } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { showToast } from '@/components/Toast';
import { useSession } from '@/hooks/useSession';
import { useServices } from '@/providers/servicesContext';
import { clearLocalData } from '@/services/accountActions';
import type { ApiSchemas } from '@/services/api/sendRequest';

import { ClearDataDialog, type ClearDataReason } from './ClearDataDialog';
import { DeleteAccountDialog } from './DeleteAccountDialog';

const INSTRUCTION_DURATION_MS = 15_000;

function showDeletionToast(needsManualAppleRevocation: boolean): void {
  const notice = { tone: 'positive', icon: CircleCheck, title: 'Your account is deleted' } as const;
  if (needsManualAppleRevocation) {
    const message =
      'To finish, remove Wagedial under Sign in with Apple in your Apple Account settings.';
    showToast({ ...notice, message }, INSTRUCTION_DURATION_MS);
  } else {
    showToast(notice);
  }
}

function showClearFailureToast(): void {
  showToast({
    tone: 'negative',
    icon: TriangleAlert,
    title: 'Some data is still on this phone',
    message: 'Restart your phone, then choose Clear local data again.',
  });
}

export function DataSection(): ReactElement {
  const services = useServices();
  const isSignedIn = useSession() !== null;
  const [visibleDialog, setVisibleDialog] = useState<'clearData' | 'deleteAccount' | null>(null);
  const [clearReason, setClearReason] = useState<ClearDataReason>('requested');
  const { mutate: clearData, isPending: isClearing } = useMutation({
    mutationFn: () => clearLocalData(services),
    onError: showClearFailureToast,
  });

  function openClearDialog(reason: ClearDataReason): void {
    setClearReason(reason);
    setVisibleDialog('clearData');
  }

  function completeDeletion(response: ApiSchemas['AccountDeletionResponse']): void {
    showDeletionToast(response.needsManualAppleRevocation);
    clearData();
  }

  return (
    <Section title="Your data">
      <RowCard tone="negative">
        <ListRow
          isDestructive
          icon={Eraser}
          label="Clear local data"
          isLoading={isClearing}
          onPress={() => openClearDialog('requested')}
        />
        {isSignedIn && (
          <ListRow
            isDestructive
            icon={Trash2}
            label="Delete account"
            onPress={() => setVisibleDialog('deleteAccount')}
          />
        )}
      </RowCard>
      <ClearDataDialog
        reason={clearReason}
        isVisible={visibleDialog === 'clearData'}
        onClose={() => setVisibleDialog(null)}
        onConfirmed={clearData}
      />
      <DeleteAccountDialog
        isVisible={visibleDialog === 'deleteAccount'}
        onClose={() => setVisibleDialog(null)}
        onDeleted={completeDeletion}
        onUnauthorized={() => openClearDialog('deletionUnconfirmed')}
      />
    </Section>
  );
}
