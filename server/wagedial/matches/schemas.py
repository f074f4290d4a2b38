from enum import StrEnum
from uuid import UUID

from wagedial.matches.models import Match
from wagedial.schemas import RequestModel, ResponseModel


class VisibleMatchState(StrEnum):
    """Members learn that a match ended, never why."""

    PENDING = "pending"
    ACTIVE = "active"
    ENDED = "ended"


class MatchRequest(RequestModel):
    match_id: UUID


class MatchUpdateEvent(ResponseModel):
    """The payload of the socket event match:update."""

    match_id: UUID
    state: VisibleMatchState


def get_visible_state(match: Match) -> VisibleMatchState:
    return VisibleMatchState.ENDED if match.has_ended else VisibleMatchState(match.state)
