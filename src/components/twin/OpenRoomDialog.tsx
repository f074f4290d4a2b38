import { useNavigation } from '@react-navigation/native';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import DoorOpen from 'lucide-react-native/icons/door-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactElement, useState } from 'react';

import { BulletList } from '@/components/BulletList';
import { ConfirmationDialog } from '@/components/ConfirmationDialog';
import { ErrorBanner } from '@/components/ErrorNotice';
import { useOpenRoom } from '@/hooks/twin/useTwinMutations';
import { useHub } from '@/hooks/twin/useTwinQueries';
import { useSession } from '@/hooks/useSession';
import { findRoomRefusal } from '@/text/twin/roomRefusal';
import type { Kit } from '@/types/kit';

const ROOM_POINTS = [
  { icon: LockKeyhole, text: 'Your pay, hours and kit are not shared' },
  { icon: ListChecks, text: 'You send fixed prompts. Replies are free, but not guaranteed' },
  { icon: DoorClosed, text: 'Either of you can close it, and it ends with the match' },
];

interface OpenRoomDialogProps {
  kit: Kit;
  onHidden: () => void;
}

export function OpenRoomDialog({ kit, onHidden }: OpenRoomDialogProps): ReactElement {
  const navigation = useNavigation();
  const isSignedIn = useSession() !== null;
  const hub = useHub().data;
  const opening = useOpenRoom(kit.id);
  // Read once: opening the room uses the kit while this dialog is still visible.
  const [refusal] = useState(() => findRoomRefusal(kit, isSignedIn, hub));
  const [closeReason, setCloseReason] = useState<'done' | 'showHub' | null>(null);

  const modalProps = {
    isVisible: closeReason === null,
    onClose: () => setCloseReason('done'),
    onHidden(): void {
      onHidden();
      if (opening.isSuccess) navigation.navigate('DecisionRoom', { roomId: opening.data.id });
      if (closeReason === 'showHub') navigation.navigate('Tabs', { screen: 'Twin' }, { pop: true });
    },
  };

  if (refusal !== null) {
    return (
      <ConfirmationDialog
        {...modalProps}
        {...refusal}
        icon={DoorClosed}
        cancelLabel="Close"
        confirmLabel="Go to Member Twin"
        onConfirm={() => setCloseReason('showHub')}
      />
    );
  }

  return (
    <ConfirmationDialog
      {...modalProps}
      icon={DoorOpen}
      title="Open this kit’s only room?"
      message="It opens with your current twin. Once closed, it cannot be opened again."
      confirmLabel="Open the room"
      isLoading={opening.isPending}
      onConfirm={() => opening.mutate(undefined, { onSuccess: modalProps.onClose })}
    >
      {opening.isError ? (
        <ErrorBanner error={opening.error} />
      ) : (
        <BulletList items={ROOM_POINTS} iconColor="accent" />
      )}
    </ConfirmationDialog>
  );
}
