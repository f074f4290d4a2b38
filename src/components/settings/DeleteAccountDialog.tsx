import { useMutation } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { BulletList } from '@/components/BulletList';
import { ConfirmationDialog } from '@/components/ConfirmationDialog';
import { TextField } from '@/components/TextField';
import { useServices } from '@/providers/servicesContext';
import { hasErrorCode } from '@/services/api/apiError';
import type { ApiSchemas } from '@/services/api/sendRequest';
import { describeError } from '@/text/errorText';
import { fonts } from '@/theme';

const CONFIRMATION_WORD = 'DELETE';

const REMOVED_ITEMS = [
  'Your account, matches and messages',
  'Your kits, which cannot be restored',
  'Everything saved on this phone',
].map((text) => ({ icon: X, text }));

/** `onDeleted` and `onUnauthorized` are called once the dialog is gone. */
interface DeleteAccountDialogProps {
  isVisible: boolean;
  onClose: () => void;
  onDeleted: (response: ApiSchemas['AccountDeletionResponse']) => void;
  /** A 401 can mean that an earlier deletion succeeded and its response was lost. */
  onUnauthorized: () => void;
}

export function DeleteAccountDialog({
  isVisible,
  onClose,
  onDeleted,
  onUnauthorized,
}: DeleteAccountDialogProps): ReactElement {
  const { apiClient } = useServices();
  const [typedText, setTypedText] = useState('');
  const deletion = useMutation({
    mutationFn: () => apiClient.deleteAccount(),
    onSettled(_response, error) {
      if (error === null || hasErrorCode(error, 'unauthorized')) onClose();
    },
  });

  function deleteAccount(): void {
    Keyboard.dismiss();
    deletion.mutate();
  }

  function cancelDeletion(): void {
    if (!deletion.isPending) onClose();
  }

  function reportOutcome(): void {
    if (deletion.isSuccess) onDeleted(deletion.data);
    if (hasErrorCode(deletion.error, 'unauthorized')) onUnauthorized();
    deletion.reset();
    setTypedText('');
  }

  return (
    <ConfirmationDialog
      isDestructive
      isVisible={isVisible}
      icon={Trash2}
      title="Delete your account?"
      message="This cannot be undone. It removes:"
      confirmLabel="Delete for good"
      isConfirmDisabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
      isLoading={deletion.isPending || deletion.isSuccess}
      onConfirm={deleteAccount}
      onClose={cancelDeletion}
      onHidden={reportOutcome}
    >
      <BulletList items={REMOVED_ITEMS} iconColor="negative" color="textPrimary" />
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        error={
          deletion.isError
            ? `${describeError(deletion.error).title}. Nothing was removed from this phone.`
            : undefined
        }
        style={styles.input}
      />
    </ConfirmationDialog>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fonts.semibold, letterSpacing: 1.5 },
});
