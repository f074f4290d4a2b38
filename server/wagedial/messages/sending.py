"""The rules for sending a message, shared by the HTTP routes and the socket."""

from uuid import UUID

from sqlalchemy import ColumnExpressionArgument, select
from sqlalchemy.ext.asyncio import AsyncSession

from wagedial.catalogue.templates import (
    Question,
    RoomPrompt,
    find_question,
    find_reply_parent,
    find_room_prompt,
)
from wagedial.matches.lifecycle import record_wave
from wagedial.matches.models import Match
from wagedial.matches.queries import lock_current_match, require_active_state
from wagedial.messages.errors import (
    NoQuestionToAnswerError,
    QuestionRepeatedError,
    UnknownTemplateError,
)
from wagedial.messages.models import MessageKind, TwinMessage
from wagedial.messages.quotas import WAVE_RULE, consume_quota, get_question_rule
from wagedial.messages.schemas import MessageResponse, build_message_response
from wagedial.realtime.publishing import PublishingSession
from wagedial.rooms.errors import NotRoomBuyerError, RoomNotOpenError
from wagedial.rooms.models import Room
from wagedial.rooms.queries import find_open_room

WAVE_TEMPLATE_ID = "wave"
JOURNEY_TEMPLATE_ID = "journey"


async def send_message(
    db_session: PublishingSession, sender_id: UUID, template_id: str
) -> MessageResponse:
    """Store template_id in the current match of sender_id, and deliver it to both members."""
    match = await lock_current_match(db_session, sender_id)
    if template_id == JOURNEY_TEMPLATE_ID:
        journey_card = await _find_message(db_session, match, template_id)
        if journey_card is not None:
            return build_message_response(journey_card, sender_id)

    message = await _prepare_message(db_session, match, sender_id, template_id)
    message.match_id = match.id
    message.sender_id = sender_id
    message.template_id = template_id
    db_session.add(message)
    await db_session.flush()
    for member in match.members:
        payload = build_message_response(message, member.user_id)
        db_session.queue_event(member.user_id, "message:new", payload)
    await db_session.commit()
    return build_message_response(message, sender_id)


async def _prepare_message(
    db_session: PublishingSession, match: Match, sender_id: UUID, template_id: str
) -> TwinMessage:
    """Apply the rules for the kind of template_id; return a message with that kind's fields set."""
    if template_id == WAVE_TEMPLATE_ID:
        await consume_quota(db_session, sender_id, WAVE_RULE)
        record_wave(db_session, match, sender_id)
        return TwinMessage(kind=MessageKind.WAVE)

    require_active_state(match)
    if template_id == JOURNEY_TEMPLATE_ID:
        match.journeys_compared = True
        return TwinMessage(kind=MessageKind.JOURNEY)
    if question := find_question(template_id):
        return await _prepare_question(db_session, match, sender_id, question)
    if prompt := find_room_prompt(template_id):
        return await _prepare_room_prompt(db_session, match, sender_id, prompt)
    if parent := find_reply_parent(template_id):
        return await _prepare_reply(db_session, match, sender_id, parent)
    raise UnknownTemplateError


async def _prepare_question(
    db_session: AsyncSession, match: Match, sender_id: UUID, question: Question
) -> TwinMessage:
    await consume_quota(db_session, sender_id, get_question_rule(match.id))
    if await _find_message(db_session, match, question.id, TwinMessage.awaits_reply):
        raise QuestionRepeatedError
    return TwinMessage(kind=MessageKind.QUESTION, awaits_reply=True)


async def _prepare_room_prompt(
    db_session: AsyncSession, match: Match, sender_id: UUID, prompt: RoomPrompt
) -> TwinMessage:
    room = await _require_open_room(db_session, match)
    if room.buyer_id != sender_id:
        raise NotRoomBuyerError
    if await _find_message(db_session, match, prompt.id, TwinMessage.room_id == room.id):
        raise QuestionRepeatedError
    return TwinMessage(kind=MessageKind.QUESTION, awaits_reply=True, room_id=room.id)


async def _prepare_reply(
    db_session: AsyncSession, match: Match, sender_id: UUID, parent: Question | RoomPrompt
) -> TwinMessage:
    room_id = None
    if isinstance(parent, RoomPrompt):
        room_id = (await _require_open_room(db_session, match)).id
    question = await _find_message(
        db_session,
        match,
        parent.id,
        TwinMessage.awaits_reply,
        TwinMessage.room_id == room_id,
        TwinMessage.sender_id != sender_id,
    )
    if question is None:
        raise NoQuestionToAnswerError
    question.awaits_reply = False
    return TwinMessage(kind=MessageKind.REPLY, reply_to_id=question.id, room_id=room_id)


async def _require_open_room(db_session: AsyncSession, match: Match) -> Room:
    room = await find_open_room(db_session, match.id)
    if room is None:
        raise RoomNotOpenError
    return room


async def _find_message(
    db_session: AsyncSession,
    match: Match,
    template_id: str,
    *conditions: ColumnExpressionArgument[bool],
) -> TwinMessage | None:
    return await db_session.scalar(
        select(TwinMessage).filter_by(match_id=match.id, template_id=template_id).where(*conditions)
    )
