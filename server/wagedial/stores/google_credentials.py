"""OAuth access tokens for a Google service account."""

import time
from pathlib import Path

import httpx
import jwt
from pydantic import BaseModel

from wagedial.stores.verifier import StoreUnavailableError

TOKEN_URL = "https://oauth2.googleapis.com/token"
SCOPE = "https://www.googleapis.com/auth/androidpublisher"
GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME_SECONDS = 3600
RENEWAL_MARGIN_SECONDS = 60


class ServiceAccountKey(BaseModel, hide_input_in_errors=True):
    client_email: str
    private_key: str


class AccessTokenResponse(BaseModel, hide_input_in_errors=True):
    access_token: str
    expires_in: int


class ServiceAccountCredentials:
    def __init__(self, key_file: Path, http_client: httpx.AsyncClient) -> None:
        account_key = ServiceAccountKey.model_validate_json(key_file.read_bytes())
        self._client_email = account_key.client_email
        self._signing_key = jwt.Key.load(account_key.private_key, "RS256")
        self._http_client = http_client
        self._access_token: str | None = None
        self._renewal_time = 0.0

    async def get_access_token(self) -> str:
        """Return the cached access token, or request one if it is absent or about to expire."""
        if self._access_token is None or time.monotonic() >= self._renewal_time:
            response = await self._request_access_token()
            self._access_token = response.access_token
            self._renewal_time = time.monotonic() + response.expires_in - RENEWAL_MARGIN_SECONDS
        return self._access_token

    def discard_access_token(self) -> None:
        self._access_token = None

    async def _request_access_token(self) -> AccessTokenResponse:
        issued_at = int(time.time())
        claims = {
            "iss": self._client_email,
            "scope": SCOPE,
            "aud": TOKEN_URL,
            "iat": issued_at,
            "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
        }
        form = {"grant_type": GRANT_TYPE, "assertion": jwt.encode(claims, self._signing_key)}
        response = await self._http_client.post(TOKEN_URL, data=form)
        if not response.is_success:
            raise StoreUnavailableError(f"POST {TOKEN_URL} returned status {response.status_code}")
        return AccessTokenResponse.model_validate_json(response.content)
