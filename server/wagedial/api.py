"""The HTTP API: its routes, body limit and error handlers."""

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from wagedial.accounts.routes import router as accounts_router
from wagedial.auth.routes import create_auth_router
from wagedial.burst_limits import BurstLimiter
from wagedial.catalogue.routes import router as catalogue_router
from wagedial.error_handlers import add_error_handlers
from wagedial.errors import ErrorResponse
from wagedial.health.routes import router as health_router
from wagedial.hub.routes import router as hub_router
from wagedial.messages.routes import router as messages_router
from wagedial.middleware import NoStoreMiddleware
from wagedial.purchases.routes import router as purchases_router
from wagedial.rooms.routes import router as rooms_router
from wagedial.safety.routes import router as safety_router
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
    api.add_middleware(NoStoreMiddleware)
    api.include_router(health_router)
    api.include_router(accounts_router)
    api.include_router(create_auth_router(burst_limiter))
    api.include_router(purchases_router)
    api.include_router(hub_router)
    api.include_router(messages_router)
    api.include_router(catalogue_router)
    api.include_router(rooms_router)
    api.include_router(safety_router)
    return api


def _get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)
