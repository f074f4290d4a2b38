"""Socket.IO handlers. Each catches every exception, or else the client would get no response."""

from typing import Any

import socketio.exceptions
from pydantic import TypeAdapter, ValidationError

from wagedial.auth.authentication import authenticate_caller
from wagedial.auth.errors import UnauthorizedError
from wagedial.dependencies import AppContext
from wagedial.error_handlers import convert_to_domain_error
from wagedial.errors import InvalidRequestError
from wagedial.messages.schemas import MessageRequest, MessageResponse
from wagedial.messages.sending import send_message
from wagedial.realtime.schemas import HandshakeAuth, MessageAcceptedAck, MessageRefusedAck
from wagedial.realtime.server import get_session_room

MESSAGE_ARGUMENTS = TypeAdapter(tuple[MessageRequest])


def add_socket_handlers(context: AppContext) -> None:
    async def handle_connect(socket_id: str, _environ: object, auth: object) -> None:
        try:
            await _accept_connection(context, socket_id, auth)
        except Exception as error:
            error_code = convert_to_domain_error(error).error_code
            raise socketio.exceptions.ConnectionRefusedError(error_code) from error

    async def handle_message_send(socket_id: str, *arguments: object) -> dict[str, Any]:
        try:
            message = await _send_socket_message(context, socket_id, arguments)
        except Exception as error:
            error_code = convert_to_domain_error(error).error_code
            return MessageRefusedAck(error=error_code).model_dump(mode="json")
        return MessageAcceptedAck(ok=True, message=message).model_dump(mode="json")

    context.socket_server.on("connect", handle_connect)
    context.socket_server.on("message:send", handle_message_send)


async def _accept_connection(context: AppContext, socket_id: str, auth: object) -> None:
    try:
        session_token = HandshakeAuth.model_validate(auth).token
    except ValidationError as error:
        raise UnauthorizedError from error
    caller = await authenticate_caller(context, session_token)
    await context.socket_server.save_session(socket_id, {"session_token": session_token})
    await context.socket_server.enter_room(socket_id, get_session_room(caller.session_id))


async def _send_socket_message(
    context: AppContext, socket_id: str, arguments: tuple[object, ...]
) -> MessageResponse:
    try:
        socket_session = await context.socket_server.get_session(socket_id)
    except KeyError as error:
        # The socket disconnected before this handler started.
        raise UnauthorizedError from error
    # The token may have expired or been revoked since the handshake.
    caller = await authenticate_caller(context, socket_session["session_token"])
    try:
        (request,) = MESSAGE_ARGUMENTS.validate_python(arguments)
    except ValidationError as error:
        raise InvalidRequestError("message:send takes one argument, {templateId}") from error
    async with context.create_db_session() as db_session:
        return await send_message(db_session, caller.account.user_id, request.template_id)
