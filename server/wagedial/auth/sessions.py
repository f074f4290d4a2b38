from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from wagedial.accounts.models import Account
from wagedial.auth.errors import UnauthorizedError
from wagedial.auth.models import AuthSession
from wagedial.auth.tokens import REFRESH_TOKEN_LIFETIME, SessionClaims, hash_refresh_token
from wagedial.clock import get_current_time


async def create_session(
    db_session: AsyncSession, user_id: UUID, refresh_token: str
) -> SessionClaims:
    """Store a new session of user_id, and delete its expired ones."""
    now = get_current_time()
    await db_session.execute(
        delete(AuthSession).where(AuthSession.user_id == user_id, AuthSession.expires_at <= now)
    )
    auth_session = AuthSession(
        user_id=user_id,
        refresh_token_hash=hash_refresh_token(refresh_token),
        expires_at=now + REFRESH_TOKEN_LIFETIME,
    )
    db_session.add(auth_session)
    await db_session.commit()
    return SessionClaims(user_id=user_id, session_id=auth_session.id)


async def renew_session(db_session: AsyncSession, refresh_token: str) -> SessionClaims:
    """Extend the session of refresh_token, and mark its account as active.

    The refresh token is not rotated: after a lost response the app still holds a valid one.
    """
    now = get_current_time()
    auth_session = await db_session.scalar(
        select(AuthSession).where(
            AuthSession.refresh_token_hash == hash_refresh_token(refresh_token),
            AuthSession.expires_at > now,
        )
    )
    if auth_session is None:
        raise UnauthorizedError
    # Account deletion locks the account and then its sessions; the same order avoids a deadlock.
    await db_session.execute(
        update(Account).where(Account.user_id == auth_session.user_id).values(last_active_at=now)
    )
    await db_session.execute(
        update(AuthSession)
        .where(AuthSession.id == auth_session.id)
        .values(expires_at=now + REFRESH_TOKEN_LIFETIME)
    )
    await db_session.commit()
    return SessionClaims(user_id=auth_session.user_id, session_id=auth_session.id)


async def delete_session(db_session: AsyncSession, session_id: UUID) -> None:
    await db_session.execute(delete(AuthSession).where(AuthSession.id == session_id))
    await db_session.commit()
