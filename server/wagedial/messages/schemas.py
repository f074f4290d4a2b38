from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from wagedial.messages.models import MessageKind, TwinMessage
from wagedial.schemas import NonEmptyString, RequestModel, ResponseModel

# JavaScript's Number.MAX_SAFE_INTEGER, which also fits the BIGINT column.
MAX_MESSAGE_ID = 2**53 - 1


class MessageRequest(RequestModel):
    template_id: NonEmptyString = Field(
        description='"wave", "journey", or the ID of a question, room prompt or reply'
    )


class MessagePageQuery(RequestModel):
    match_id: UUID
    before: int = Field(default=MAX_MESSAGE_ID, ge=1, le=MAX_MESSAGE_ID)
    limit: int = Field(default=50, ge=1, le=100)


class MessageResponse(ResponseModel):
    """Also the payload of the socket event message:new."""

    id: int = Field(description="Ascends in the order of sending")
    match_id: UUID
    room_id: UUID | None
    kind: MessageKind
    template_id: str
    sender: Literal["you", "twin"]
    awaits_reply: bool
    reply_to_id: int | None
    sent_at: datetime


class MessagePage(ResponseModel):
    messages: list[MessageResponse] = Field(description="Newest first")
    next_before: int | None = Field(description="The `before` value of the next page, if any")
    unanswered_questions: list[MessageResponse] = Field(
        description="From both members and the whole thread, oldest first"
    )


class Quota(ResponseModel):
    limit: int
    remaining: int
    resets_at: datetime


def build_message_response(message: TwinMessage, viewer_id: UUID) -> MessageResponse:
    """Describe message relative to viewer_id, so that it contains no user ID."""
    return MessageResponse(
        id=message.id,
        match_id=message.match_id,
        room_id=message.room_id,
        kind=message.kind,
        template_id=message.template_id,
        sender="you" if message.sender_id == viewer_id else "twin",
        awaits_reply=message.awaits_reply,
        reply_to_id=message.reply_to_id,
        sent_at=message.sent_at,
    )
