import House from 'lucide-react-native/icons/house';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmationDialog } from '@/components/ConfirmationDialog';
import { showToast } from '@/components/Toast';
import { playHaptic } from '@/services/haptics';
import { changeHomePlace, useProfile } from '@/store/profileStore';
import type { Place } from '@/types/place';

export function MakeHomeButton({ place }: { place: Place }): ReactElement {
  const { income, currency } = useProfile();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const isConfirmed = useRef(false);

  function openDialog(): void {
    Keyboard.dismiss();
    setIsDialogVisible(true);
  }

  function confirmChange(): void {
    isConfirmed.current = true;
    setIsDialogVisible(false);
  }

  // The change unmounts this component, so it waits until the dialog has closed.
  async function applyConfirmedChange(): Promise<void> {
    if (!isConfirmed.current || !(await changeHomePlace(place.id))) return;
    playHaptic('success');
    showToast({ tone: 'positive', icon: House, title: `${place.name} is now your home` });
  }

  return (
    <>
      <Button variant="secondary" icon={House} label="Make this my home" onPress={openDialog} />
      <ConfirmationDialog
        icon={House}
        title={`Make ${place.name} your home?`}
        message={
          income
            ? `Your income stays in ${currency}, at the same tax rate: edit it in My View if that changes too. Saved decisions stay as they are.`
            : 'My View and every comparison will start from here.'
        }
        confirmLabel="Make it home"
        isVisible={isDialogVisible}
        onConfirm={confirmChange}
        onClose={() => setIsDialogVisible(false)}
        onHidden={() => void applyConfirmedChange()}
      />
    </>
  );
}
