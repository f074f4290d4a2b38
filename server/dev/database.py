"""Creates, migrates and drops the databases used in development, tests and benchmarks."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection

from wagedial.database import create_database_engine
from wagedial.settings import ConnectionSettings

PYPROJECT_PATH = Path(__file__).parent.parent / "pyproject.toml"


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


async def create_database(database_url: str) -> None:
    """Create the database that database_url names, unless it exists."""
    async with _connect_for_maintenance(database_url) as connection:
        exists = await connection.scalar(
            text("SELECT true FROM pg_database WHERE datname = :name"),
            {"name": make_url(database_url).database},
        )
        if not exists:
            quoted_name = _quote_database_name(connection, database_url)
            await connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")


async def drop_database(database_url: str) -> None:
    async with _connect_for_maintenance(database_url) as connection:
        quoted_name = _quote_database_name(connection, database_url)
        await connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")


async def migrate_database(database_url: str) -> None:
    async with open_connection(database_url) as connection, connection.begin():
        await connection.run_sync(
            lambda sync_connection: command.upgrade(create_alembic_config(sync_connection), "head")
        )


def create_alembic_config(connection: Connection) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"connection": connection})


@asynccontextmanager
async def open_connection(database_url: str) -> AsyncIterator[AsyncConnection]:
    settings = ConnectionSettings(database_url=database_url)
    engine = create_database_engine(settings, command_timeout=None)
    try:
        async with engine.connect() as connection:
            yield connection
    finally:
        await engine.dispose()


@asynccontextmanager
async def _connect_for_maintenance(database_url: str) -> AsyncIterator[AsyncConnection]:
    """Connect outside a transaction to the "postgres" database on the server of database_url."""
    async with open_connection(replace_database_name(database_url, "postgres")) as connection:
        yield await connection.execution_options(isolation_level="AUTOCOMMIT")


def _quote_database_name(connection: AsyncConnection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote_identifier(
        make_url(database_url).database or ""
    )
