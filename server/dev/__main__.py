"""Development entry point: python -m dev"""

import asyncio
import sys

from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from dev.app import DevSettings
from dev.database import create_database, migrate_database
from wagedial.serving import run_server


def main() -> None:
    settings = DevSettings()
    try:
        asyncio.run(create_database(settings.database_url))
    except (OSError, DBAPIError) as error:
        cause = error.orig if isinstance(error, DBAPIError) else error
        sys.exit(
            f"The server did not start: PostgreSQL is unreachable at "
            f"{make_url(settings.database_url)} ({cause}). Start it or set DATABASE_URL."
        )
    asyncio.run(migrate_database(settings.database_url))
    run_server("dev.app:create_dev_app", settings.host, settings.port)


if __name__ == "__main__":
    main()
