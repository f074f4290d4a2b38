"""Development entry point: python -m dev [--reset]"""

import argparse
import asyncio
import sys

from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from dev.app import DevSettings
from dev.database import create_database, drop_database, migrate_database
from wagedial.serving import run_server


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev")
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    arguments = parser.parse_args()
    settings = DevSettings()
    try:
        if arguments.reset:
            asyncio.run(drop_database(settings.database_url))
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
