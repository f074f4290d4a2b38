"""Interfaces through which the server talks to the identity providers."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol


class IdentityProvider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class IdentityError(Exception):
    """Base class of this package's errors. No message contains a credential."""


class IdentityRefusedError(IdentityError):
    """The credential is invalid; a retry with the same credential fails again."""


class IdentityProviderUnavailableError(IdentityError):
    """The provider gave no usable response, so the credential's validity is unknown."""


class IdentityVerifier(Protocol):
    async def verify_identity_token(
        self, provider: IdentityProvider, identity_token: str, nonce: str | None
    ) -> str:
        """Return the subject of identity_token, or raise an IdentityError.

        nonce is the exact string that the app passed to Apple. Google tokens ignore it.
        """
        ...


class AppleTokenClient(Protocol):
    async def exchange_authorization_code(self, authorization_code: str) -> str:
        """Return Apple's refresh token, encrypted for storage, or raise an IdentityError."""
        ...

    async def revoke_refresh_token(self, encrypted_refresh_token: str) -> None:
        """Revoke a result of exchange_authorization_code, or raise an IdentityError."""
        ...


@dataclass(frozen=True)
class IdentityServices:
    verifier: IdentityVerifier
    apple_token_client: AppleTokenClient
