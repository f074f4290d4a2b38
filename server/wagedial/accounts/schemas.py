from datetime import datetime
from uuid import UUID

from pydantic import Field

from wagedial.accounts.journey_band import JourneyBand
from wagedial.identity.verifier import IdentityProvider
from wagedial.schemas import ResponseModel


class AccountResponse(ResponseModel):
    user_id: UUID
    provider: IdentityProvider
    twin_opt_in: bool
    eligible: bool
    journey_band: JourneyBand | None
    created_at: datetime


class AccountDeletionResponse(ResponseModel):
    needs_manual_apple_revocation: bool = Field(
        description="The Apple token was not revoked, so the user must remove the app's access"
    )
