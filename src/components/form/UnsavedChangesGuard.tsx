import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  canSave?: boolean;
  /** Resolves to false when the write failed. */
  onSave?: () => Promise<boolean>;
  onDiscard?: () => void;
}

/** Asks whether to save or discard changes before the screen is removed. */
export function UnsavedChangesGuard({
  hasChanges,
  canSave = false,
  onSave,
  onDiscard,
}: UnsavedChangesGuardProps): ReactElement {
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);
  const blockedAction = useRef<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    blockedAction.current = data.action;
    setIsVisible(true);
  });

  function cancelNavigation(): void {
    blockedAction.current = null;
    setIsVisible(false);
  }

  function resumeNavigation(): void {
    if (blockedAction.current) navigation.dispatch(blockedAction.current);
  }

  async function saveChanges(): Promise<void> {
    if (await onSave?.()) setIsVisible(false);
    else cancelNavigation();
  }

  function discardChanges(): void {
    onDiscard?.();
    setIsVisible(false);
  }

  return (
    <BottomSheet
      title={canSave ? 'Save your changes?' : 'Leave without saving?'}
      isVisible={isVisible}
      onClose={cancelNavigation}
      onHidden={resumeNavigation}
    >
      <AppText color="textSecondary">
        {canSave
          ? 'What you changed here is not saved yet.'
          : 'A field is empty or needs a correction, so your changes cannot be saved yet.'}
      </AppText>
      {canSave && <Button label="Save and leave" onPress={() => void saveChanges()} />}
      <Button variant="secondary" label="Keep editing" onPress={cancelNavigation} />
      <Button
        variant="destructiveOutline"
        label="Discard changes"
        haptic="warning"
        onPress={discardChanges}
      />
    </BottomSheet>
  );
}
