from fastapi import APIRouter

from wagedial.auth.dependencies import AUTHENTICATION_RESPONSES, CurrentAccount
from wagedial.dependencies import DbSession
from wagedial.errors import document_errors
from wagedial.matches import service as matches_service
from wagedial.matches.errors import MatchNotFoundError
from wagedial.matches.schemas import MatchRequest
from wagedial.safety import service
from wagedial.safety.schemas import MatchListResponse, ReportRequest

router = APIRouter(tags=["safety"], responses=AUTHENTICATION_RESPONSES)


@router.get("/twin/matches")
async def list_recent_matches(account: CurrentAccount, db_session: DbSession) -> MatchListResponse:
    """List the matches whose other member can be blocked or reported, newest first."""
    return MatchListResponse(matches=await service.list_recent_matches(db_session, account))


@router.post("/twin/leave", status_code=204, responses=document_errors(MatchNotFoundError))
async def leave_match(body: MatchRequest, account: CurrentAccount, db_session: DbSession) -> None:
    """End the match. Both members stay opted in. Idempotent."""
    await matches_service.leave_match(db_session, account.user_id, body.match_id)


@router.post("/block", status_code=204, responses=document_errors(MatchNotFoundError))
async def block_twin(body: MatchRequest, account: CurrentAccount, db_session: DbSession) -> None:
    """Permanently block the other member of a current or ended match. Idempotent."""
    await service.block_twin(db_session, account, body.match_id)


@router.post("/report", status_code=204, responses=document_errors(MatchNotFoundError))
async def report_twin(body: ReportRequest, account: CurrentAccount, db_session: DbSession) -> None:
    """Report the other member of a current or ended match. Idempotent."""
    await service.report_twin(db_session, account.user_id, body.match_id, body.reason)
