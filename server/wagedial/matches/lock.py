"""The lock that serialises every change to who is matched with whom.

Sending a message or opening a room locks only its match row, so conversations run in parallel.
To prevent deadlocks, a transaction that needs the matching lock acquires it before any row lock.
"""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

MATCHING_LOCK_KEY = 1


async def acquire_matching_lock(db_session: AsyncSession) -> None:
    """Wait for the PostgreSQL advisory lock, which is held until the transaction ends.

    With row locks alone, two simultaneous opt-ins could each miss the other and both keep waiting.
    """
    await db_session.execute(select(func.pg_advisory_xact_lock(MATCHING_LOCK_KEY)))
