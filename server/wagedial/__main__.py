"""Production entry point: python -m wagedial"""

import sys

from pydantic import ValidationError

from wagedial.production import ProductionSettings, create_production_app
from wagedial.serving import run_server
from wagedial.settings import describe_settings_error


def main() -> None:
    try:
        settings = ProductionSettings()
        # Checks every secret and key once, before uvicorn starts any worker.
        create_production_app()
    except ValidationError as error:
        sys.exit(describe_settings_error(error))
    run_server(
        "wagedial.production:create_production_app",
        settings.host,
        settings.port,
        settings.worker_count,
    )


if __name__ == "__main__":
    main()
