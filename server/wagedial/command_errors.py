"""Turns the failures that a command's user can fix into a message and exit code 1."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager

from pydantic import ValidationError
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from wagedial.database import is_database_outage


@contextmanager
def exit_on_invalid_settings() -> Iterator[None]:
    """Print one line for each invalid environment variable, without its value."""
    try:
        yield
    except ValidationError as error:
        lines = [
            ": ".join([*(str(name).upper() for name in detail["loc"]), detail["msg"]])
            for detail in error.errors()
        ]
        sys.exit("\n".join(lines))


@contextmanager
def exit_on_database_error(database_url: str) -> Iterator[None]:
    """Print one line with the cause and database_url, without its password."""
    try:
        yield
    except (OSError, DBAPIError) as error:
        masked_url = make_url(database_url).set(query={}).render_as_string(hide_password=True)
        cause = error.orig if isinstance(error, DBAPIError) else type(error).__name__
        if is_database_outage(error):
            sys.exit(
                f"PostgreSQL is unreachable at {masked_url} ({cause}). "
                "Start it or set DATABASE_URL."
            )
        sys.exit(f"PostgreSQL at {masked_url} refused a statement: {cause}")
