import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import uuid4

from dev.database import create_database, drop_database, migrate_database, replace_database_name

# Only the server and role of this URL are used: the database is always a new one.
POSTGRES_URL = os.environ.get("TEST_DATABASE_URL", "postgresql:///postgres")


@asynccontextmanager
async def create_temporary_database(name_prefix: str) -> AsyncIterator[str]:
    """Yield the URL of a new, migrated database, and drop the database afterwards."""
    database_url = replace_database_name(POSTGRES_URL, f"{name_prefix}_{uuid4().hex}")
    await create_database(database_url)
    try:
        await migrate_database(database_url)
        yield database_url
    finally:
        await drop_database(database_url)
