import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import Eraser from 'lucide-react-native/icons/eraser';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmationDialog } from '@/components/ConfirmationDialog';
import { FieldError } from '@/components/Field';
import { InfoCallout } from '@/components/InfoCallout';
import { eraseUnreadableData, loadStoredData } from '@/store/localData';

import { FailureLayout } from './FailureLayout';

const EXPLANATIONS = {
  unreadable: {
    icon: DatabaseZap,
    title: 'Your saved data could not be read',
    message: 'Part of it seems to be damaged. Try again, or restart your phone first.',
  },
  newer: {
    icon: CircleArrowUp,
    title: 'Update Wagedial to open your data',
    message: 'It was saved by a newer version of the app. Install the latest one from the store.',
  },
};

export function RecoveryScreen({
  loadStatus,
}: {
  loadStatus: keyof typeof EXPLANATIONS;
}): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  // Success unmounts this screen, so each message shows only after a failure.
  async function retryLoad(): Promise<void> {
    await loadStoredData();
    setErrorMessage('It still cannot be opened.');
  }

  function eraseData(): void {
    setIsConfirming(false);
    eraseUnreadableData().catch(() =>
      setErrorMessage('It could not be erased. Restart your phone and try again.'),
    );
  }

  return (
    <FailureLayout {...EXPLANATIONS[loadStatus]}>
      <InfoCallout
        tone="warning"
        title="Nothing was changed"
        message="Your data stays exactly as it is unless you choose to erase it."
      />
      {errorMessage !== null && <FieldError message={errorMessage} />}
      <Button label="Try again" icon={RefreshCw} onPress={() => void retryLoad()} />
      <Button
        variant="destructiveOutline"
        label="Erase what cannot be read"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationDialog
        isVisible={isConfirming}
        isDestructive
        icon={Eraser}
        title="Erase unreadable data?"
        message="This cannot be undone. The unreadable part may hold your profile, all your decisions or your kit notes. A kit can be restored, but not its figures, notes or plan."
        confirmLabel="Erase"
        onConfirm={eraseData}
        onClose={() => setIsConfirming(false)}
      />
    </FailureLayout>
  );
}
