"""The HTTP API: its routes, body limit and error handlers."""

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from wagedial.accounts.routes import router as accounts_router
from wagedial.auth.routes import create_auth_router
from wagedial.burst_limits import BurstLimiter
from wagedial.error_handlers import add_error_handlers
from wagedial.errors import ErrorResponse
from wagedial.health.routes import router as health_router
from wagedial.purchases.routes import router as purchases_router
from wagedial.serving import MAX_PAYLOAD_BYTES


def create_api(burst_limiter: BurstLimiter, lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = FastAPI(
        title="Wagedial",
        version="1.0.0",
        lifespan=lifespan,
        # The schema is committed as openapi.json and not served.
        openapi_url=None,
        generate_unique_id_function=_get_operation_id,
        max_body_size=MAX_PAYLOAD_BYTES,
        responses={
            400: {"model": ErrorResponse, "description": "The body is not UTF-8"},
            413: {"description": f"The body exceeds {MAX_PAYLOAD_BYTES} bytes"},
        },
    )
    add_error_handlers(api)
    api.include_router(health_router)
    api.include_router(accounts_router)
    api.include_router(create_auth_router(burst_limiter))
    api.include_router(purchases_router)
    return api


def _get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)
