from fastapi import APIRouter

from wagedial.auth.dependencies import AUTHENTICATION_RESPONSES, CurrentAccount
from wagedial.dependencies import DbSession
from wagedial.errors import document_errors
from wagedial.hub.schemas import HubResponse, OptInRequest, OptOutRequest
from wagedial.hub.service import build_hub
from wagedial.matches.errors import SuspendedError
from wagedial.matches.queries import find_current_match
from wagedial.matches.service import opt_in, opt_out, run_matching

router = APIRouter(prefix="/twin", tags=["hub"], responses=AUTHENTICATION_RESPONSES)


@router.get("/match")
async def get_hub(account: CurrentAccount, db_session: DbSession) -> HubResponse:
    """Read the whole Twin Hub state. For a waiting member, this runs matching first."""
    match = await find_current_match(db_session, account.user_id)
    if match is None and account.twin_opt_in:
        account = await run_matching(db_session, account.user_id)
        match = await find_current_match(db_session, account.user_id)
    return await build_hub(db_session, account, match)


@router.put("/optin", responses=document_errors(SuspendedError))
async def set_opt_in(
    body: OptInRequest | OptOutRequest, account: CurrentAccount, db_session: DbSession
) -> HubResponse:
    """Opt in and run matching, or withdraw, which ends the match and erases the journey band."""
    if isinstance(body, OptInRequest):
        account = await opt_in(db_session, account.user_id, body.journey_band)
    else:
        account = await opt_out(db_session, account.user_id)
    match = await find_current_match(db_session, account.user_id)
    return await build_hub(db_session, account, match)
