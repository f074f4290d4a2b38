"""Development entry point: python -m dev [--reset]"""

import argparse
import asyncio

from dev.app import DevSettings
from dev.database import create_database, drop_database, migrate_database
from wagedial.command_errors import exit_on_database_error, exit_on_invalid_settings
from wagedial.serving import run_server


async def prepare_database(database_url: str, *, reset: bool) -> None:
    if reset:
        await drop_database(database_url)
    await create_database(database_url)
    await migrate_database(database_url)


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev")
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    arguments = parser.parse_args()
    with exit_on_invalid_settings():
        settings = DevSettings()
    with exit_on_database_error(settings.database_url):
        asyncio.run(prepare_database(settings.database_url, reset=arguments.reset))
    run_server("dev.app:create_dev_app", settings.host, settings.port)


if __name__ == "__main__":
    main()
