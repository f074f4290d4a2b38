"""The lock that serialises every change to who is matched with whom.

Lock order, which prevents deadlocks: the matching lock, then a match row, then any other row.
Sending a message or opening a room starts at the match row, so conversations run in parallel.
"""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

MATCHING_LOCK_KEY = 1


async def acquire_matching_lock(db_session: AsyncSession) -> None:
    """Wait for the PostgreSQL advisory lock, which is held until the transaction ends.

    With row locks alone, two simultaneous opt-ins could each miss the other and both keep waiting.
    """
    await db_session.execute(select(func.pg_advisory_xact_lock(MATCHING_LOCK_KEY)))
