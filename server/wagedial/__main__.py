"""Production entry point: python -m wagedial"""

from wagedial.command_errors import exit_on_invalid_settings
from wagedial.production import ProductionSettings, create_production_app
from wagedial.serving import run_server


def main() -> None:
    with exit_on_invalid_settings():
        settings = ProductionSettings()
        # Checks every secret and key once, before uvicorn starts any worker.
        create_production_app()
    run_server(
        "wagedial.production:create_production_app",
        settings.host,
        settings.port,
        settings.worker_count,
    )


if __name__ == "__main__":
    main()
