"""What create_app makes available to routes and socket handlers."""

import asyncio
from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

import jwt
from fastapi import Depends, Request
from socketio import AsyncServer
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker

from wagedial.burst_limits import BurstLimiter
from wagedial.identity.verifier import IdentityServices
from wagedial.realtime.publishing import PublishingSession
from wagedial.stores.verifier import PurchaseVerifiers


@dataclass(frozen=True)
class AppContext:
    identity_services: IdentityServices
    purchase_verifiers: PurchaseVerifiers
    burst_limiter: BurstLimiter
    socket_server: AsyncServer
    session_token_key: jwt.Key
    identity_hash_key: bytes
    create_db_session: async_sessionmaker[PublishingSession]
    # For a single statement: saves the BEGIN and ROLLBACK round trips.
    autocommit_engine: AsyncEngine
    # Admits requests to the pool in arrival order. The pool alone lets a new request overtake
    # waiting ones, which under load then exceed the app's timeout.
    admission_semaphore: asyncio.Semaphore


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def open_db_session(context: Context) -> AsyncIterator[PublishingSession]:
    async with context.create_db_session() as db_session:
        yield db_session


# The function scope releases the connection and its locks before the response is sent.
DbSession = Annotated[PublishingSession, Depends(open_db_session, scope="function")]
