import asyncio
from contextlib import asynccontextmanager

from sqlalchemy import func, select, text, update

from tests.support.servers import POLL_INTERVAL_SECONDS, TIMEOUT_SECONDS


async def count_rows(db_session, model, *conditions):
    return await db_session.scalar(select(func.count()).select_from(model).where(*conditions))


async def backdate_rows(db_session, column, duration, *conditions):
    """Subtract duration from a timestamp or date column, as if that much time had passed."""
    await db_session.execute(
        update(column.class_).where(*conditions).values({column: column - duration})
    )


@asynccontextmanager
async def hide_table(db_session, table_name):
    """Make every statement on table_name fail."""
    await db_session.execute(text(f"ALTER TABLE {table_name} RENAME TO hidden_table"))
    try:
        yield
    finally:
        await db_session.execute(text(f"ALTER TABLE hidden_table RENAME TO {table_name}"))


async def wait_for_lock_waiters(db_session, expected_count):
    count_waiters = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if await db_session.scalar(count_waiters) == expected_count:
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
