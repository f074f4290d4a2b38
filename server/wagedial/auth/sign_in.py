"""Verification of a sign-in request, and the account that it names."""

import logging
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wagedial.accounts.models import Account
from wagedial.auth.errors import SignInRefusedError, SignInUnavailableError
from wagedial.auth.schemas import SignInRequest
from wagedial.auth.tokens import hash_identity
from wagedial.identity.verifier import (
    AppleTokenClient,
    IdentityError,
    IdentityProvider,
    IdentityProviderUnavailableError,
    IdentityRefusedError,
    IdentityServices,
)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class VerifiedIdentity:
    provider: IdentityProvider
    identity_hash: bytes
    encrypted_apple_refresh_token: str | None


async def verify_identity(
    identity_services: IdentityServices, identity_hash_key: bytes, request: SignInRequest
) -> VerifiedIdentity:
    try:
        subject = await identity_services.verifier.verify_identity_token(
            request.provider, request.identity_token, request.nonce
        )
    except IdentityRefusedError as error:
        logger.info("Refused an identity token of provider=%s: %s", request.provider, error)
        raise SignInRefusedError from error
    except IdentityProviderUnavailableError as error:
        logger.warning("provider=%s is unavailable: %s", request.provider, error)
        raise SignInUnavailableError from error
    return VerifiedIdentity(
        provider=request.provider,
        identity_hash=hash_identity(request.provider, subject, identity_hash_key),
        encrypted_apple_refresh_token=await _exchange_apple_code(
            identity_services.apple_token_client, request
        ),
    )


async def upsert_account(db_session: AsyncSession, identity: VerifiedIdentity) -> UUID:
    """Return the user ID of identity, creating its account on the first sign-in."""
    statement = insert(Account).values(
        provider=identity.provider,
        identity_hash=identity.identity_hash,
        encrypted_apple_refresh_token=identity.encrypted_apple_refresh_token,
    )
    updated_columns = {
        Account.last_active_at: statement.excluded.last_active_at,
        Account.encrypted_apple_refresh_token: func.coalesce(
            statement.excluded.encrypted_apple_refresh_token, Account.encrypted_apple_refresh_token
        ),
    }
    upsert = statement.on_conflict_do_update(
        index_elements=[Account.identity_hash], set_=updated_columns
    )
    result = await db_session.execute(upsert.returning(Account.user_id))
    return result.scalar_one()


async def _exchange_apple_code(
    apple_token_client: AppleTokenClient, request: SignInRequest
) -> str | None:
    """Return Apple's encrypted refresh token. Only deletion needs it, so a failure gives None."""
    if request.provider is not IdentityProvider.APPLE or request.authorization_code is None:
        return None
    try:
        return await apple_token_client.exchange_authorization_code(request.authorization_code)
    except IdentityError as error:
        logger.warning("Apple authorization code exchange failed: %s", error)
        return None
