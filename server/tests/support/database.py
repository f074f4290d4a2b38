from contextlib import asynccontextmanager

from sqlalchemy import func, select, text, update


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
