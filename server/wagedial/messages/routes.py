from typing import Annotated

from fastapi import APIRouter, Query

from wagedial.auth.dependencies import AUTHENTICATION_RESPONSES, CurrentAccount
from wagedial.dependencies import DbSession
from wagedial.errors import document_errors
from wagedial.matches.errors import MatchNotActiveError, MatchNotFoundError, NoMatchError
from wagedial.messages import errors, history, sending
from wagedial.messages.schemas import MessagePage, MessagePageQuery, MessageRequest, MessageResponse
from wagedial.rooms.errors import NotRoomBuyerError, RoomNotOpenError

router = APIRouter(prefix="/twin", tags=["messages"], responses=AUTHENTICATION_RESPONSES)


@router.post(
    "/wave", status_code=201, responses=document_errors(NoMatchError, errors.DailyLimitError)
)
async def send_wave(account: CurrentAccount, db_session: DbSession) -> MessageResponse:
    """Send a Wave. The match becomes active once both members have waved."""
    return await sending.send_message(db_session, account.user_id, sending.WAVE_TEMPLATE_ID)


@router.post(
    "/journey", status_code=201, responses=document_errors(NoMatchError, MatchNotActiveError)
)
async def compare_journeys(account: CurrentAccount, db_session: DbSession) -> MessageResponse:
    """Post the match's journey card, or return it if either member has already posted it."""
    return await sending.send_message(db_session, account.user_id, sending.JOURNEY_TEMPLATE_ID)


@router.post(
    "/message",
    status_code=201,
    responses=document_errors(
        NoMatchError,
        MatchNotActiveError,
        RoomNotOpenError,
        NotRoomBuyerError,
        errors.QuestionRepeatedError,
        errors.NoQuestionToAnswerError,
        errors.UnknownTemplateError,
        errors.DailyLimitError,
    ),
)
async def send_message(
    body: MessageRequest, account: CurrentAccount, db_session: DbSession
) -> MessageResponse:
    """Send a template. Room prompts and their replies go to the open room."""
    return await sending.send_message(db_session, account.user_id, body.template_id)


@router.get("/messages", responses=document_errors(MatchNotFoundError))
async def list_messages(
    query: Annotated[MessagePageQuery, Query()], account: CurrentAccount, db_session: DbSession
) -> MessagePage:
    """Read one page of the thread of a match that has not ended."""
    return await history.get_thread_page(db_session, account.user_id, query)
