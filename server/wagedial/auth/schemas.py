from uuid import UUID

from pydantic import Field

from wagedial.identity.verifier import IdentityProvider
from wagedial.schemas import NonEmptyString, RequestModel, ResponseModel


class SignInRequest(RequestModel):
    provider: IdentityProvider
    identity_token: NonEmptyString
    nonce: NonEmptyString | None = Field(default=None, description="The nonce passed to Apple")
    authorization_code: NonEmptyString | None = Field(
        default=None, description="Apple's code, which lets account deletion revoke the sign-in"
    )


class RefreshRequest(RequestModel):
    refresh_token: NonEmptyString


class SessionTokenResponse(ResponseModel):
    session_token: str
    expires_in_seconds: int


class SignInResponse(SessionTokenResponse):
    user_id: UUID
    refresh_token: str
