from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wagedial.rooms.models import Room, RoomState


async def find_open_room(db_session: AsyncSession, match_id: UUID) -> Room | None:
    return await db_session.scalar(
        select(Room).where(Room.match_id == match_id, Room.state == RoomState.OPEN)
    )


async def find_room_ids(db_session: AsyncSession, kit_ids: Sequence[UUID]) -> dict[UUID, UUID]:
    """Return the room ID of each kit in kit_ids that has a room, keyed by kit ID."""
    rooms = await db_session.scalars(select(Room).where(Room.kit_id.in_(kit_ids)))
    return {room.kit_id: room.id for room in rooms}
