import DoorClosed from 'lucide-react-native/icons/door-closed';
import { type ReactElement, useState } from 'react';

import { ConnectionNotice } from '@/components/twin/conversation/ConnectionNotice';
import { MatchEndedView } from '@/components/twin/conversation/MatchEndedView';
import { RoomView } from '@/components/twin/conversation/RoomView';
import { QueryStatusView } from '@/components/twin/QueryStatusView';
import { TwinChangeDialog } from '@/components/twin/TwinChangeDialog';
import { TwinStackScreen } from '@/components/twin/TwinStackScreen';
import { useCatalogue, useRoom } from '@/hooks/twin/useTwinQueries';
import { hasErrorCode } from '@/services/api/apiError';
import type { ScreenProps } from '@/types/navigation';

interface RoomContentProps {
  roomId: string;
  onCloseRoom: () => void;
}

function RoomContent({ roomId, onCloseRoom }: RoomContentProps): ReactElement {
  const catalogueQuery = useCatalogue();
  const roomQuery = useRoom(roomId);

  // The server finds a room only within the user's current match.
  if (hasErrorCode(roomQuery.error, 'room_not_found')) return <MatchEndedView />;
  if (!catalogueQuery.data || !roomQuery.data) {
    return <QueryStatusView queries={[catalogueQuery, roomQuery]} />;
  }

  return (
    <>
      <ConnectionNotice error={roomQuery.error} onRetry={() => void roomQuery.refetch()} />
      <RoomView room={roomQuery.data} catalogue={catalogueQuery.data} onCloseRoom={onCloseRoom} />
    </>
  );
}

export function DecisionRoomScreen({ route }: ScreenProps<'DecisionRoom'>): ReactElement {
  const { roomId } = route.params;
  const [isCloseRequested, setIsCloseRequested] = useState(false);

  return (
    <>
      <TwinStackScreen
        title="Decision Room"
        hasSafetyButton
        renderContent={() => (
          <RoomContent roomId={roomId} onCloseRoom={() => setIsCloseRequested(true)} />
        )}
      />
      {isCloseRequested && (
        <TwinChangeDialog
          icon={DoorClosed}
          title="Close this room?"
          message="It closes for both of you and cannot be reopened. Whoever opened it can still read it from their kit while your match lasts. Your thread continues."
          confirmLabel="Close for good"
          sendChange={(apiClient) => apiClient.closeRoom(roomId)}
          onHidden={() => setIsCloseRequested(false)}
        />
      )}
    </>
  );
}
