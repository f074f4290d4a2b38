from datetime import datetime
from uuid import UUID

from wagedial.matches.schemas import MatchRequest, VisibleMatchState
from wagedial.safety.models import ReportReason
from wagedial.schemas import ResponseModel


class ReportRequest(MatchRequest):
    reason: ReportReason


class MatchSummary(ResponseModel):
    id: UUID
    state: VisibleMatchState
    created_at: datetime
    ended_at: datetime | None
    blocked_by_you: bool
    reported_by_you: bool


class MatchListResponse(ResponseModel):
    matches: list[MatchSummary]
