"""Assembles the ASGI application from the dependencies that an entry point passes in."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import jwt
from fastapi import FastAPI
from socketio import ASGIApp

from wagedial.api import create_api
from wagedial.auth.tokens import SESSION_TOKEN_ALGORITHM
from wagedial.burst_limits import BurstLimiter, BurstLimits
from wagedial.database import create_database_engine
from wagedial.dependencies import AppContext
from wagedial.identity.verifier import IdentityServices
from wagedial.realtime.handlers import add_socket_handlers
from wagedial.realtime.publishing import create_session_factory
from wagedial.realtime.server import create_socket_server
from wagedial.settings import Settings
from wagedial.stores.verifier import PurchaseVerifiers


def create_app(
    settings: Settings,
    identity_services: IdentityServices,
    purchase_verifiers: PurchaseVerifiers,
    burst_limits: BurstLimits,
) -> ASGIApp:
    engine = create_database_engine(settings)
    socket_server = create_socket_server(settings.redis_url)
    context = AppContext(
        identity_services=identity_services,
        purchase_verifiers=purchase_verifiers,
        burst_limiter=BurstLimiter(burst_limits),
        socket_server=socket_server,
        session_token_key=jwt.Key.from_secret(
            settings.session_secret.get_secret_value(), SESSION_TOKEN_ALGORITHM
        ),
        identity_hash_key=settings.identity_hash_secret.get_secret_value().encode(),
        create_db_session=create_session_factory(engine, socket_server),
        autocommit_engine=engine.execution_options(isolation_level="AUTOCOMMIT"),
        admission_semaphore=asyncio.Semaphore(settings.database_pool_size),
    )

    @asynccontextmanager
    async def dispose_engine_on_shutdown(_api: FastAPI) -> AsyncIterator[None]:
        yield
        await engine.dispose()

    api = create_api(context.burst_limiter, lifespan=dispose_engine_on_shutdown)
    api.state.context = context
    add_socket_handlers(context)
    return ASGIApp(socket_server, other_asgi_app=api)
