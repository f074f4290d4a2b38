from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wagedial.rooms.models import Room, RoomState


async def find_open_room(db_session: AsyncSession, match_id: UUID) -> Room | None:
    return await db_session.scalar(
        select(Room).where(Room.match_id == match_id, Room.state == RoomState.OPEN)
    )
