import { useEffect } from 'react';

import { kitStore, updateKit } from '@/store/kitStore';

import { useHub } from './useTwinQueries';

/** Stores the `roomId` of a kit whose room was opened on another phone, or with a lost response. */
export function useRecordOpenRoom(): void {
  const openRoom = useHub().data?.match?.openRoom;
  const kit = kitStore.useStore(({ kits }) => kits.find(({ id }) => id === openRoom?.kitId));

  useEffect(() => {
    if (openRoom && kit?.roomId === null) {
      void updateKit(kit.id, { roomUsed: true, roomId: openRoom.id });
    }
  }, [kit, openRoom]);
}
