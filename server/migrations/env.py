"""Runs migrations on the connection in config.attributes, or else on DATABASE_URL."""

import asyncio
import logging

from alembic import context
from sqlalchemy import Connection

import wagedial.api  # noqa: F401 (imports every feature, which registers its tables)
from wagedial.database import create_database_engine
from wagedial.models import Base
from wagedial.settings import ConnectionSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_run_migrations() -> None:
    engine = create_database_engine(ConnectionSettings(), command_timeout=None)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    logging.basicConfig(format="%(message)s")
    logging.getLogger("alembic.runtime.migration").setLevel(logging.INFO)
    asyncio.run(connect_and_run_migrations())
