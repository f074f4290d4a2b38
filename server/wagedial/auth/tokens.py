"""Session tokens (signed, short-lived), refresh tokens (opaque) and identity hashes."""

import hashlib
import hmac
import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt

from wagedial.auth.errors import SessionExpiredError, UnauthorizedError
from wagedial.clock import get_current_time
from wagedial.identity.verifier import IdentityProvider

SESSION_TOKEN_ALGORITHM = "HS256"
SESSION_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=60)
REFRESH_TOKEN_BYTES = 32


@dataclass(frozen=True)
class SessionClaims:
    user_id: UUID
    session_id: UUID


def encode_session_token(claims: SessionClaims, key: jwt.Key) -> str:
    payload = {
        "sub": str(claims.user_id),
        "sid": str(claims.session_id),
        "exp": get_current_time() + SESSION_TOKEN_LIFETIME,
    }
    return jwt.encode(payload, key, SESSION_TOKEN_ALGORITHM)


def decode_session_token(session_token: str, key: jwt.Key) -> SessionClaims:
    try:
        payload = jwt.decode(
            session_token, key, [SESSION_TOKEN_ALGORITHM], {"require": ["sub", "sid", "exp"]}
        )
    except jwt.ExpiredSignatureError as error:
        raise SessionExpiredError from error
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return SessionClaims(user_id=UUID(payload["sub"]), session_id=UUID(payload["sid"]))


def generate_refresh_token() -> str:
    return secrets.token_urlsafe(REFRESH_TOKEN_BYTES)


def hash_refresh_token(refresh_token: str) -> bytes:
    return hashlib.sha256(refresh_token.encode()).digest()


def hash_identity(provider: IdentityProvider, subject: str, key: bytes) -> bytes:
    """Return a keyed hash that stays the same when the account is deleted and created again."""
    return hmac.digest(key, f"{provider}:{subject}".encode(), "sha256")
