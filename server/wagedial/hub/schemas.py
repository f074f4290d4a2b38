from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from wagedial.accounts.journey_band import JourneyBand
from wagedial.messages.schemas import Quota
from wagedial.rooms.models import RoomRole
from wagedial.schemas import RequestModel, ResponseModel


class OptInRequest(RequestModel):
    opt_in: Literal[True]
    is_adult: Literal[True] = Field(description="The user confirmed being 18 or older")
    journey_band: JourneyBand


class OptOutRequest(RequestModel):
    opt_in: Literal[False]


class OpenRoom(ResponseModel):
    id: UUID
    role: RoomRole
    kit_id: UUID | None = Field(description="Null for the guest")
    unanswered_count: int = Field(description="Prompts that await this member's reply")


class CurrentMatch(ResponseModel):
    id: UUID
    state: Literal["pending", "active"]
    created_at: datetime
    expires_at: datetime | None = Field(description="Null once the match is active")
    you_waved: bool
    twin_waved: bool
    twin_journey_band: JourneyBand | None = Field(description="Null until the match is active")
    journeys_compared: bool
    question_quota: Quota
    unanswered_count: int = Field(description="Thread questions that await this member's reply")
    open_room: OpenRoom | None


class HubResponse(ResponseModel):
    opt_in: bool
    eligible: bool
    suspended: bool
    journey_band: JourneyBand | None
    match: CurrentMatch | None
    last_match_ended_at: datetime | None = Field(
        description="Set for 7 days after a match ends, until there is a newer match"
    )
    wave_quota: Quota
