import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { useHub } from '@/hooks/twin/useTwinQueries';
import type { Kit } from '@/types/kit';

import { OpenRoomDialog } from './OpenRoomDialog';

/** Opens the Decision Room of `kit` after a confirmation, returns to it, or says why it cannot. */
export function OpenRoomButton({ kit }: { kit: Kit }): ReactElement {
  const navigation = useNavigation();
  const openRoom = useHub().data?.match?.openRoom;
  const [isDialogMounted, setIsDialogMounted] = useState(false);
  const roomId = openRoom?.kitId === kit.id ? openRoom.id : null;

  function handlePress(): void {
    if (roomId === null) setIsDialogMounted(true);
    else navigation.navigate('DecisionRoom', { roomId });
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={DoorOpen}
        label={roomId === null ? 'Open room' : 'Go to room'}
        onPress={handlePress}
      />
      {isDialogMounted && <OpenRoomDialog kit={kit} onHidden={() => setIsDialogMounted(false)} />}
    </>
  );
}
