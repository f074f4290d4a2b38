import logging
from uuid import UUID

from socketio import AsyncServer
from sqlalchemy import select

from wagedial.accounts.models import Account
from wagedial.accounts.queries import require_account
from wagedial.auth.models import AuthSession
from wagedial.identity.verifier import AppleTokenClient, IdentityError
from wagedial.matches.lock import acquire_matching_lock
from wagedial.matches.service import delete_matches
from wagedial.realtime.publishing import PublishingSession
from wagedial.realtime.server import disconnect_sessions

logger = logging.getLogger(__name__)


async def delete_account(
    db_session: PublishingSession, socket_server: AsyncServer, user_id: UUID
) -> None:
    """Delete user_id with its sessions, purchases, matches and messages."""
    await acquire_matching_lock(db_session)
    account = await require_account(db_session, user_id)
    session_ids = await db_session.scalars(
        select(AuthSession.id).where(AuthSession.user_id == user_id)
    )
    await delete_matches(db_session, account)
    await db_session.delete(account)
    await db_session.commit()
    await disconnect_sessions(socket_server, session_ids)


async def revoke_apple_token(apple_token_client: AppleTokenClient, account: Account) -> bool:
    """Revoke the Apple refresh token of account, and return whether that succeeded."""
    if account.encrypted_apple_refresh_token is None:
        return False
    try:
        await apple_token_client.revoke_refresh_token(account.encrypted_apple_refresh_token)
    except IdentityError as error:
        logger.warning("Apple token revocation failed: %s", error)
        return False
    return True
