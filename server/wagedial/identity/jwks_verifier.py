"""Verification of identity tokens against each provider's published key set."""

import asyncio
from collections.abc import Mapping
from dataclasses import dataclass

import jwt

from wagedial.identity.verifier import (
    IdentityProvider,
    IdentityProviderUnavailableError,
    IdentityRefusedError,
)

CLOCK_SKEW_SECONDS = 30


@dataclass(frozen=True)
class ProviderConfig:
    jwks_client: jwt.PyJWKClient
    issuers: list[str]
    audiences: list[str]
    verifies_nonce: bool


class JwksIdentityVerifier:
    def __init__(self, configs: Mapping[IdentityProvider, ProviderConfig]) -> None:
        self._configs = configs

    async def verify_identity_token(
        self, provider: IdentityProvider, identity_token: str, nonce: str | None
    ) -> str:
        config = self._configs[provider]
        try:
            # PyJWKClient blocks while it fetches the key set.
            key = await asyncio.to_thread(_fetch_signing_key, config.jwks_client, identity_token)
            claims = jwt.decode(
                identity_token,
                key,
                algorithms=["RS256"],
                issuer=config.issuers,
                audience=config.audiences,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp", "iat", "sub"]},
            )
        except jwt.PyJWTError as error:
            raise IdentityRefusedError(
                f"{provider} identity token failed with {type(error).__name__}"
            ) from error
        if config.verifies_nonce and claims.get("nonce") != nonce:
            raise IdentityRefusedError(f"{provider} identity token has a different nonce")
        return str(claims["sub"])


def _fetch_signing_key(jwks_client: jwt.PyJWKClient, identity_token: str) -> jwt.PyJWK:
    """Return the key that the token's kid names. An invalid token or kid raises PyJWTError."""
    try:
        return jwks_client.get_signing_key_from_jwt(identity_token)
    # PyJWKClient does not wrap a connection reset (OSError) or a non-JSON body (ValueError).
    except (jwt.PyJWKClientConnectionError, jwt.PyJWKSetError, OSError, ValueError) as error:
        raise IdentityProviderUnavailableError(
            f"GET {jwks_client.uri} failed with {type(error).__name__}"
        ) from error
