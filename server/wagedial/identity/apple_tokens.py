"""Exchange and revocation of Sign in with Apple tokens, which account deletion requires."""

import time

import httpx
import jwt
from cryptography.fernet import Fernet, InvalidToken
from pydantic import BaseModel, ValidationError

from wagedial.identity.settings import IdentitySettings
from wagedial.identity.verifier import IdentityProviderUnavailableError, IdentityRefusedError

APPLE_ID_URL = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME_SECONDS = 300


class TokenResponse(BaseModel, hide_input_in_errors=True):
    refresh_token: str


class HttpAppleTokenClient:
    def __init__(
        self, settings: IdentitySettings, http_client: httpx.AsyncClient, timeout_seconds: float
    ) -> None:
        self._settings = settings
        self._http_client = http_client
        self._timeout_seconds = timeout_seconds
        self._signing_key = jwt.Key.load(settings.apple_sign_in_key_file.read_bytes(), "ES256")
        self._cipher = Fernet(settings.apple_token_encryption_key.get_secret_value())

    async def exchange_authorization_code(self, authorization_code: str) -> str:
        response = await self._post_form(
            "/auth/token", {"grant_type": "authorization_code", "code": authorization_code}
        )
        try:
            refresh_token = TokenResponse.model_validate_json(response.content).refresh_token
        except ValidationError as error:
            raise IdentityProviderUnavailableError(
                "POST /auth/token returned no refresh_token"
            ) from error
        return self._cipher.encrypt(refresh_token.encode()).decode()

    async def revoke_refresh_token(self, encrypted_refresh_token: str) -> None:
        try:
            refresh_token = self._cipher.decrypt(encrypted_refresh_token).decode()
        except InvalidToken as error:
            raise IdentityRefusedError(
                "encrypted_refresh_token does not match APPLE_TOKEN_ENCRYPTION_KEY"
            ) from error
        await self._post_form(
            "/auth/revoke", {"token": refresh_token, "token_type_hint": "refresh_token"}
        )

    async def _post_form(self, path: str, fields: dict[str, str]) -> httpx.Response:
        credentials = {
            "client_id": self._settings.apple_bundle_id,
            "client_secret": self._sign_client_secret(),
        }
        try:
            response = await self._http_client.post(
                APPLE_ID_URL + path, data=credentials | fields, timeout=self._timeout_seconds
            )
        except httpx.HTTPError as error:
            raise IdentityProviderUnavailableError(
                f"POST {path} failed with {type(error).__name__}"
            ) from error
        if response.status_code == httpx.codes.BAD_REQUEST:
            raise IdentityRefusedError(f"POST {path} returned status 400: {response.text[:200]}")
        if not response.is_success:
            raise IdentityProviderUnavailableError(
                f"POST {path} returned status {response.status_code}"
            )
        return response

    def _sign_client_secret(self) -> str:
        issued_at = int(time.time())
        claims = {
            "iss": self._settings.apple_team_id,
            "sub": self._settings.apple_bundle_id,
            "aud": APPLE_ID_URL,
            "iat": issued_at,
            "exp": issued_at + CLIENT_SECRET_LIFETIME_SECONDS,
        }
        return jwt.encode(
            claims, self._signing_key, headers={"kid": self._settings.apple_sign_in_key_id}
        )
