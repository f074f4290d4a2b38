import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { useHub } from '@/hooks/twin/useTwinQueries';
import { useSession } from '@/hooks/useSession';
import type { Kit } from '@/types/kit';

import { OpenRoomDialog } from './OpenRoomDialog';

const BUTTON_BY_ROOM_STATE = {
  unknown: { icon: DoorOpen, label: 'Open room' },
  open: { icon: DoorOpen, label: 'Go to room' },
  closed: { icon: MessagesSquare, label: 'Read room' },
};

/** Opens the Decision Room of `kit` after a confirmation, returns to it, or says why it cannot. */
export function OpenRoomButton({ kit }: { kit: Kit }): ReactElement {
  const navigation = useNavigation();
  const isSignedIn = useSession() !== null;
  const openRoom = useHub().data?.match?.openRoom;
  const [isDialogMounted, setIsDialogMounted] = useState(false);
  const roomId = openRoom?.kitId === kit.id ? openRoom.id : kit.roomId;

  function getRoomState(): keyof typeof BUTTON_BY_ROOM_STATE {
    if (roomId === null) return 'unknown';
    return roomId === openRoom?.id ? 'open' : 'closed';
  }

  function handlePress(): void {
    if (roomId === null || !isSignedIn) setIsDialogMounted(true);
    else navigation.navigate('DecisionRoom', { roomId });
  }

  return (
    <>
      <Button variant="secondary" {...BUTTON_BY_ROOM_STATE[getRoomState()]} onPress={handlePress} />
      {isDialogMounted && <OpenRoomDialog kit={kit} onHidden={() => setIsDialogMounted(false)} />}
    </>
  );
}
