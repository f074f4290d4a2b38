import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';

import { ConfirmationDialog } from '@/components/ConfirmationDialog';
import { ErrorBanner } from '@/components/ErrorNotice';
import { showToast } from '@/components/Toast';
import { useTwinMutation } from '@/hooks/twin/useTwinMutations';
import type { ApiClient } from '@/services/api/apiClient';

interface TwinChangeDialogProps {
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  /** The toast after the change, where the screen alone does not make it clear. */
  successTitle?: string;
  sendChange: (apiClient: ApiClient) => Promise<unknown>;
  onHidden: () => void;
}

/** Confirms and sends a change that cannot be undone. It opens when it is mounted. */
export function TwinChangeDialog({
  successTitle,
  sendChange,
  ...dialogProps
}: TwinChangeDialogProps): ReactElement {
  const [isVisible, setIsVisible] = useState(true);
  const { mutate, isPending, error } = useTwinMutation(sendChange);

  function handleSuccess(): void {
    setIsVisible(false);
    if (successTitle) showToast({ tone: 'positive', icon: CircleCheck, title: successTitle });
  }

  return (
    <ConfirmationDialog
      {...dialogProps}
      isDestructive
      isVisible={isVisible}
      isLoading={isPending}
      onConfirm={() => mutate(undefined, { onSuccess: handleSuccess })}
      onClose={() => setIsVisible(false)}
    >
      {error && <ErrorBanner error={error} />}
    </ConfirmationDialog>
  );
}
