from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect, text

from dev.database import create_alembic_config
from wagedial.models import Base

# Alembic's comparison ignores check constraints and the conditions of partial indexes.
SELECT_DEFINITIONS = text(
    "SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'"
    " UNION SELECT conname || ' ' || pg_get_constraintdef(oid) FROM pg_constraint"
    " WHERE connamespace = 'public'::regnamespace"
)


async def test_migrations_create_the_columns_of_the_models(engine):
    async with engine.connect() as connection:
        differences = await connection.run_sync(
            lambda sync_connection: compare_metadata(
                MigrationContext.configure(sync_connection), Base.metadata
            )
        )

    assert differences == []


async def test_migrations_create_the_indexes_and_constraints_of_the_models(engine):
    async with engine.connect() as uncommitted_connection:
        migrated_definitions = set(await uncommitted_connection.scalars(SELECT_DEFINITIONS))
        await uncommitted_connection.run_sync(Base.metadata.drop_all)
        await uncommitted_connection.run_sync(Base.metadata.create_all)
        model_definitions = set(await uncommitted_connection.scalars(SELECT_DEFINITIONS))

    assert migrated_definitions == model_definitions


async def test_downgrade_removes_every_table(engine):
    def list_tables_after_downgrade(connection):
        command.downgrade(create_alembic_config(connection), "base")
        return inspect(connection).get_table_names()

    async with engine.connect() as uncommitted_connection:
        await uncommitted_connection.begin()
        table_names = await uncommitted_connection.run_sync(list_tables_after_downgrade)

    assert table_names == ["alembic_version"]
