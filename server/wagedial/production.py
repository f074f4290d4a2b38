"""The application with Apple's and Google's verifiers. No setting enables a stand-in."""

from typing import Self

import httpx
from pydantic import Field, model_validator
from socketio import ASGIApp

from wagedial.app import create_app
from wagedial.burst_limits import BurstLimits
from wagedial.identity.factory import create_identity_services
from wagedial.identity.settings import IdentitySettings
from wagedial.settings import Settings
from wagedial.stores.factory import create_purchase_verifiers
from wagedial.stores.settings import StoreSettings


class ProductionSettings(Settings):
    host: str = "127.0.0.1"
    port: int = 8000
    worker_count: int = Field(default=1, ge=1)

    @model_validator(mode="after")
    def require_redis_for_workers(self) -> Self:
        if self.worker_count > 1 and self.redis_url is None:
            raise ValueError("REDIS_URL is required when WORKER_COUNT is greater than 1")
        return self


def create_production_app() -> ASGIApp:
    http_client = httpx.AsyncClient()
    return create_app(
        ProductionSettings(),
        create_identity_services(IdentitySettings(), http_client),
        create_purchase_verifiers(StoreSettings(), http_client),
        BurstLimits(),
    )
