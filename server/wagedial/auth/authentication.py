"""The one authentication check, shared by HTTP requests, socket handshakes and socket events."""

import asyncio
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select

from wagedial.accounts.models import Account
from wagedial.auth.errors import UnauthorizedError
from wagedial.auth.models import AuthSession
from wagedial.auth.tokens import decode_session_token
from wagedial.dependencies import AppContext

# Equals the pool's own timeout. Without it, requests would accumulate for a whole database outage.
ADMISSION_TIMEOUT_SECONDS = 30

# Built once, because every request executes it.
SELECT_SESSION_ACCOUNT = (
    select(Account).join(AuthSession).where(AuthSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class Caller:
    session_id: UUID
    # A snapshot in no database session. To change the account, load it with require_account.
    account: Account


async def authenticate_caller(context: AppContext, session_token: str) -> Caller:
    """Verify session_token, apply the account's burst limit, and check that the session exists."""
    claims = decode_session_token(session_token, context.session_token_key)
    context.burst_limiter.count_account_request(claims.user_id)
    # Every request runs this, so it avoids the CPU time of creating an ORM session.
    async with (
        asyncio.timeout(ADMISSION_TIMEOUT_SECONDS),
        context.admission_semaphore,
        context.autocommit_engine.connect() as connection,
    ):
        rows = await connection.execute(SELECT_SESSION_ACCOUNT, {"session_id": claims.session_id})
    account_row = rows.one_or_none()
    if account_row is None:
        raise UnauthorizedError
    return Caller(session_id=claims.session_id, account=Account(**account_row._asdict()))
