from typing import Literal

from wagedial.errors import ErrorCode
from wagedial.messages.schemas import MessageResponse
from wagedial.schemas import NonEmptyString, RequestModel, ResponseModel


class HandshakeAuth(RequestModel):
    token: NonEmptyString


class MessageAcceptedAck(ResponseModel):
    """The ack of the socket event message:send, once the message is committed."""

    ok: Literal[True]
    message: MessageResponse


class MessageRefusedAck(ResponseModel):
    """The ack of the socket event message:send after a refusal or failure."""

    error: ErrorCode
